import {screen} from '@testing-library/react-native';
import {renderConnectedApp} from './support/renderApp';

const getToast = () => screen.getByTestId('toast');

async function renderAfterMenuItem(name, {mediaState, ...options} = {}) {
    const app = await renderConnectedApp(options);
    Object.assign(app.media.state, mediaState);
    await app.chooseMenuItem(name);
    return app;
}

test('switches the position from the menu', async () => {
    await renderAfterMenuItem('Switch position');

    expect(screen.getByTestId('position-copilot')).toBeChecked();
});

describe('screenshot', () => {
    test('saves to Photos', async () => {
        const app = await renderAfterMenuItem('Screenshot');

        await app.press('Save to Photos');

        expect(app.media.state.savedFiles).toEqual([{uri: 'file:///capture-1', kind: 'image'}]);
        expect(screen.getByText('Saved to Photos.')).toBeOnTheScreen();
    });

    test('is shared', async () => {
        const app = await renderAfterMenuItem('Screenshot');

        await app.press('Share');

        expect(app.media.state.sharedFiles).toEqual([{uri: 'file:///capture-1', kind: 'image'}]);
    });

    test('is deleted when its preview closes', async () => {
        const app = await renderAfterMenuItem('Screenshot');

        await app.pressLabel('Close');

        expect(screen.queryByTestId('media-preview')).toBeNull();
        expect(app.media.state.temporaryUris).toEqual([]);
    });

    test('outlives its preview by 10 minutes after a share', async () => {
        const app = await renderAfterMenuItem('Screenshot');
        await app.press('Share');
        await app.pressLabel('Close');
        expect(app.media.state.temporaryUris).toHaveLength(1);

        await app.advanceTime(10 * 60 * 1000);

        expect(app.media.state.temporaryUris).toEqual([]);
    });

    test('can be saved once Photos access is allowed in the system settings', async () => {
        const app = await renderAfterMenuItem('Screenshot', {mediaState: {photoPermission: 'denied'}});
        expect(screen.getByLabelText('Save to Photos')).toBeDisabled();

        app.media.state.photoPermission = 'granted';
        await app.returnToForeground();

        expect(screen.getByLabelText('Save to Photos')).toBeEnabled();
    });

    test.each([
        ['saveFile', 'Save to Photos', 'Couldn’t save to Photos. Try again, or use Share.'],
        ['shareFile', 'Share', 'Couldn’t share. Try again.'],
    ])('reports a failure of %s', async (call, buttonLabel, message) => {
        const app = await renderAfterMenuItem('Screenshot', {mediaState: {failingCalls: [call]}});

        await app.press(buttonLabel);

        expect(screen.getByText(message)).toBeOnTheScreen();
    });

    test('reports a failed capture', async () => {
        await renderAfterMenuItem('Screenshot', {mediaState: {failingCalls: ['captureView']}});

        expect(getToast()).toHaveTextContent('Couldn’t take a screenshot.');
    });
});

