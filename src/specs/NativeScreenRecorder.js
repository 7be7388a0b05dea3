// @flow strict-local
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type RecordingFiles = {uri: string, posterUri: ?string, durationS: number};

/** Records the screen to an H.264 MP4 file without audio. Every promise rejects with the code `denied` or `failed`. */
export interface Spec extends TurboModule {
    /** The video keeps `width` and `height` (pixels) throughout; a rotated screen is scaled to fit. `bitRate` is in bits per second. */
    startRecording(width: number, height: number, fps: number, bitRate: number): Promise<void>;
    /** Must also be called after `onInterrupted`, to collect the file. */
    stopRecording(): Promise<RecordingFiles>;
    /** Deletes the named files of the recording directory. */
    deleteFiles(fileNames: Array<string>): Promise<void>;
    /** Ends any recording in progress and deletes the recording directory. */
    discardRecordings(): void;
    +onInterrupted: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('NativeScreenRecorder'): Spec);
