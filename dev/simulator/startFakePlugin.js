import {asyncScheduler} from 'rxjs';
import {DEFAULT_DISCOVERY_PORT} from 'core/protocol/constants';
import {createNodeUdp, LOOPBACK_ADDRESS} from '../nodeUdp';
import {createPluginEngine} from './pluginEngine';

const BROADCAST_ADDRESS = '255.255.255.255';
const REORDER_DELAY_MS = 120;
const MAX_RECORD_COUNT = 20000;

function appendRecord(records, record) {
    if (records.push(record) > MAX_RECORD_COUNT) {
        records.shift();
    }
}

/**
 * Starts the fake plugin on a UDP socket. It stays on loopback unless `lan` is set. `port` 0 selects any free port.
 * `receivedMessages` and `executedInputs` are live arrays. The `installationId` derives from `name`.
 */
export async function startFakePlugin({
    port = 0,
    discoveryPort = DEFAULT_DISCOVERY_PORT,
    name = 'SIM-PC',
    aircraftKey = 'B738',
    specFieldsOnly = false,
    lan = false,
    onInput = () => {},
} = {}) {
    const socket = await createNodeUdp({lan}).openSocket({port});
    const receivedMessages = [];
    const executedInputs = [];
    const faults = {isSilent: false, isReordering: false, dropRate: 0};
    let sentCount = 0;

    const shouldDrop = () => faults.isSilent || Math.random() < faults.dropRate;

    function sendText(text, destination) {
        if (shouldDrop()) {
            return;
        }
        sentCount += 1;
        if (faults.isReordering && sentCount % 2 === 0) {
            setTimeout(() => socket.send(text, destination), REORDER_DELAY_MS).unref();
        } else {
            socket.send(text, destination);
        }
    }

    const {handleDatagram, close, ...controls} = createPluginEngine({
        scheduler: asyncScheduler,
        port: socket.port,
        name,
        aircraftKey,
        specFieldsOnly,
        sendText,
        broadcastText: (text) => [LOOPBACK_ADDRESS, ...(lan ? [BROADCAST_ADDRESS] : [])].forEach((address) => sendText(text, {address, port: discoveryPort})),
        onMessage: (message) => appendRecord(receivedMessages, message),
        onInput(input) {
            appendRecord(executedInputs, input);
            onInput(input);
        },
    });
    socket.datagrams$.subscribe((datagram) => shouldDrop() || handleDatagram(datagram));

    return {
        ...controls,
        port: socket.port,
        receivedMessages,
        executedInputs,
        /** While silent, the plugin neither sends nor receives. */
        setSilent: (isSilent) => Object.assign(faults, {isSilent}),
        /** Delays every second outgoing datagram, so that later ones overtake it. */
        setReordering: (isReordering) => Object.assign(faults, {isReordering}),
        /** Drops this fraction of the datagrams in each direction. */
        setDropRate: (dropRate) => Object.assign(faults, {dropRate}),
        async close() {
            close();
            socket.close();
        },
    };
}
