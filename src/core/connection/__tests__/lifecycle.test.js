import {createObservedLink, getScratchpad, recordChanges} from '../../../../test/support/observedLink';
import {connectVirtualCockpit, createVirtualCockpit, HOST_ENDPOINT, ROUND_TRIP_MS} from '../../../../test/support/virtualCockpit';

const INSTALLATION_ID = 'fake-SIM-PC';
const OTHER_ADDRESS = '192.168.1.77';

test('nothing touches the network before configure', () => {
    const udp = {openSocket: jest.fn()};
    const {link, current} = createObservedLink({udp});
    link.connect(HOST_ENDPOINT);
    expect(udp.openSocket).not.toHaveBeenCalled();
    expect(current).toMatchObject({access: 'available', discovery: {hosts: [], error: null}, frames: {}});
});

test('dispose closes every socket and timer, also those still being opened', async () => {
    const {link, network, scheduler, advanceTime} = createVirtualCockpit();
    link.connect(HOST_ENDPOINT);
    link.dispose();
    await advanceTime(0);
    expect([network.getOpenSockets(), scheduler.getPendingCount()]).toEqual([[], 0]);
});

describe('sleep and wake', () => {
    test('the background has no socket and no timer', async () => {
        const {device, plugin, network, scheduler, advanceTime} = await connectVirtualCockpit();
        plugin.close();
        device.isForeground$.next(false);
        await advanceTime(ROUND_TRIP_MS);
        expect([network.getOpenSockets(), scheduler.getPendingCount()]).toEqual([[], 0]);
    });

    test('waking gives a live screen at once and replays no key', async () => {
        const {device, current, plugin, advanceTime, tapKeys, loseDatagrams} = await connectVirtualCockpit();
        loseDatagrams(() => true);
        tapKeys('EXEC');
        device.isForeground$.next(false);
        loseDatagrams(() => false);
        plugin.pressKey('pilot', 'Z');
        await advanceTime(600000);
        expect(current).toMatchObject({status: 'connecting', inputFailureCount: 1, frames: {pilot: {kind: 'cdu'}}});

        device.isForeground$.next(true);
        await advanceTime(ROUND_TRIP_MS);
        tapKeys('A');
        await advanceTime(ROUND_TRIP_MS);
        expect(current.status).toBe('connected');
        expect(plugin.getExecutedKeyIds()).toEqual(['A']);
        expect(getScratchpad(current.frames.pilot)).toBe('ZA');
    });

    test('an aircraft change during sleep drops the frames of unsubscribed positions too', async () => {
        const {link, device, current, plugin, advanceTime} = await connectVirtualCockpit();
        link.setSubscriptions([{position: 'copilot', unitType: 'fmc'}]);
        await advanceTime(ROUND_TRIP_MS);
        device.isForeground$.next(false);
        await advanceTime(10000);
        plugin.setAircraft('MD11');
        device.isForeground$.next(true);
        await advanceTime(ROUND_TRIP_MS);
        expect(Object.keys(current.frames)).toEqual(['copilot']);
    });
});

describe('socket death', () => {
    test('a network change replaces both sockets', async () => {
        const {device, current, network, advanceTime} = await connectVirtualCockpit();
        network.getOpenSockets().forEach((socket) => (socket.isDead = true));
        device.networkStatus$.next({isAvailable: true, networkId: 'wifi-2'});
        await advanceTime(1000);
        expect(current.status).toBe('connected');
        expect(current.discovery.hosts).toHaveLength(1);
    });

    test('a socket that dies without any signal is replaced when the connection is lost', async () => {
        const {link, network, advanceTime} = await connectVirtualCockpit();
        const statuses = recordChanges(link.status$);
        network.getConnectionSocket().isDead = true;
        await advanceTime(10500);
        expect(statuses).toEqual(['stale', 'lost', 'connecting', 'connected']);
    });

    test('a socket that reports an error is replaced at once, without its keys', async () => {
        const {current, plugin, network, advanceTime, tapKeys} = await connectVirtualCockpit();
        const socket = network.getConnectionSocket();
        socket.isDead = true;
        tapKeys('EXEC');
        socket.datagrams$.error(new Error('closed'));
        await advanceTime(ROUND_TRIP_MS);
        tapKeys('A');
        await advanceTime(3000);
        expect([current.inputFailureCount, plugin.getExecutedKeyIds()]).toEqual([1, ['A']]);
    });

    test('a socket that cannot be opened is tried again every 2 s', async () => {
        const {link, current, network, startPlugin, advanceTime} = createVirtualCockpit();
        const openSocket = jest.spyOn(network.udp, 'openSocket');
        startPlugin();
        network.busyPorts.add(0);
        link.connect(HOST_ENDPOINT);
        await advanceTime(5000);
        expect(openSocket).toHaveBeenCalledTimes(3);

        network.busyPorts.clear();
        await advanceTime(2000);
        expect(current.status).toBe('connected');
    });
});

