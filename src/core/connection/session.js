import {finalize, ignoreElements, interval, map, merge, startWith, Subject, switchMap, take, takeWhile, tap, timer} from 'rxjs';
import {isSameEndpoint} from 'core/equality';
import {PROTOCOL_VERSION} from 'core/protocol/constants';
import {createFrameAssembler} from 'core/protocol/frameAssembler';
import {createHighWaterMark} from 'core/protocol/highWaterMark';
import {describeSimulator, isMalformed, parseDatagram} from 'core/protocol/messages';
import {createInputQueue} from './inputQueue';
import {observeSocket} from './observeSocket';
import {createPluginClock} from './pluginClock';

const HEARTBEAT_INTERVAL_MS = 1000;
const FIRST_PING_DELAY_MS = 500;
const HANDSHAKE_RETRY_INTERVAL_MS = 100;
const MAX_HANDSHAKE_RETRY_COUNT = 6;

/**
 * The conversation with one endpoint over one socket, which is open while `run$` has a subscriber.
 * Input, frame ordering and the plugin's clock end with the socket, so nothing is replayed on the next one.
 *
 * @param state The host's `createSimulatorState`, which this session updates.
 * @param listener `{onPacket, onFrame, onPong, onDroppedDatagram, onInputDiscarded}`
 */
export function createSession({udp, scheduler, clock, endpoint, engine, subscriptions$, state, listener}) {
    const generationMark = createHighWaterMark();
    const handshakeRequests$ = new Subject();
    const receivedPositions = new Set();
    let assembler = createAssembler();
    let pluginClock = createPluginClock();
    let hasHello = false;
    let socket = null;

    const inputQueue = createInputQueue({
        scheduler,
        clock,
        sendText,
        isAcknowledged: () => engine === 'modern' && state.description$.value?.protocolVersion >= PROTOCOL_VERSION,
        getStamp: (localTimeMs) => (hasHello ? {generation: state.generation ?? undefined, pressedAtMs: pluginClock.toPluginTimeMs(localTimeMs)} : null),
        onDiscard: listener.onInputDiscarded,
    });

    function createAssembler() {
        return createFrameAssembler({onOversizedFrame: listener.onDroppedDatagram});
    }

    function sendText(text) {
        socket?.send(text, endpoint);
        return socket !== null;
    }

    function sendSubscriptions() {
        const protocolVersion = engine === 'modern' ? PROTOCOL_VERSION : undefined;
        for (const {position, unitType} of subscriptions$.value) {
            sendText(JSON.stringify({t: 'sub', pos: position, unit: unitType, protocolVersion}));
        }
    }

    function sendPing() {
        sendText(JSON.stringify({t: 'ping', sentAtMs: Math.floor(clock.getTimeMs())}));
    }

    // A plugin that sends no generation may not answer with `hello` either.
    function isHandshakeIncomplete() {
        return (!hasHello && state.generation !== null) || subscriptions$.value.some(({position}) => !receivedPositions.has(position));
    }

    function resetAircraft() {
        assembler = createAssembler();
        pluginClock = createPluginClock();
        hasHello = false;
        receivedPositions.clear();
        inputQueue.discardInput();
        state.clearFrames();
        handshakeRequests$.next();
    }

    /** Returns false for a message of an earlier generation. */
    function acceptGeneration(generation, nowMs) {
        if (generationMark.isOutdated(generation, nowMs)) {
            return false;
        }
        generationMark.recordValue(generation, nowMs);
        const hasChanged = state.generation !== null && state.generation !== generation;
        state.generation = generation;
        if (hasChanged) {
            resetAircraft();
        }
        return true;
    }

    function handleAircraftKey(aircraftKey, hasGeneration) {
        const previousKey = state.description$.value?.aircraftKey ?? null;
        if (previousKey === null || previousKey === aircraftKey) {
            return;
        }
        if (hasGeneration) {
            // The frames already belong to this generation, but waiting input was pressed on the previous layout.
            inputQueue.discardInput();
        } else {
            resetAircraft();
        }
    }

    function handleHello(hello, hasGeneration, nowMs) {
        const description = describeSimulator(hello);
        handleAircraftKey(description.aircraftKey, hasGeneration);
        if (typeof hello.pluginTimeMs === 'number') {
            pluginClock.addSample(hello.pluginTimeMs, nowMs);
        }
        hasHello = true;
        inputQueue.sendWaitingInput();
        state.setDescription(description);
    }

    function handleFrameMessage(type, message, nowMs) {
        const frame = assembler.addMessage(type, message, nowMs);
        if (frame) {
            receivedPositions.add(frame.position);
            state.setFrame(frame);
            listener.onFrame();
        }
    }

    function handleMessage({type, message}) {
        const nowMs = clock.getTimeMs();
        const hasGeneration = typeof message.generation === 'number';
        if (hasGeneration && !acceptGeneration(message.generation, nowMs)) {
            return;
        }
        switch (type) {
            case 'hello':
                handleHello(message, hasGeneration, nowMs);
                break;
            case 'acf':
                handleAircraftKey(message.acf || null, hasGeneration);
                state.setAircraftKey(message.acf || null);
                break;
            case 'cdu':
            case 'ins':
                handleFrameMessage(type, message, nowMs);
                break;
            case 'ack':
                inputQueue.handleAck(message);
                break;
            case 'pong':
                listener.onPong(message.sentAtMs, nowMs);
                break;
        }
    }

    function handleDatagram(datagram) {
        if (!isSameEndpoint(datagram, endpoint)) {
            listener.onDroppedDatagram();
            return;
        }
        const result = parseDatagram(datagram.text);
        if (result.outcome !== 'notJsonObject') {
            listener.onPacket();
        }
        if (isMalformed(result)) {
            listener.onDroppedDatagram();
        } else if (result.outcome === 'valid') {
            handleMessage(result);
        }
    }

    function observeTraffic(openedSocket) {
        socket = openedSocket;
        const handshakeRetries$ = interval(HANDSHAKE_RETRY_INTERVAL_MS, scheduler).pipe(take(MAX_HANDSHAKE_RETRY_COUNT), takeWhile(isHandshakeIncomplete));
        const handshakes$ = merge(handshakeRequests$, subscriptions$.pipe(tap(() => receivedPositions.clear()))).pipe(
            switchMap(() => handshakeRetries$.pipe(startWith(0))),
        );
        const heartbeats$ = interval(HEARTBEAT_INTERVAL_MS, scheduler);
        return merge(
            socket.datagrams$.pipe(map(handleDatagram)),
            merge(handshakes$, heartbeats$).pipe(map(sendSubscriptions)),
            // A ping at the start would time the first render of the unit instead of the network.
            timer(FIRST_PING_DELAY_MS, HEARTBEAT_INTERVAL_MS, scheduler).pipe(map(sendPing)),
        );
    }

    return {
        inputQueue,
        /** Takes the description from a broadcast, for a plugin that does not answer `sub` with `hello`. */
        handleAnnouncement(description) {
            if (!hasHello && (state.generation === null || description.protocolVersion < PROTOCOL_VERSION)) {
                handleAircraftKey(description.aircraftKey, false);
                state.setDescription(description);
            }
        },
        /** Emits nothing. Errors when the socket cannot be opened or dies. */
        run$: observeSocket(udp, {port: 0, receivesBroadcast: false}).pipe(
            switchMap(observeTraffic),
            ignoreElements(),
            finalize(() => {
                socket = null;
                inputQueue.discardInput();
            }),
        ),
    };
}
