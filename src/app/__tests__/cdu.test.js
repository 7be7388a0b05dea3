import {fireEvent, screen} from '@testing-library/react-native';
import {renderConnectedApp} from './support/renderApp';

const getStatus = () => screen.getByTestId('strip-status');

describe('link states', () => {
    async function renderSilentApp() {
        const app = await renderConnectedApp();
        app.plugin.close();
        return app;
    }

    test('acceptance 3: shows STALE after 3 s and keeps the frame', async () => {
        const app = await renderSilentApp();
        await app.advanceTime(2900);
        expect(screen.queryByText('STALE')).toBeNull();

        await app.advanceTime(200);

        expect(screen.getByText('STALE')).toBeOnTheScreen();
        expect(screen.getByTestId('display-pilot')).toHaveTextContent(/SSTIK/);
    });

    test('acceptance 3: shows lost after 10 s and disables the keys', async () => {
        const app = await renderSilentApp();
        await app.advanceTime(9900);
        expect(app.getKey('A')).toBeEnabled();

        await app.advanceTime(200);

        expect(getStatus()).toHaveTextContent('Lost · retrying');
        expect(app.getKey('A')).toBeDisabled();
    });

    test('acceptance 3: reconnects within 4 s of a restart', async () => {
        const app = await renderSilentApp();
        await app.advanceTime(15000);

        app.startPlugin();
        await app.advanceTime(4000);

        expect(getStatus()).toHaveTextContent(/^Connected/);
    });

    test('offers Discovery when the default simulator never answers', async () => {
        const app = await renderConnectedApp({plugin: null});
        await app.advanceTime(10100);

        await app.press('Find simulator');

        expect(screen.getByText('Searching for simulator…')).toBeOnTheScreen();
    });

    test('disables the keys without a local network', async () => {
        const app = await renderConnectedApp();

        await app.perform(() => app.device.setNetwork(null));

        expect(getStatus()).toHaveTextContent('No local network · Turn on Wi-Fi');
        expect(app.getKey('A')).toBeDisabled();
    });

    test('tells the pilot when keys do not arrive', async () => {
        const app = await renderConnectedApp();
        app.network.getDelaysMs = ({direction}) => (direction === 'toHost' ? [] : [1]);

        await app.tapKey('A');
        await app.advanceTime(2100);

        expect(screen.getByText('Keys didn’t reach the simulator')).toBeOnTheScreen();
        expect(app.device.state.hapticTypes).toEqual(['key', 'error']);
    });

    test('works with a plugin that sends only the fields of version 1', async () => {
        const app = await renderConnectedApp({plugin: {specFieldsOnly: true}});
        await app.advanceTime(1000);

        await app.tapKey('K');

        expect(screen.getByTestId('strip-aircraft')).toHaveTextContent('Boeing 737-800');
        expect(app.plugin.getExecutedKeyIds()).toEqual(['K']);
    });
});

describe('feedback', () => {
    test('gives the haptic before the packet', async () => {
        const app = await renderConnectedApp();
        const hapticCountsAtSend = [];
        app.network.onSend = (text) => JSON.parse(text).t === 'key' && hapticCountsAtSend.push(app.device.state.hapticTypes.length);

        await app.tapKey('EXEC');

        expect(hapticCountsAtSend).toEqual([1]);
    });

    test('gives no haptic when haptics are off', async () => {
        const app = await renderConnectedApp({preferences: {haptics: false}});

        await app.tapKey('A');

        expect(app.device.state.hapticTypes).toEqual([]);
    });

    test('gives ten clicks for ten fast presses', async () => {
        const app = await renderConnectedApp({preferences: {clickSound: true}});

        await app.perform(() => [...'0123456789'].forEach((keyId) => fireEvent(app.getKey(keyId), 'accessibilityTap')));

        expect(app.device.state.clickCount).toBe(10);
    });

    test('changes the brightness from the rocker and sends nothing', async () => {
        const app = await renderConnectedApp();

        await app.perform(() => fireEvent(screen.getByTestId('brightness-pilot'), 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}}));

        expect(app.readDocument('preferences').brightness).toBe(0.9);
        expect(app.plugin.executedInputs).toEqual([]);
    });
});

