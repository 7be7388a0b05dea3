import {screen} from '@testing-library/react-native';
import formatVersion1 from './support/formatVersion1.json';
import {renderApp, renderConnectedApp} from './support/renderApp';

test('opens everything that format version 1 stored', async () => {
    const documents = Object.fromEntries(Object.entries(formatVersion1).map(([key, document]) => [key, JSON.stringify(document)]));
    const app = await renderApp({documents, plugin: {aircraftKey: 'MD11'}, billingState: {failure: 'unreachable'}});

    await app.pressTestId('position-pilot');

    expect(app.readDocument('preferences')).toEqual({...formatVersion1.preferences.data, lastPosition: 'pilot'});
    expect(app.readDocument('hosts').hosts).toMatchObject([{name: 'Basement', isDefault: true}]);
    expect(app.getKey('A')).toHaveAccessibleName('A');
});

test('keeps the saved hosts when the preferences are damaged', async () => {
    await renderConnectedApp({documents: {preferences: '{"formatVersion":1,"dat'}});

    expect(screen.getByTestId('strip-status')).toHaveTextContent(/^Connected/);
});

test('leaves data of a newer format untouched and says so', async () => {
    const newerText = '{"formatVersion":2,"data":{"theme":"future"}}';
    const app = await renderConnectedApp({documents: {preferences: newerText}});

    await app.pressTestId('position-copilot');

    expect(app.storedTexts.get('preferences')).toBe(newerText);
    expect(screen.getByTestId('toast')).toHaveTextContent(/from a newer LineSelect/);
});

test('shows a failed write and keeps the change', async () => {
    const app = await renderConnectedApp();
    app.device.state.isWriteFailing = true;

    await app.pressTestId('position-copilot');

    expect(screen.getByTestId('toast')).toHaveTextContent(/^Couldn’t save your changes/);
    expect(screen.getByTestId('position-copilot')).toBeChecked();
});

test('offers a retry when the storage cannot be read at launch', async () => {
    const app = await renderConnectedApp({deviceState: {isReadFailing: true}});
    expect(screen.getByText('LineSelect couldn’t start')).toBeOnTheScreen();

    app.device.state.isReadFailing = false;
    await app.press('Try again');

    expect(screen.getByTestId('strip-status')).toHaveTextContent(/^Connected/);
});

test('recovers from a render error without losing the connection', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderConnectedApp();
    const socket = app.network.getConnectionSocket();
    Object.defineProperty(app.services.device, 'appVersion', {
        get() {
            throw new Error('appVersion failed');
        },
    });
    await app.pressTestId('tab-settings');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await app.press('Try again');

    expect(screen.getByTestId('display-pilot')).toHaveTextContent(/SSTIK/);
    expect(app.network.getConnectionSocket()).toBe(socket);
    consoleError.mockRestore();
});