describe('recording', () => {
    test('passes the chosen resolution and frame rate to the recorder', async () => {
        const app = await renderAfterMenuItem('Recording settings');
        await app.press('720p');
        await app.press('60 fps');
        await app.pressLabel('Close');

        await app.chooseMenuItem('Start recording');

        expect(app.media.state.recordingOptions).toEqual({resolution: '720p', fps: 60});
    });

    test('shows the elapsed time', async () => {
        const app = await renderAfterMenuItem('Start recording');

        await app.advanceTime(65000);

        expect(screen.getByTestId('recording-pill')).toHaveTextContent(/01:05/);
    });

    test('leaves the CDU live', async () => {
        const app = await renderAfterMenuItem('Start recording');

        await app.tapKey('Q');

        expect(screen.getByTestId('display-pilot')).toHaveTextContent(/Q$/);
    });

    test('stops from the menu and shows its duration', async () => {
        const app = await renderAfterMenuItem('Start recording');
        await app.advanceTime(12000);

        await app.chooseMenuItem('Stop recording');

        expect(screen.getByTestId('media-duration')).toHaveTextContent('00:12');
    });

    test('can be stopped after a disconnect', async () => {
        const app = await renderAfterMenuItem('Start recording');
        await app.pressTestId('tab-connection');
        await app.press('Disconnect');

        await app.pressTestId('recording-pill');

        expect(screen.getByTestId('media-preview')).toBeOnTheScreen();
    });

    test('stops at 30 minutes and keeps the video', async () => {
        const app = await renderAfterMenuItem('Start recording');

        await app.advanceTime(30 * 60 * 1000);

        expect(getToast()).toHaveTextContent('Recording stopped at 30 minutes.');
        expect(screen.getByTestId('media-duration')).toHaveTextContent('30:00');
    });

    test('stops below 200 MB of storage and keeps the video', async () => {
        const app = await renderAfterMenuItem('Start recording');

        app.device.state.freeStorageBytes = 199e6;
        await app.advanceTime(5000);

        expect(getToast()).toHaveTextContent('Recording stopped: storage is almost full.');
        expect(screen.getByTestId('media-duration')).toHaveTextContent('00:05');
    });

    test('keeps the video when the system ends it', async () => {
        const app = await renderAfterMenuItem('Start recording');

        await app.perform(app.media.interruptRecording);

        expect(getToast()).toHaveTextContent('Recording was stopped by the system.');
        expect(screen.getByTestId('media-preview')).toBeOnTheScreen();
    });

    test('waits for an open preview before showing its own', async () => {
        const app = await renderAfterMenuItem('Start recording');
        await app.chooseMenuItem('Screenshot');
        await app.perform(app.media.interruptRecording);

        await app.pressLabel('Close');

        expect(screen.getByRole('heading', {name: 'Recording'})).toBeOnTheScreen();
        expect(app.media.state.temporaryUris).toEqual(['file:///capture-2']);
    });

    test.each([
        [{mediaState: {failingCalls: ['startRecording']}}, 'Couldn’t start recording.'],
        [{mediaState: {promptAnswer: 'denied'}}, 'Couldn’t start recording. Allow screen recording when asked.'],
        [{deviceState: {freeStorageBytes: 1e6}}, 'Couldn’t start recording: storage is almost full.'],
    ])('does not start with %j', async (options, message) => {
        await renderAfterMenuItem('Start recording', options);

        expect(getToast()).toHaveTextContent(message);
        expect(screen.queryByTestId('recording-pill')).toBeNull();
    });

    describe('closing the preview', () => {
        async function renderRecordingPreview() {
            const app = await renderAfterMenuItem('Start recording');
            await app.pressTestId('recording-pill');
            return app;
        }

        test('deletes an unsaved recording only after confirmation', async () => {
            const app = await renderRecordingPreview();
            await app.pressLabel('Close');
            expect(app.media.state.temporaryUris).toHaveLength(1);

            await app.press('Discard');

            expect(app.media.state.temporaryUris).toEqual([]);
        });

        test('does not ask about a saved recording', async () => {
            const app = await renderRecordingPreview();
            await app.press('Save to Photos');

            await app.pressLabel('Close');

            expect(screen.queryByTestId('media-preview')).toBeNull();
        });

        test('still asks after a cancelled share', async () => {
            const app = await renderRecordingPreview();
            app.media.state.shareResult = 'cancelled';
            await app.press('Share');

            await app.pressLabel('Close');

            expect(screen.getByText(/^Discard this recording\?/)).toBeOnTheScreen();
        });
    });
});

describe('camera', () => {
    const FRONT_CAMERA_PREFERENCES = {recording: {camera: 'frontCamera'}};

    test('asks for access only when the overlay is chosen', async () => {
        const app = await renderAfterMenuItem('Camera settings');
        expect(app.media.state.cameraPermission).toBe('undetermined');

        await app.press('Screen + front camera');

        expect(app.readDocument('preferences').recording.camera).toBe('frontCamera');
    });

    test('greys the option with a way to the system settings after a refusal', async () => {
        const app = await renderAfterMenuItem('Camera settings', {mediaState: {promptAnswer: 'denied'}});

        await app.press('Screen + front camera');
        await app.press('Open Settings');

        expect(screen.getByText('Camera access is off.')).toBeOnTheScreen();
        expect(app.device.state.openSettingsCount).toBe(1);
    });

    test('shows the overlay only while recording', async () => {
        const app = await renderAfterMenuItem('Start recording', {preferences: FRONT_CAMERA_PREFERENCES});
        expect(screen.getByTestId('camera-overlay')).toBeOnTheScreen();

        await app.pressTestId('recording-pill');

        expect(screen.queryByTestId('camera-overlay', {includeHiddenElements: true})).toBeNull();
    });

    test('records the screen alone when access was withdrawn', async () => {
        await renderAfterMenuItem('Start recording', {preferences: FRONT_CAMERA_PREFERENCES, mediaState: {cameraPermission: 'denied'}});

        expect(getToast()).toHaveTextContent('The camera isn’t available. Recording the screen only.');
        expect(screen.getByTestId('recording-pill')).toBeOnTheScreen();
    });
});
