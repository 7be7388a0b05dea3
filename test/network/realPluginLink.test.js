import catalog from 'core/catalog/catalog.json';
import {createNodeUdp, LOOPBACK_ADDRESS} from '../../dev/nodeUdp';
import {findFreeUdpPort} from '../support/freePort';
import {startLossyProxy} from '../support/lossyProxy';
import {createObservedLink, getScratchpad} from '../support/observedLink';
import {startRealPlugin} from '../support/realPlugin';
import {waitUntil} from '../support/waitUntil';

let link;
let current;
let plugin;
let listenPort;

beforeEach(async () => {
    listenPort = await findFreeUdpPort();
    ({link, current} = createObservedLink({udp: createNodeUdp()}));
    link.configure({engine: 'modern', listenPort});
    plugin = await startRealPlugin({discoveryPort: listenPort});
});

afterEach(async () => {
    link.dispose();
    await plugin.close();
});

async function connectToPort(port) {
    link.connect({address: LOOPBACK_ADDRESS, port, installationId: null});
    await waitUntil(() => current.status === 'connected' && current.simulator);
}

async function enterWaypoint() {
    link.typeKeys({position: 'pilot', keyIds: [...'KSEA', 'L1', 'EXEC']});
    await waitUntil(() => plugin.commands.length >= 6 && current.frames.pilot.rows[2].startsWith('KSEA'));
    return plugin.commands.map(({name}) => name.replace('sim/FMS/', ''));
}

test.each(['modern', 'legacy'])('the %s engine discovers the plugin and enters a waypoint', async (engine) => {
    link.configure({engine, listenPort});
    const host = await waitUntil(() => current.discovery.hosts[0]);
    await connectToPort(host.port);
    expect(await enterWaypoint()).toEqual(['key_K', 'key_S', 'key_E', 'key_A', 'ls_1l', 'exec']);
    await waitUntil(() => current.statistics.latencyMs !== null);
    expect(current.statistics).toMatchObject({engine, droppedDatagramCount: 0});
});

test('a waypoint arrives intact through the lossy proxy', async () => {
    const proxy = await startLossyProxy({targetPort: plugin.port, lossRate: 0.2, seed: 1});
    try {
        await connectToPort(proxy.port);
        expect(await enterWaypoint()).toEqual(['key_K', 'key_S', 'key_E', 'key_A', 'ls_1l', 'exec']);
    } finally {
        await proxy.close();
    }
});

test('a key pressed while the flight loop is suspended is reported, and does not fire afterwards', async () => {
    await connectToPort(plugin.port);
    plugin.sendAction({action: 'pause'});
    await waitUntil(() => current.statistics.silenceS >= 1);
    link.pressKey({position: 'pilot', keyId: 'EXEC', isHoldable: false});
    await waitUntil(() => current.inputFailureCount === 1 && current.statistics.silenceS >= 4);

    plugin.sendAction({action: 'resume'});
    await waitUntil(() => current.status === 'connected');
    link.pressKey({position: 'pilot', keyId: 'A', isHoldable: false});
    await waitUntil(() => getScratchpad(current.frames.pilot) === 'A' && plugin.commands.length > 0);
    expect(plugin.commands).toEqual([{name: 'sim/FMS/key_A', phase: 'once'}]);
});

test('the frames of every catalog aircraft pass validation', async () => {
    await connectToPort(plugin.port);
    const supportByKey = {};
    for (const {key} of catalog.profiles) {
        plugin.sendAction({action: 'loadAircraft', aircraft: key});
        await waitUntil(() => current.simulator.aircraftKey === key && current.frames.pilot);
        supportByKey[key] = current.frames.pilot.isSupported;
    }
    const {statistics} = current;
    await waitUntil(() => current.statistics !== statistics);

    expect(supportByKey).toEqual(Object.fromEntries(catalog.profiles.map(({key, supportLevel}) => [key, supportLevel !== 'unsupported'])));
    expect(current.statistics.droppedDatagramCount).toBe(0);
});
