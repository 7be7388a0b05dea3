import {Dimensions} from 'react-native';
import NativeScreenRecorder from '../../specs/NativeScreenRecorder';
import {createScreenRecorder} from '../screenRecorder';

jest.mock('../../specs/NativeScreenRecorder', () => ({
    startRecording: jest.fn(),
    stopRecording: jest.fn(),
    deleteFiles: jest.fn(),
    discardRecordings: jest.fn(),
    onInterrupted: jest.fn(),
}));

const RECORDING = {uri: 'file:///cache/recordings/a.mp4', posterUri: 'file:///cache/recordings/a.jpg', durationS: 12.5};
let recorder;

beforeEach(() => {
    jest.resetAllMocks();
    jest.spyOn(Dimensions, 'get').mockReturnValue({width: 390, height: 844});
    recorder = createScreenRecorder();
});

test('discards the recordings of an earlier run', () => {
    expect(NativeScreenRecorder.discardRecordings).toHaveBeenCalledTimes(1);
});

test.each([
    [{width: 360, height: 640}, '720p', 30, [720, 1280, 30, 2211840]],
    [{width: 360, height: 640}, '1080p', 60, [1080, 1920, 60, 9953280]],
    [{width: 390, height: 844}, '1080p', 30, [888, 1920, 30, 4091904]],
    [{width: 844, height: 390}, '720p', 60, [1280, 592, 60, 3637248]],
    [{width: 1366, height: 1024}, '1080p', 30, [1440, 1080, 30, 3732480]],
])('records the screen %j at %s and %i fps with the encoder arguments %j', async (screen, resolution, fps, expectedArguments) => {
    Dimensions.get.mockReturnValue(screen);
    await recorder.startRecording({resolution, fps});
    expect(NativeScreenRecorder.startRecording).toHaveBeenCalledWith(...expectedArguments);
});

test.each([
    ['denied', 'denied'],
    ['EUNSPECIFIED', 'failed'],
])('maps the start error %s to %s', async (nativeCode, expectedCode) => {
    NativeScreenRecorder.startRecording.mockRejectedValue({code: nativeCode, message: 'Not started'});
    await expect(recorder.startRecording({resolution: '720p', fps: 30})).rejects.toMatchObject({name: 'ServiceError', code: expectedCode});
});

test('returns the recorded files', async () => {
    NativeScreenRecorder.stopRecording.mockResolvedValue(RECORDING);
    expect(await recorder.stopRecording()).toEqual(RECORDING);
});

test('reports a failed stop', async () => {
    NativeScreenRecorder.stopRecording.mockRejectedValue(new Error('No frames'));
    await expect(recorder.stopRecording()).rejects.toMatchObject({name: 'ServiceError', code: 'failed'});
});

test.each([
    [RECORDING, ['a.mp4', 'a.jpg']],
    [{...RECORDING, posterUri: null}, ['a.mp4']],
])('deletes the files of %j', async (recording, expectedFileNames) => {
    await recorder.deleteRecording(recording);
    expect(NativeScreenRecorder.deleteFiles).toHaveBeenCalledWith(expectedFileNames);
});

test('forwards interruptions until it is unsubscribed', () => {
    const nativeSubscription = {remove: jest.fn()};
    NativeScreenRecorder.onInterrupted.mockReturnValue(nativeSubscription);
    const interruptions = [];
    const subscription = recorder.interruptions$.subscribe((value) => interruptions.push(value));

    NativeScreenRecorder.onInterrupted.mock.lastCall[0](null);
    subscription.unsubscribe();

    expect(interruptions).toEqual([undefined]);
    expect(nativeSubscription.remove).toHaveBeenCalledTimes(1);
});
