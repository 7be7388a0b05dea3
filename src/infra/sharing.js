import Share from 'react-native-share';
import {callNative} from './callNative';

const MIME_TYPES = {image: 'image/png', video: 'video/mp4'};

/** The `Sharing` port over the system's share sheet. */
export function createSharing() {
    return {
        async shareFile({uri, kind}) {
            const {success} = await callNative(() => Share.open({url: uri, type: MIME_TYPES[kind], failOnCancel: false}));
            return success ? 'shared' : 'cancelled';
        },
    };
}
