import {Subject} from 'rxjs';
import {ServiceError} from 'core/ports/services';
import {FakeCameraView} from './FakeCameraView';

/**
 * The screenshot, recorder, photo library, sharing and camera ports. `captureImage(view)` resolves with an image URI;
 * without a view it captures the whole screen. Assign to the returned `state` to choose their behaviour:
 * - `photoPermission`, `cameraPermission`: the current status. `promptAnswer`: what the pilot answers to any prompt.
 * - `failingCalls`: the names of the port functions that reject. `shareResult`: `shared` or `cancelled`.
 * The other fields record what the app did.
 */
export function createFakeMedia({scheduler, captureImage}) {
    const state = {
        photoPermission: 'undetermined',
        cameraPermission: 'undetermined',
        promptAnswer: 'granted',
        failingCalls: [],
        shareResult: 'shared',
        recordingOptions: null,
        temporaryUris: [],
        savedFiles: [],
        sharedFiles: [],
    };
    const interruptions$ = new Subject();
    let startedAtMs = 0;

    function checkCall(name) {
        if (state.failingCalls.includes(name)) {
            throw new ServiceError('failed', `${name} is set to fail`);
        }
    }

    function requestPermission(field) {
        state[field] = state[field] === 'undetermined' ? state.promptAnswer : state[field];
        return state[field];
    }

    async function createTemporaryFile(view) {
        const uri = await captureImage(view);
        state.temporaryUris.push(uri);
        return uri;
    }

    function deleteTemporaryFile(uri) {
        state.temporaryUris = state.temporaryUris.filter((other) => other !== uri);
    }

    const ports = {
        screenshots: {
            async captureView(viewRef) {
                checkCall('captureView');
                return createTemporaryFile(viewRef.current);
            },
            deleteScreenshot: deleteTemporaryFile,
        },
        screenRecorder: {
            interruptions$,
            async startRecording(options) {
                checkCall('startRecording');
                if (state.promptAnswer === 'denied') {
                    throw new ServiceError('denied', 'promptAnswer is denied');
                }
                state.recordingOptions = options;
                startedAtMs = scheduler.now();
            },
            async stopRecording() {
                checkCall('stopRecording');
                const durationS = (scheduler.now() - startedAtMs) / 1000;
                const uri = await createTemporaryFile();
                return {uri, posterUri: uri, durationS};
            },
            deleteRecording: async ({uri}) => deleteTemporaryFile(uri),
        },
        photoLibrary: {
            getPermissionStatus: async () => state.photoPermission,
            async saveFile(file) {
                if (requestPermission('photoPermission') === 'denied') {
                    throw new ServiceError('denied', 'photoPermission is denied');
                }
                checkCall('saveFile');
                state.savedFiles.push(file);
            },
        },
        sharing: {
            async shareFile(file) {
                checkCall('shareFile');
                state.sharedFiles.push(file);
                return state.shareResult;
            },
        },
        camera: {
            getPermissionStatus: async () => state.cameraPermission,
            requestPermission: async () => requestPermission('cameraPermission'),
            FrontCameraView: FakeCameraView,
        },
    };

    return {ports, state, interruptRecording: () => interruptions$.next()};
}
