import {recordChanges} from '../../../../test/support/observedLink';
import {createVirtualCockpit, HOST_ENDPOINT, ROUND_TRIP_MS} from '../../../../test/support/virtualCockpit';
import {MAX_HOST_COUNT} from '../discovery';

const HELLO = {t: 'hello', name: 'PC', sim: 11, acf: 'MD82', port: 49801};

async function startDiscovery() {
    const cockpit = createVirtualCockpit();
    await cockpit.advanceTime(0);
    function announceHost(address, fields) {
        cockpit.network.getDiscoverySocket().datagrams$.next({text: JSON.stringify({...HELLO, ...fields}), address, port: 1234});
    }
    return {...cockpit, announceHost};
}

test('lists a plugin at its first hello, and does not emit for the repeats', async () => {
    const {link, startPlugin, advanceTime} = await startDiscovery();
    const changes = recordChanges(link.discovery$);
    startPlugin();
    await advanceTime(30000);
    expect(changes).toEqual([
        {error: null, hosts: [{id: 'fake-SIM-PC', installationId: 'fake-SIM-PC', name: 'SIM-PC', ...HOST_ENDPOINT, simVersion: 12, aircraftKey: 'B738'}]},
    ]);
});

test('one plugin heard from two addresses is one stable row', async () => {
    const {link, startPlugin, advanceTime} = await startDiscovery();
    const changes = recordChanges(link.discovery$);
    startPlugin({announcedAddresses: [HOST_ENDPOINT.address, '10.8.0.2']});
    await advanceTime(10000);
    expect(changes.map(({hosts}) => hosts.map(({address}) => address))).toEqual([[HOST_ENDPOINT.address]]);
});

test('plugins without an installationId are told apart by address and announced port', async () => {
    const {current, announceHost} = await startDiscovery();
    announceHost('10.0.0.1');
    announceHost('10.0.0.2');
    announceHost('10.0.0.1');
    expect(current.discovery.hosts.map(({id}) => id)).toEqual(['10.0.0.1:49801', '10.0.0.2:49801']);
});

test('a row follows the aircraft', async () => {
    const {current, announceHost} = await startDiscovery();
    announceHost('10.0.0.1');
    announceHost('10.0.0.1', {acf: 'MD11'});
    expect(current.discovery.hosts).toMatchObject([{aircraftKey: 'MD11'}]);
});

test('a row expires after 5 s', async () => {
    const {current, announceHost, advanceTime} = await startDiscovery();
    announceHost('10.0.0.1');
    await advanceTime(4999);
    expect(current.discovery.hosts).toHaveLength(1);
    await advanceTime(1);
    expect(current.discovery.hosts).toEqual([]);
});

test('a flood of hosts is bounded and does not displace the first one', async () => {
    const {current, announceHost} = await startDiscovery();
    for (let index = 1; index <= 200; index++) {
        announceHost(`10.0.0.${index}`);
    }
    expect(current.discovery.hosts).toHaveLength(MAX_HOST_COUNT);
    expect(current.discovery.hosts[0].address).toBe('10.0.0.1');
});

test('a malformed hello is counted and not listed', async () => {
    const {current, announceHost, advanceTime} = await startDiscovery();
    announceHost('10.0.0.1', {port: 70000});
    await advanceTime(1000);
    expect([current.discovery.hosts, current.statistics.droppedDatagramCount]).toEqual([[], 1]);
});

test('reports a listen port in use, and recovers when it is free', async () => {
    const {link, current, network, advanceTime} = await startDiscovery();
    network.busyPorts.add(50000);
    const changes = recordChanges(link.discovery$);
    link.configure({engine: 'modern', listenPort: 50000});
    await advanceTime(7000);
    expect(changes).toEqual([{hosts: [], error: 'portInUse'}]);

    network.busyPorts.clear();
    await advanceTime(2000);
    expect(current.discovery.error).toBeNull();
    expect(network.getOpenSockets().map(({port}) => port)).toEqual([50000]);
});

test('reports a socket error, and opens a new socket', async () => {
    const {link, network, advanceTime} = await startDiscovery();
    const changes = recordChanges(link.discovery$);
    network.getDiscoverySocket().datagrams$.error(new Error('closed'));
    await advanceTime(2000);
    expect(changes.map(({error}) => error)).toEqual(['failed', null]);
});

test('replaces a socket that died without an error', async () => {
    const {current, network, startPlugin, advanceTime} = await startDiscovery();
    network.getDiscoverySocket().isDead = true;
    startPlugin();
    await advanceTime(11000 + ROUND_TRIP_MS);
    expect(current.discovery.hosts).toHaveLength(1);
});

test('an engine change keeps the socket and the list', async () => {
    const {link, current, announceHost} = await startDiscovery();
    announceHost('10.0.0.1');
    link.configure({engine: 'legacy', listenPort: 49800});
    expect(current.discovery.hosts).toHaveLength(1);
});
