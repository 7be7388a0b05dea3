import {recordChanges} from '../../../../test/support/observedLink';
import {connectVirtualCockpit, createVirtualCockpit, HOST_ENDPOINT, ROUND_TRIP_MS} from '../../../../test/support/virtualCockpit';

/** Returns a connected cockpit whose plugin has just sent its last packet. */
async function connectAndSilence() {
    const cockpit = await connectVirtualCockpit({announcedAddresses: []});
    cockpit.loseDatagrams(() => true);
    cockpit.deliverMessage({t: 'keepalive'});
    return cockpit;
}

test('goes from idle through connecting to connected, and back to idle', async () => {
    const {link, current, startPlugin, advanceTime, network} = createVirtualCockpit();
    const statuses = recordChanges(link.status$);
    startPlugin();
    expect(current.status).toBe('idle');

    link.connect({...HOST_ENDPOINT, installationId: null});
    await advanceTime(ROUND_TRIP_MS);
    link.disconnect();

    expect(statuses).toEqual(['connecting', 'connected', 'idle']);
    expect([current.endpoint, current.simulator, current.frames]).toEqual([null, null, {}]);
    expect(network.getConnectionSocket()).toBeUndefined();
});

test('stays connecting until the first frame', async () => {
    const {link, current, startPlugin, advanceTime, loseDatagrams} = createVirtualCockpit();
    startPlugin();
    loseDatagrams(({text}) => text.includes('"cdu"'));
    link.connect(HOST_ENDPOINT);
    await advanceTime(15000);
    expect(current.status).toBe('connecting');
});

test('is stale after 3 s of silence and lost after 10 s, and keeps the frame', async () => {
    const {current, advanceTime} = await connectAndSilence();
    const {frames} = current;
    const statuses = [];
    for (const stepMs of [2999, 1, 6999, 1]) {
        await advanceTime(stepMs);
        statuses.push(current.status);
    }
    expect(statuses).toEqual(['connected', 'stale', 'stale', 'lost']);
    expect(current.frames).toBe(frames);
});

test('a host that never answers is lost after 10 s', async () => {
    const {link, advanceTime} = createVirtualCockpit();
    const statuses = recordChanges(link.status$);
    link.connect(HOST_ENDPOINT);
    await advanceTime(30000);
    expect(statuses).toEqual(['connecting', 'lost']);
});

test('while lost, retries on a new socket every 2 s', async () => {
    const {link, advanceTime, network} = await connectAndSilence();
    await advanceTime(10500);
    const statuses = recordChanges(link.status$);
    const ports = [];
    for (let second = 0; second < 6; second++) {
        ports.push(network.getConnectionSocket().port);
        await advanceTime(1000);
    }
    expect(ports.map((port) => port - ports[0])).toEqual([0, 0, 1, 1, 2, 2]);
    expect(network.getOpenSockets()).toHaveLength(2);
    expect(statuses).toEqual([]);
});

test.each([4000, 30000])('reconnects within 1 s of the end of a %i ms outage', async (outageMs) => {
    const {current, advanceTime, loseDatagrams} = await connectAndSilence();
    await advanceTime(outageMs);
    loseDatagrams(() => false);
    await advanceTime(1000);
    expect(current.status).toBe('connected');
});

test('a 2 s outage changes neither the status nor a cell', async () => {
    const {link, advanceTime, loseDatagrams} = await connectAndSilence();
    const changes = [recordChanges(link.status$), recordChanges(link.frames$)];
    await advanceTime(2000);
    loseDatagrams(() => false);
    await advanceTime(5000);
    expect(changes).toEqual([[], []]);
});

test.each([
    ['an unknown message from the host', {t: 'future'}, HOST_ENDPOINT, 'connected'],
    ['an invalid JSON object from the host', {t: 'cdu'}, HOST_ENDPOINT, 'connected'],
    ['text that is not JSON', 'ping', HOST_ENDPOINT, 'stale'],
    ['a message from another address', {t: 'keepalive'}, {...HOST_ENDPOINT, address: '192.168.1.99'}, 'stale'],
    ['a message from another port', {t: 'keepalive'}, {...HOST_ENDPOINT, port: 1}, 'stale'],
])('after %s, a stale connection is in the expected state', async (description, message, source, expectedStatus) => {
    const {current, advanceTime, deliverMessage} = await connectAndSilence();
    await advanceTime(3000);
    deliverMessage(message, source);
    expect(current.status).toBe(expectedStatus);
});

test('a broadcast is no sign of life', async () => {
    const {current, advanceTime, loseDatagrams} = await connectVirtualCockpit();
    loseDatagrams(({text}) => !text.includes('"hello"'));
    await advanceTime(11000);
    expect(current.discovery.hosts).toHaveLength(1);
    expect(current.status).toBe('lost');
});

test.each([3600000, -3600000])('a wall clock jump of %i ms does not change the status', async (shiftMs) => {
    const {link, advanceTime, shiftWallClock} = await connectVirtualCockpit();
    const changes = [recordChanges(link.status$), recordChanges(link.discovery$)];
    shiftWallClock(shiftMs);
    await advanceTime(15000);
    expect(changes).toEqual([[], []]);
});

describe('statistics', () => {
    test('report latency, packet rate and engine once a second', async () => {
        const {link, current, advanceTime, network} = await connectVirtualCockpit();
        network.getDelaysMs = () => [6];
        const samples = recordChanges(link.statistics$);
        await advanceTime(3000);
        expect(samples).toHaveLength(3);
        expect(current.statistics).toEqual({
            latencyMs: 12,
            latencyHistoryMs: [12, 12, 12],
            packetsPerSecond: 4,
            silenceS: 0,
            engine: 'modern',
            droppedDatagramCount: 0,
        });
    });

    test('keep 60 samples, with gaps where no pong arrived', async () => {
        const {current, advanceTime, loseDatagrams} = await connectVirtualCockpit();
        await advanceTime(70000);
        loseDatagrams(() => true);
        await advanceTime(5000);
        expect(current.statistics.latencyHistoryMs).toEqual([...new Array(55).fill(2), null, null, null, null, null]);
        expect(current.statistics).toMatchObject({latencyMs: null, packetsPerSecond: 0, silenceS: 4});
    });

    test('ignore a pong from the future', async () => {
        const {current, advanceTime, deliverMessage} = await connectVirtualCockpit();
        deliverMessage({t: 'pong', sentAtMs: 1e12});
        await advanceTime(2000);
        expect(current.statistics.latencyHistoryMs).toEqual([2, 2]);
    });
});
