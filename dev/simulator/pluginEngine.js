import {interval, merge, Subscription, timer} from 'rxjs';
import {POSITIONS, PROTOCOL_VERSION} from 'core/protocol/constants';
import {hasSameContent} from 'core/protocol/frames';
import {createAircraft} from './aircraft';
import {encodeFrame} from './frameEncoder';
import {parseAppDatagram} from './inboundMessages';
import {createInputReceiver} from './inputReceiver';

const HEARTBEAT_INTERVAL_MS = 1000;
const SUBSCRIPTION_TIMEOUT_MS = 5000;
const FRAME_REPEAT_DELAYS_MS = [50, 150];
const MAX_CLIENT_COUNT = 16;

/**
 * The fake plugin without its socket, so that it also runs on a virtual clock.
 * With `specFieldsOnly` it is a minimal version 1 plugin: no added field, no `hello` in reply, no `ack` and no `pong`.
 *
 * @param sendText `(text, {address, port})`
 * @param broadcastText `(text)`, to the discovery port.
 */
export function createPluginEngine({
    scheduler,
    port,
    name,
    aircraftKey,
    specFieldsOnly = false,
    sendText,
    broadcastText,
    onMessage = () => {},
    onInput = () => {},
}) {
    const clients = new Map();
    const timers = new Subscription();
    let aircraft = createAircraft(aircraftKey);
    let generation = 0;
    let frames = {};
    let inputReceiver = null;

    function createHello() {
        const addedFields = {
            protocolVersion: PROTOCOL_VERSION,
            pluginVersion: '1.0.0',
            installationId: `fake-${name}`,
            generation,
            pluginTimeMs: scheduler.now(),
            usesDefaultFms: aircraft.usesDefaultFms,
            positions: aircraft.positions,
            unavailableKeyIds: [],
        };
        return JSON.stringify({t: 'hello', name, sim: 12, acf: aircraft.key, port, ...(!specFieldsOnly && addedFields)});
    }

    function sendFrame(client, position) {
        const {protocolVersion} = client.subscriptions.get(position);
        encodeFrame(frames[position], {protocolVersion, generation, specFieldsOnly}).forEach((text) => sendText(text, client.endpoint));
    }

    function publishFrame(position, minProtocolVersion) {
        [...clients.values()]
            .filter((client) => client.subscriptions.get(position)?.protocolVersion >= minProtocolVersion)
            .forEach((client) => sendFrame(client, position));
    }

    function updateFrame(position, overrides = {}) {
        const previousFrame = frames[position];
        const frame = {...aircraft.getUnit(position).getFrame(), ...overrides, position, seq: previousFrame ? previousFrame.seq + 1 : 0};
        if (previousFrame && hasSameContent(frame, previousFrame)) {
            return;
        }
        frames[position] = frame;
        publishFrame(position, 1);
        const repeats$ = merge(...FRAME_REPEAT_DELAYS_MS.map((delayMs) => timer(delayMs, scheduler)));
        timers.add(repeats$.subscribe(() => frames[position] === frame && publishFrame(position, PROTOCOL_VERSION)));
    }

    function handleExecutedInput(input) {
        onInput(input);
        updateFrame(input.position);
    }

    function startGeneration() {
        generation = Math.max(generation + 1, Math.floor(scheduler.now()));
        inputReceiver = createInputReceiver({scheduler, aircraft, onExecute: handleExecutedInput});
        frames = {};
        for (const {endpoint} of clients.values()) {
            sendText(JSON.stringify({t: 'acf', acf: aircraft.key, generation: specFieldsOnly ? undefined : generation}), endpoint);
        }
        POSITIONS.forEach((position) => updateFrame(position));
    }

    function handleSubscription(message, endpoint, clientId) {
        if (!clients.has(clientId) && clients.size >= MAX_CLIENT_COUNT) {
            return;
        }
        const client = clients.get(clientId) ?? {endpoint, subscriptions: new Map()};
        clients.set(clientId, client);
        client.subscriptions.set(message.pos, {protocolVersion: specFieldsOnly ? 1 : message.protocolVersion ?? 1, renewedAtMs: scheduler.now()});
        if (!specFieldsOnly) {
            sendText(createHello(), endpoint);
        }
        sendFrame(client, message.pos);
    }

    function handleInput(message, endpoint, clientId) {
        if (specFieldsOnly || message.streamId === undefined) {
            inputReceiver.receiveLegacyInput(message, clientId);
        } else {
            sendText(JSON.stringify({t: 'ack', streamId: message.streamId, seq: inputReceiver.receiveStreamInput(message, generation)}), endpoint);
        }
    }

    function sendHeartbeats() {
        broadcastText(createHello());
        for (const [clientId, {endpoint, subscriptions}] of clients) {
            subscriptions.forEach(({renewedAtMs}, position) => scheduler.now() - renewedAtMs >= SUBSCRIPTION_TIMEOUT_MS && subscriptions.delete(position));
            if (subscriptions.size === 0) {
                clients.delete(clientId);
            } else {
                sendText(JSON.stringify({t: 'keepalive'}), endpoint);
            }
        }
    }

    startGeneration();
    sendHeartbeats();
    timers.add(interval(HEARTBEAT_INTERVAL_MS, scheduler).subscribe(sendHeartbeats));

    return {
        handleDatagram({text, address, port: sourcePort}) {
            const message = parseAppDatagram(text);
            if (message === null) {
                return;
            }
            onMessage(message);
            const endpoint = {address, port: sourcePort};
            const clientId = `${address}:${sourcePort}`;
            if (message.t === 'sub') {
                handleSubscription(message, endpoint, clientId);
            } else if (message.t !== 'ping') {
                handleInput(message, endpoint, clientId);
            } else if (!specFieldsOnly) {
                sendText(JSON.stringify({t: 'pong', sentAtMs: message.sentAtMs}), endpoint);
            }
        },
        setAircraft(nextAircraftKey) {
            inputReceiver.releaseHeldKeys();
            aircraft = createAircraft(nextAircraftKey);
            startGeneration();
        },
        /** Forgets every client and counts from 0 again. The aircraft keeps its state, as it does in the simulator. */
        restart() {
            inputReceiver.releaseHeldKeys();
            clients.clear();
            startGeneration();
        },
        /** Overrides fields of the position's frame (`rows`, `styles`, `effects`, `lamps`, `isSupported`, `left` and so on) until its next input. */
        setFrame: updateFrame,
        /** Presses a key in the simulated cockpit. */
        pressKey(position, keyId) {
            aircraft.getUnit(position).pressKey?.(keyId);
            updateFrame(position);
        },
        /** Sends `text` unchanged to every client. */
        sendRaw: (text) => clients.forEach(({endpoint}) => sendText(text, endpoint)),
        close() {
            inputReceiver.releaseHeldKeys();
            timers.unsubscribe();
        },
    };
}
