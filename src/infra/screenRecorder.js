import {Dimensions} from 'react-native';
import {fromEventPattern} from 'rxjs';
import NativeScreenRecorder from '../specs/NativeScreenRecorder';
import {callNative} from './callNative';

// The video fits inside these sizes because many encoders refuse a longer side, such as that of 1080 × 2400.
const MAXIMUM_SIZES = {'720p': {longSide: 1280, shortSide: 720}, '1080p': {longSide: 1920, shortSide: 1080}};
const SIZE_ALIGNMENT = 8;
const BITS_PER_PIXEL = 0.08;

/** Returns the largest size within `resolution` that has the aspect ratio and orientation of the screen. */
function getVideoSize(resolution) {
    const {width, height} = Dimensions.get('screen');
    const {longSide, shortSide} = MAXIMUM_SIZES[resolution];
    const scale = Math.min(longSide / Math.max(width, height), shortSide / Math.min(width, height));
    const scaleLength = (length) => Math.round((length * scale) / SIZE_ALIGNMENT) * SIZE_ALIGNMENT;
    return {width: scaleLength(width), height: scaleLength(height)};
}

async function startRecording({resolution, fps}) {
    const {width, height} = getVideoSize(resolution);
    await NativeScreenRecorder.startRecording(width, height, fps, Math.round(width * height * fps * BITS_PER_PIXEL));
}

async function deleteRecording({uri, posterUri}) {
    await NativeScreenRecorder.deleteFiles([uri, posterUri].filter(Boolean).map((fileUri) => fileUri.split('/').pop()));
}

/** The `ScreenRecorder` port. Creating it deletes the recordings that an earlier run left behind. */
export function createScreenRecorder() {
    NativeScreenRecorder.discardRecordings();
    return {
        startRecording: (options) => callNative(() => startRecording(options), ['denied']),
        stopRecording: () => callNative(() => NativeScreenRecorder.stopRecording()),
        deleteRecording: (recording) => callNative(() => deleteRecording(recording)),
        interruptions$: fromEventPattern(
            (listener) => NativeScreenRecorder.onInterrupted(() => listener(undefined)),
            (_listener, subscription) => subscription.remove(),
        ),
    };
}
