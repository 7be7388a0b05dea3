// The real react-native-udp runs here, over a mock of its native module.
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {asyncScheduler} from 'rxjs';
import NativeLocalNetwork from '../../specs/NativeLocalNetwork';
import {MAX_QUEUED_DATAGRAM_COUNT, SEND_TIMEOUT_MS} from '../sendQueue';

jest.mock('../../specs/NativeLocalNetwork', () => ({setMulticastLockHeld: jest.fn()}));

const nativeSockets = {createSocket: jest.fn(), bind: jest.fn(), send: jest.fn(), close: jest.fn()};
NativeModules.UdpSockets = nativeSockets;
const {createUdp} = require('../udp');

const DESTINATION = {address: '127.0.0.1', port: 50001};
const toBase64 = (text) => Buffer.from(text).toString('base64');
const getSentTexts = () => nativeSockets.send.mock.calls.map(([, data]) => Buffer.from(data, 'base64').toString());
const completeSend = (error) => nativeSockets.send.mock.lastCall[4](error);
const receiveDatagram = (content) =>
    DeviceEventEmitter.emit(`udp-${nativeSockets.createSocket.mock.lastCall[0]}-data`, {data: toBase64(content), ...DESTINATION, ts: '0'});
const failBinding = (error) => nativeSockets.bind.mockImplementation((_id, _port, _address, _options, callback) => callback(error));

let udp;
const openUnicastSocket = () => udp.openSocket({port: 0, receivesBroadcast: false});
const openBroadcastSocket = () => udp.openSocket({port: 50000, receivesBroadcast: true});

beforeEach(() => {
    jest.resetAllMocks();
    jest.useFakeTimers();
    // The library logs every bind and close in development builds.
    jest.spyOn(console, 'log').mockImplementation(() => {});
    nativeSockets.bind.mockImplementation((_id, port, address, _options, callback) => callback(null, {address, port}));
    udp = createUdp({scheduler: asyncScheduler});
});

afterEach(() => jest.useRealTimers());

test('shares the port of a broadcast socket on every interface', async () => {
    await openBroadcastSocket();
    expect(nativeSockets.bind).toHaveBeenCalledWith(expect.any(Number), 50000, '0.0.0.0', {reusePort: true}, expect.any(Function));
});

test('leaves reusePort undefined for a unicast socket', async () => {
    await openUnicastSocket();
    expect(nativeSockets.bind.mock.lastCall[3].reusePort).toBeUndefined();
});

test('holds the multicast lock until the last broadcast socket closes', async () => {
    const sockets = [await openBroadcastSocket(), await openUnicastSocket(), await openBroadcastSocket()];
    sockets[0].close();
    sockets[0].close();
    sockets[1].close();
    expect(NativeLocalNetwork.setMulticastLockHeld).toHaveBeenLastCalledWith(true);
    sockets[2].close();
    expect(NativeLocalNetwork.setMulticastLockHeld).toHaveBeenLastCalledWith(false);
});

test.each([
    ['Error in bind() function', 'portInUse'],
    [{key: 'socketAlreadyBoundError', message: 'bind failed: EADDRINUSE (Address already in use)'}, 'portInUse'],
    ['Error in socket() function', 'failed'],
    [{key: 'socketAlreadyBoundError', message: 'socket failed: EPERM (Operation not permitted)'}, 'failed'],
    [{key: 'socketAlreadyBoundError', message: null}, 'failed'],
])('maps the bind error %j to %s', async (nativeError, expectedCode) => {
    failBinding(nativeError);
    await expect(openBroadcastSocket()).rejects.toMatchObject({name: 'ServiceError', code: expectedCode});
});

test('releases the native socket and takes no lock when binding fails', async () => {
    failBinding('Error in bind() function');
    await openBroadcastSocket().catch(() => {});
    expect(nativeSockets.close).toHaveBeenCalledTimes(1);
    expect(NativeLocalNetwork.setMulticastLockHeld).not.toHaveBeenCalled();
});