describe('aircraft', () => {
    test('announces an aircraft change', async () => {
        const app = await renderConnectedApp();

        await app.perform(() => app.plugin.setAircraft('MD11'));

        expect(screen.getByTestId('toast')).toHaveTextContent('Switched to McDonnell Douglas MD-11');
    });

    test('returns to the pilot when the new aircraft lacks the position', async () => {
        const app = await renderConnectedApp({plugin: {aircraftKey: 'MD11'}, preferences: {lastPosition: 'engineer'}});
        expect(screen.getByTestId('position-engineer')).toBeChecked();

        await app.perform(() => app.plugin.setAircraft('B738'));

        expect(screen.getByTestId('position-pilot')).toBeChecked();
        expect(app.readDocument('preferences').lastPosition).toBe('pilot');
    });

    test('remembers the position across a restart', async () => {
        const app = await renderConnectedApp();
        await app.pressTestId('position-copilot');

        await app.restart();

        expect(screen.getByTestId('display-copilot')).toBeOnTheScreen();
    });

    test("never shows a position's old frame on return to it", async () => {
        const app = await renderConnectedApp();
        await app.pressTestId('position-copilot');
        await app.advanceTime(6000);
        app.plugin.pressKey('pilot', 'RTE');
        app.network.getDelaysMs = () => [];

        await app.pressTestId('position-pilot');

        expect(screen.getByTestId('display-pilot')).not.toHaveTextContent(/SSTIK/);
    });

    test('hides the position switch on an aircraft with one position', async () => {
        await renderConnectedApp({plugin: {aircraftKey: 'CIVA'}});

        expect(screen.queryByTestId('position-pilot')).toBeNull();
    });

    test('overrides the layout from the banner of an unknown aircraft', async () => {
        const app = await renderConnectedApp({plugin: {aircraftKey: 'ICAO:DH8D'}});

        await app.press('Choose layout');
        await app.press('Airbus MCDU');

        expect(app.getKey('OVFY')).toBeOnTheScreen();
        expect(screen.queryByTestId('banner')).toBeNull();
    });

    test('explains an override that cannot show the unit', async () => {
        await renderConnectedApp({plugin: {aircraftKey: 'CIVA'}, preferences: {layoutOverride: 'airbus'}});

        expect(screen.getByText('Layout doesn’t fit')).toBeOnTheScreen();
    });

    test('leads from an unsupported unit to the aircraft list', async () => {
        const app = await renderConnectedApp({plugin: {aircraftKey: 'B742_FELIS_CIVA'}});

        await app.press('Supported aircraft');

        expect(screen.getByText('Loaded in X-Plane')).toBeOnTheScreen();
    });
});

describe('display-only mode', () => {
    test('survives a restart', async () => {
        const app = await renderConnectedApp();
        await app.chooseMenuItem('Display only');

        await app.restart();

        expect(app.getKey('L1')).toBeOnTheScreen();
        expect(screen.queryByTestId('key-pilot-A')).toBeNull();
        expect(screen.queryByTestId('tab-settings')).toBeNull();
    });

    test('can hide the line-select keys', async () => {
        await renderConnectedApp({preferences: {displayOnly: true, displayOnlyLineSelect: false}});

        expect(screen.getByTestId('display-pilot')).toBeOnTheScreen();
        expect(screen.queryByTestId('key-pilot-L1')).toBeNull();
    });

    test('ends with its exit button', async () => {
        const app = await renderConnectedApp({preferences: {displayOnly: true}});

        await app.press('Exit display only');

        expect(app.getKey('A')).toBeOnTheScreen();
    });
});
