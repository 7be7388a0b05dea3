// The real netinfo runs here, over a mock of its native module.
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {asyncScheduler, BehaviorSubject} from 'rxjs';
import NativeLocalNetwork from '../../specs/NativeLocalNetwork';

jest.mock('../../specs/NativeLocalNetwork', () => ({getInterfaces: jest.fn(), requestPermission: jest.fn()}));

NativeModules.RNCNetInfo = {configure() {}, addListener() {}, removeListeners() {}, getCurrentState: async () => ({type: 'cellular', isConnected: true})};
const {createNetwork, INTERFACE_POLL_INTERVAL_MS} = require('../network');

const WIFI = {name: 'en0', address: '192.168.1.20', supportsBroadcast: true};
const HOTSPOT = {name: 'bridge100', address: '172.20.10.1', supportsBroadcast: true};
const VPN = {name: 'tun0', address: '100.64.0.7', supportsBroadcast: false};
const MOBILE_DATA = {name: 'pdp_ip0', address: '10.80.1.2', supportsBroadcast: false};
const CARRIER_TUNNEL = {name: 'ipsec0', address: '192.0.0.6', supportsBroadcast: false};
const NO_NETWORK = {isAvailable: false, networkId: null};

let isForeground$;
let network;
let subscription;

function collectStatuses(interfaces) {
    const statuses = [];
    NativeLocalNetwork.getInterfaces.mockReturnValue(interfaces);
    subscription = network.status$.subscribe((status) => statuses.push(status));
    return statuses;
}

function changeConnection(type, interfaces) {
    NativeLocalNetwork.getInterfaces.mockReturnValue(interfaces);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type, isConnected: true});
}

beforeEach(async () => {
    jest.resetAllMocks();
    jest.useFakeTimers();
    global.fetch = jest.fn(() => new Promise(() => {}));
    isForeground$ = new BehaviorSubject(true);
    network = createNetwork({isForeground$, scheduler: asyncScheduler});
    await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
    subscription?.unsubscribe();
    jest.useRealTimers();
});

test('never polls a server for reachability', async () => {
    collectStatuses([WIFI]);
    changeConnection('wifi', [WIFI]);
    await jest.advanceTimersByTimeAsync(120000);
    expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
    ['Wi-Fi', [MOBILE_DATA, WIFI], 'en0:192.168.1.20'],
    ['its own hotspot', [MOBILE_DATA, HOTSPOT], 'bridge100:172.20.10.1'],
    ['a VPN over mobile data', [MOBILE_DATA, VPN], 'tun0:100.64.0.7'],
])('is available at once on %s', (_description, interfaces, networkId) => {
    expect(collectStatuses(interfaces)).toEqual([{isAvailable: true, networkId}]);
});

test.each([
    ['no interface', []],
    ['mobile data alone', [MOBILE_DATA, CARRIER_TUNNEL]],
])('is unavailable with %s', (_description, interfaces) => {
    expect(collectStatuses(interfaces)).toEqual([NO_NETWORK]);
});

test('trusts netinfo when the interfaces cannot be listed', () => {
    const statuses = collectStatuses([]);
    changeConnection('ethernet', []);
    expect(statuses).toEqual([NO_NETWORK, {isAvailable: true, networkId: null}]);
});

test('changes networkId with the address, and ignores other events', () => {
    const statuses = collectStatuses([WIFI]);
    changeConnection('wifi', [WIFI, MOBILE_DATA]);
    changeConnection('wifi', [{...WIFI, address: '10.0.0.5'}]);
    expect(statuses.map(({networkId}) => networkId)).toEqual(['en0:192.168.1.20', 'en0:10.0.0.5']);
});

test('notices a hotspot that starts without an event', () => {
    const statuses = collectStatuses([MOBILE_DATA]);
    NativeLocalNetwork.getInterfaces.mockReturnValue([MOBILE_DATA, HOTSPOT]);
    jest.advanceTimersByTime(INTERFACE_POLL_INTERVAL_MS);
    expect(statuses.map(({isAvailable}) => isAvailable)).toEqual([false, true]);
});

test.each([
    ['while a network is available', [WIFI], true],
    ['in the background', [], false],
])('does not poll the interfaces %s', (_description, interfaces, isForeground) => {
    isForeground$.next(isForeground);
    collectStatuses(interfaces);
    NativeLocalNetwork.getInterfaces.mockClear();
    jest.advanceTimersByTime(5 * INTERFACE_POLL_INTERVAL_MS);
    expect(NativeLocalNetwork.getInterfaces).not.toHaveBeenCalled();
});

test('reads the interfaces again on return to the foreground', () => {
    const statuses = collectStatuses([WIFI]);
    isForeground$.next(false);
    NativeLocalNetwork.getInterfaces.mockReturnValue([]);
    isForeground$.next(true);
    expect(statuses.at(-1)).toEqual(NO_NETWORK);
});

test.each([
    [true, 'granted'],
    [false, 'denied'],
])('maps the permission result %p to %s', async (isGranted, expectedStatus) => {
    NativeLocalNetwork.requestPermission.mockResolvedValue(isGranted);
    expect(await network.requestLocalNetworkPermission()).toBe(expectedStatus);
});