describe('access', () => {
    test('with no network the link is lost and keys fail, until the network returns', async () => {
        const {device, current, network, advanceTime, tapKeys} = await connectVirtualCockpit();
        device.networkStatus$.next({isAvailable: false, networkId: null});
        tapKeys('A');
        expect(current).toMatchObject({access: 'noNetwork', status: 'lost', inputFailureCount: 1, discovery: {hosts: []}, frames: {pilot: {kind: 'cdu'}}});
        expect(network.getOpenSockets()).toEqual([]);

        device.networkStatus$.next({isAvailable: true, networkId: 'wifi-1'});
        await advanceTime(ROUND_TRIP_MS);
        expect(current).toMatchObject({access: 'available', status: 'connected'});
    });

    test('a denied permission is checked again on return to the foreground', async () => {
        const {device, current, advanceTime} = await connectVirtualCockpit();
        async function returnFromSettings(permission) {
            device.isForeground$.next(false);
            device.requestPermission = async () => permission;
            device.isForeground$.next(true);
            await advanceTime(ROUND_TRIP_MS);
        }

        await returnFromSettings('denied');
        expect(current).toMatchObject({access: 'permissionDenied', status: 'lost'});
        await returnFromSettings('granted');
        expect(current).toMatchObject({access: 'available', status: 'connected'});
    });

    test('a failed permission check does not block the connection', async () => {
        const {device, current, advanceTime} = await connectVirtualCockpit();
        device.requestPermission = () => Promise.reject(new Error('timeout'));
        device.networkStatus$.next({isAvailable: true, networkId: 'wifi-2'});
        await advanceTime(ROUND_TRIP_MS);
        expect(current).toMatchObject({access: 'available', status: 'connected'});
    });
});

describe('addresses', () => {
    test('connects although no broadcast ever arrives', async () => {
        const {current} = await connectVirtualCockpit({installationId: INSTALLATION_ID, announcedAddresses: []});
        expect(current).toMatchObject({status: 'connected', discovery: {hosts: []}});
    });

    test('finds a saved simulator at its new address', async () => {
        const {current, advanceTime} = await connectVirtualCockpit({installationId: INSTALLATION_ID, address: OTHER_ADDRESS});
        await advanceTime(2000);
        expect(current).toMatchObject({status: 'connected', endpoint: {address: OTHER_ADDRESS}});
    });

    test('follows an address change in flight by the installationId that it learned', async () => {
        const {current, plugin, startPlugin, advanceTime} = await connectVirtualCockpit();
        plugin.close();
        startPlugin({address: OTHER_ADDRESS});
        await advanceTime(3500);
        expect(current).toMatchObject({status: 'connected', endpoint: {address: OTHER_ADDRESS}});
    });

    test('tries each address of a multi-homed PC, and reports only the one that answers', async () => {
        const {link, current, startPlugin, advanceTime} = createVirtualCockpit();
        startPlugin({announcedAddresses: ['10.8.0.2', '172.17.0.1', HOST_ENDPOINT.address]});
        await advanceTime(ROUND_TRIP_MS);
        const endpoints = recordChanges(link.endpoint$);
        link.connect(current.discovery.hosts[0]);
        await advanceTime(4500);
        expect(current.status).toBe('connected');
        expect(endpoints.map(({address}) => address)).toEqual(['10.8.0.2', HOST_ENDPOINT.address]);
    });

    test('leaves another PC that took over the saved address', async () => {
        const {current, startPlugin, advanceTime} = await connectVirtualCockpit({installationId: INSTALLATION_ID, name: 'OTHER-PC', aircraftKey: 'MD11'});
        startPlugin({address: OTHER_ADDRESS});
        await advanceTime(500);
        expect(current).toMatchObject({status: 'connected', endpoint: {address: OTHER_ADDRESS}, simulator: {name: 'SIM-PC', aircraftKey: 'B738'}});
        expect(current.frames.pilot.rows[0]).toContain('RTE LEGS');
    });

    test("never pairs the other PC's description or screen with the new address", async () => {
        const {link, current, startPlugin, advanceTime} = await connectVirtualCockpit({installationId: INSTALLATION_ID, name: 'OTHER-PC'});
        let stateAtChange = null;
        link.endpoint$.subscribe(() => (stateAtChange = {...current}));
        startPlugin({address: OTHER_ADDRESS});
        await advanceTime(500);
        expect([stateAtChange.status, stateAtChange.simulator, stateAtChange.frames]).toEqual(['connecting', null, {}]);
    });

    test('accepts a reinstalled plugin at the saved address', async () => {
        const {link, current, advanceTime} = await connectVirtualCockpit({installationId: 'previous-installation'});
        const statuses = recordChanges(link.status$);
        await advanceTime(10000);
        expect([current.status, statuses]).toEqual(['connected', []]);
    });

    test('choosing a lost host again retries at once, at the given address', async () => {
        const {link, current, plugin, startPlugin, advanceTime} = await connectVirtualCockpit({installationId: INSTALLATION_ID});
        plugin.close();
        await advanceTime(11000);
        startPlugin({address: OTHER_ADDRESS, announcedAddresses: []});
        link.connect({address: OTHER_ADDRESS, port: HOST_ENDPOINT.port, installationId: INSTALLATION_ID});
        await advanceTime(ROUND_TRIP_MS);
        expect(current.status).toBe('connected');
    });
});