test('decodes a received datagram as UTF-8', async () => {
    const onDatagram = jest.fn();
    (await openUnicastSocket()).datagrams$.subscribe(onDatagram);
    receiveDatagram('090° ☐');
    expect(onDatagram.mock.calls).toEqual([[{text: '090° ☐', ...DESTINATION}]]);
});

test('replaces the invalid UTF-8 of a received datagram', async () => {
    const onDatagram = jest.fn();
    (await openUnicastSocket()).datagrams$.subscribe(onDatagram);
    receiveDatagram([0x41, 0xff, 0x42]);
    expect(onDatagram.mock.calls).toEqual([[{text: 'A\ufffdB', ...DESTINATION}]]);
});

test('sends the first datagram synchronously', async () => {
    (await openUnicastSocket()).send('Δ', DESTINATION);
    expect(nativeSockets.send).toHaveBeenCalledWith(expect.any(Number), toBase64('Δ'), 50001, '127.0.0.1', expect.any(Function));
});

test('sends a datagram only after the previous one has left', async () => {
    const socket = await openUnicastSocket();
    ['K', 'S', 'E'].forEach((text) => socket.send(text, DESTINATION));
    expect(getSentTexts()).toEqual(['K']);
    completeSend();
    completeSend();
    expect(getSentTexts()).toEqual(['K', 'S', 'E']);
});

test('continues after a send error', async () => {
    const socket = await openUnicastSocket();
    ['K', 'S'].forEach((text) => socket.send(text, DESTINATION));
    completeSend({key: 'sendError', message: 'sendto failed: ENETUNREACH'});
    expect(getSentTexts()).toEqual(['K', 'S']);
});

test('continues after the library throws', async () => {
    const socket = await openUnicastSocket();
    socket.send('K', {address: '127.0.0.1', port: undefined});
    socket.send('S', DESTINATION);
    expect(getSentTexts()).toEqual(['S']);
});

test('drops the oldest datagram when the queue is full', async () => {
    const socket = await openUnicastSocket();
    for (let index = 0; index < MAX_QUEUED_DATAGRAM_COUNT + 2; index++) {
        socket.send(String(index), DESTINATION);
    }
    completeSend();
    expect(getSentTexts()).toEqual(['0', '2']);
});

test('reports a dead socket and closes it when a send never completes', async () => {
    const socket = await openUnicastSocket();
    const onError = jest.fn();
    socket.datagrams$.subscribe({error: onError});
    ['K', 'S'].forEach((text) => socket.send(text, DESTINATION));

    jest.advanceTimersByTime(SEND_TIMEOUT_MS);
    completeSend();
    socket.send('E', DESTINATION);
    socket.close();

    expect(onError.mock.calls).toEqual([[expect.objectContaining({name: 'ServiceError', code: 'failed'})]]);
    expect(nativeSockets.close).toHaveBeenCalledTimes(1);
    expect(getSentTexts()).toEqual(['K']);
});

test('cancels the timeout of a completed send', async () => {
    (await openUnicastSocket()).send('K', DESTINATION);
    completeSend();
    jest.advanceTimersByTime(SEND_TIMEOUT_MS);
    expect(nativeSockets.close).not.toHaveBeenCalled();
});

test('sends the queued datagrams before it closes, and none after', async () => {
    const socket = await openUnicastSocket();
    ['press', 'release'].forEach((text) => socket.send(text, DESTINATION));
    socket.close();
    socket.send('late', DESTINATION);
    completeSend();
    expect(nativeSockets.close).not.toHaveBeenCalled();
    completeSend();
    expect(nativeSockets.close).toHaveBeenCalledTimes(1);
    expect(getSentTexts()).toEqual(['press', 'release']);
});

test('closes a dead socket that still has queued datagrams', async () => {
    const socket = await openUnicastSocket();
    socket.send('K', DESTINATION);
    socket.close();
    jest.advanceTimersByTime(SEND_TIMEOUT_MS);
    expect(nativeSockets.close).toHaveBeenCalledTimes(1);
});
