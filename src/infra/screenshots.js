import {captureRef, releaseCapture} from 'react-native-view-shot';
import {callNative} from './callNative';

const FILE_SCHEME = 'file://';

// view-shot returns a URI on Android and a path on iOS. Only a path is released on both.
const toPath = (location) => (location.startsWith(FILE_SCHEME) ? location.slice(FILE_SCHEME.length) : location);

/** The `Screenshots` port. The captured view needs `collapsable={false}`. */
export function createScreenshots() {
    return {
        captureView: (viewRef) =>
            callNative(async () => FILE_SCHEME + toPath(await captureRef(viewRef, {format: 'png', result: 'tmpfile', fileName: 'LineSelect-'}))),
        deleteScreenshot: (uri) => releaseCapture(toPath(uri)),
    };
}
