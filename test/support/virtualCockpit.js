import {DEFAULT_DISCOVERY_PORT, DEFAULT_PLUGIN_PORT} from 'core/protocol/constants';
import {createPluginEngine} from '../../dev/simulator/pluginEngine';
import {createObservedLink} from './observedLink';
import {createVirtualNetwork} from './virtualNetwork';
import {createVirtualScheduler} from './virtualScheduler';

export const HOST_ENDPOINT = {address: '192.168.1.10', port: DEFAULT_PLUGIN_PORT};

/** Long enough for a handshake or an acknowledgement on the virtual network, and shorter than every retry interval. */
export const ROUND_TRIP_MS = 10;

/**
 * Runs the fake plugin on the virtual network. It announces itself from each of `announcedAddresses` and is reachable
 * at `address` only.
 */
export function startVirtualPlugin(
    {scheduler, network},
    {address = HOST_ENDPOINT.address, announcedAddresses = [address], isRecording = true, ...options} = {},
) {
    const {port} = HOST_ENDPOINT;
    const executedInputs = [];
    const engine = createPluginEngine({
        scheduler,
        port,
        name: 'SIM-PC',
        aircraftKey: 'B738',
        sendText: (text, destination) => network.sendToApp(text, {address, port}, destination.port),
        broadcastText: (text) => announcedAddresses.forEach((source) => network.sendToApp(text, {address: source, port}, DEFAULT_DISCOVERY_PORT)),
        onInput: (input) => isRecording && executedInputs.push(input),
        ...options,
    });
    const detachHost = network.attachHost({address, port}, engine.handleDatagram);
    return {
        ...engine,
        executedInputs,
        getExecutedKeyIds: () => executedInputs.map(({keyId, action}) => (action ? `${keyId} ${action}` : keyId)),
        close() {
            detachHost();
            engine.close();
        },
    };
}

/** A configured simulator link on a virtual clock and network, with no plugin yet. */
export function createVirtualCockpit({engine = 'modern'} = {}) {
    const scheduler = createVirtualScheduler();
    const deviceScheduler = scheduler.createDeviceScheduler();
    const network = createVirtualNetwork(scheduler);
    const observedLink = createObservedLink({udp: network.udp, scheduler: deviceScheduler});
    observedLink.link.configure({engine, listenPort: DEFAULT_DISCOVERY_PORT});

    return {
        ...observedLink,
        scheduler,
        network,
        advanceTime: scheduler.advanceTime,
        shiftWallClock: deviceScheduler.shiftWallClock,
        startPlugin: (options) => startVirtualPlugin({scheduler, network}, options),
        tapKeys: (...keyIds) => keyIds.forEach((keyId) => observedLink.link.pressKey({position: 'pilot', keyId, isHoldable: false})),
        /** Loses every datagram for which `isLost({text, direction})` is true. */
        loseDatagrams(isLost) {
            network.getDelaysMs = (datagram) => (isLost(datagram) ? [] : [1]);
        },
        /** Delivers `message`, or raw text, to the connection socket at once. */
        deliverMessage(message, source = HOST_ENDPOINT) {
            network.getConnectionSocket().datagrams$.next({text: typeof message === 'string' ? message : JSON.stringify(message), ...source});
        },
        /** Returns a live array of the messages of the given types that the app sends from now on. */
        recordSentMessages(...types) {
            const messages = [];
            network.onSend = (text) => types.includes(JSON.parse(text).t) && messages.push(JSON.parse(text));
            return messages;
        },
    };
}

/** A virtual cockpit that is connected to a fake plugin with `pluginOptions`. */
export async function connectVirtualCockpit({engine, installationId = null, ...pluginOptions} = {}) {
    const cockpit = createVirtualCockpit({engine});
    const plugin = cockpit.startPlugin(pluginOptions);
    cockpit.link.connect({...HOST_ENDPOINT, installationId});
    await cockpit.advanceTime(ROUND_TRIP_MS);
    return {...cockpit, plugin};
}
