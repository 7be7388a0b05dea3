import {catchError, concat, EMPTY, ignoreElements, map, merge, of, repeat, scan, startWith, switchMap, timeout, timer} from 'rxjs';
import {distinctUntilJsonChanged, isSameEndpoint} from 'core/equality';
import {describeSimulator, isMalformed, parseDatagram} from 'core/protocol/messages';
import {observeSocket} from './observeSocket';
import {createSteadyClock} from './steadyClock';

const HOST_TIMEOUT_MS = 5000;
const RETRY_INTERVAL_MS = 2000;
// A socket can die without an error, which looks the same as a network with no simulator.
const SOCKET_SILENCE_TIMEOUT_MS = 10000;

export const MAX_HOST_COUNT = 32;
const MAX_ENDPOINT_COUNT = 8;

export const EMPTY_DISCOVERY = {hosts: [], error: null};

/** Replaces the item that satisfies `isMatch` in its position, or appends `newItem` if there is room. */
function upsertItem(items, isMatch, newItem, maxCount) {
    return items.some(isMatch) ? items.map((item) => (isMatch(item) ? newItem : item)) : [...items, newItem].slice(0, maxCount);
}

function addHello(hosts, hello, address, nowMs) {
    const description = describeSimulator(hello);
    const id = description.installationId ?? `${address}:${hello.port}`;
    const endpoint = {address, port: hello.port, heardAtMs: nowMs};
    const isSameHost = (host) => host.id === id;
    const endpoints = upsertItem(hosts.find(isSameHost)?.endpoints ?? [], (other) => isSameEndpoint(other, endpoint), endpoint, MAX_ENDPOINT_COUNT);
    return upsertItem(hosts, isSameHost, {id, description, endpoints}, MAX_HOST_COUNT);
}

function removeExpiredHosts(hosts, nowMs) {
    return hosts
        .map((host) => ({...host, endpoints: host.endpoints.filter(({heardAtMs}) => nowMs - heardAtMs < HOST_TIMEOUT_MS)}))
        .filter(({endpoints}) => endpoints.length > 0);
}

function omitTimestamps(host) {
    return {...host, endpoints: host.endpoints.map(({address, port}) => ({address, port}))};
}

/**
 * Listens for `hello` broadcasts while subscribed. Emits `{hosts: [{id, description, endpoints}], error}` on each change.
 * Hosts, and the endpoints of a host, are in the order in which they were first heard.
 */
export function discoverHosts({udp, scheduler, listenPort, onDroppedDatagram}) {
    const clock = createSteadyClock(scheduler);

    function reduceDatagram(state, {text, address}) {
        const result = parseDatagram(text);
        if (isMalformed(result)) {
            onDroppedDatagram();
        }
        return result.type === 'hello' ? {...state, hosts: addHello(state.hosts, result.message, address, clock.getTimeMs())} : state;
    }

    function observeSocketUpdates(socket) {
        return socket.datagrams$.pipe(
            map((datagram) => (state) => reduceDatagram(state, datagram)),
            startWith((state) => ({...state, error: null})),
        );
    }

    function observeFailure({code}) {
        const error = code === 'portInUse' ? code : 'failed';
        return concat(
            of((state) => ({...state, error})),
            timer(RETRY_INTERVAL_MS, scheduler).pipe(ignoreElements()),
        );
    }

    const socketUpdates$ = observeSocket(udp, {port: listenPort, receivesBroadcast: true}).pipe(
        switchMap(observeSocketUpdates),
        timeout({each: SOCKET_SILENCE_TIMEOUT_MS, with: () => EMPTY, scheduler}),
        catchError(observeFailure),
        repeat(),
    );
    const expiryUpdates$ = clock.ticks$.pipe(map((nowMs) => (state) => ({...state, hosts: removeExpiredHosts(state.hosts, nowMs)})));

    return merge(socketUpdates$, expiryUpdates$).pipe(
        scan((state, update) => update(state), EMPTY_DISCOVERY),
        startWith(EMPTY_DISCOVERY),
        map(({hosts, error}) => ({hosts: hosts.map(omitTimestamps), error})),
        distinctUntilJsonChanged(),
    );
}
