import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';
import {STORAGE_FORMAT_VERSION} from 'core/storage/storedDocument';
import {App} from 'app/App';
import {createStandIns} from '../../../../dev/standIns/createStandIns';
import {HOST_ENDPOINT, ROUND_TRIP_MS, startVirtualPlugin} from '../../../../test/support/virtualCockpit';
import {createVirtualNetwork} from '../../../../test/support/virtualNetwork';
import {createVirtualScheduler} from '../../../../test/support/virtualScheduler';

export const SAVED_HOST = {id: 'saved-host', name: 'SIM-PC', reportedName: 'SIM-PC', ...HOST_ENDPOINT, isDefault: true};

const PHONE_WINDOW = {width: 390, height: 844, scale: 2, fontScale: 1};
const UNIT_LAYOUT = {x: 0, y: 0, width: 390, height: 675};

/**
 * Renders the whole app on a phone, with stand-ins, a virtual clock and a virtual network.
 *
 * @param options.documents Stored data by key. A string is stored as it is.
 * @param options.plugin Options of a fake plugin that runs from the start.
 */
export async function renderApp({documents = {}, plugin: pluginOptions, billingState = {tier: 'pro'}, deviceState, catalogApi} = {}) {
    // Animations run on the global timers, which therefore stand still; everything else runs on the virtual scheduler.
    jest.useFakeTimers();
    View.prototype.measureInWindow.mockImplementation((onMeasure) => onMeasure(0, 0, 0, 0));
    Dimensions.set({window: PHONE_WINDOW, screen: PHONE_WINDOW});
    const scheduler = createVirtualScheduler();
    const deviceScheduler = scheduler.createDeviceScheduler();
    const network = createVirtualNetwork(scheduler);
    const toText = (data) => (typeof data === 'string' ? data : JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, data}));
    const storedTexts = new Map(Object.entries(documents).map(([key, data]) => [key, toText(data)]));
    let imageCount = 0;
    const {services, ...standIns} = createStandIns({
        scheduler: deviceScheduler,
        udp: network.udp,
        catalogApi,
        backingStore: {getItem: (key) => storedTexts.get(key) ?? null, setItem: (key, text) => storedTexts.set(key, text)},
        captureImage: async () => `file:///capture-${++imageCount}`,
        billingState,
        deviceState,
    });

    async function advanceTime(durationMs = ROUND_TRIP_MS) {
        await act(() => scheduler.advanceTime(durationMs));
        const deck = screen.queryByTestId('unit-deck');
        if (deck?.children.length === 0) {
            await act(async () => fireEvent(deck, 'layout', {nativeEvent: {layout: UNIT_LAYOUT}}));
        }
    }

    /** Runs `action`, then lets its promises and one network round trip complete. */
    async function perform(action) {
        await act(async () => {
            action();
        });
        await advanceTime();
    }

    const startPlugin = (options) => startVirtualPlugin({scheduler, network}, options);
    const app = {
        ...standIns,
        services,
        network,
        storedTexts,
        plugin: pluginOptions && startPlugin(pluginOptions),
        startPlugin,
        advanceTime,
        perform,
        shiftWallClock: deviceScheduler.shiftWallClock,
        readDocument: (key) => JSON.parse(storedTexts.get(key)).data,
        press: (text) => perform(() => fireEvent.press(screen.getByText(text))),
        pressLabel: (label) => perform(() => fireEvent.press(screen.getByLabelText(label))),
        pressTestId: (testID) => perform(() => fireEvent.press(screen.getByTestId(testID))),
        changeText: (element, text) => perform(() => fireEvent.changeText(element, text)),
        getKey: (keyId, position = 'pilot') => screen.getByTestId(`key-${position}-${keyId}`),
        tapKey: (keyId, position) => perform(() => fireEvent(app.getKey(keyId, position), 'accessibilityTap')),

        async chooseMenuItem(name) {
            await perform(() => fireEvent(screen.getByTestId('bezel-pilot'), 'accessibilityAction', {nativeEvent: {actionName: 'longpress'}}));
            await app.press(name);
        },

        /** Starts the app again with what it has stored. */
        async restart() {
            await screen.unmountAsync();
            await launch();
        },

        /** Sends the app to the background and back. */
        async returnToForeground() {
            await perform(() => standIns.device.setForeground(false));
            await perform(() => standIns.device.setForeground(true));
        },
    };

    async function launch() {
        render(<App services={services} />);
        await perform(() => {});
    }

    await launch();
    return app;
}

/** Renders the app with a saved default simulator, connected to a fake plugin. */
export function renderConnectedApp({documents, preferences = {}, plugin = {}, ...options} = {}) {
    return renderApp({documents: {hosts: {hosts: [SAVED_HOST]}, preferences, ...documents}, plugin, ...options});
}
