import {getScratchpad, recordChanges} from '../../../../test/support/observedLink';
import {connectVirtualCockpit, createVirtualCockpit, HOST_ENDPOINT, ROUND_TRIP_MS} from '../../../../test/support/virtualCockpit';

const createFrameMessage = (text, fields) => ({t: 'cdu', pos: 'pilot', seq: 1, generation: 10, rows: [text], ...fields});

/** Returns a cockpit whose host sends only what the test delivers. */
async function connectToScriptedHost() {
    const cockpit = createVirtualCockpit();
    cockpit.link.connect(HOST_ENDPOINT);
    await cockpit.advanceTime(0);
    cockpit.deliverMessage(createFrameMessage('FIRST', {seq: 5}));
    return cockpit;
}

test('shows the current screen and the simulator at once on a static page', async () => {
    const {current} = await connectVirtualCockpit();
    expect(current.frames.pilot.rows[0]).toContain('RTE LEGS');
    expect(current.simulator).toEqual({
        name: 'SIM-PC',
        simVersion: 12,
        installationId: 'fake-SIM-PC',
        pluginVersion: '1.0.0',
        aircraftKey: 'B738',
        usesDefaultFms: true,
        positions: ['pilot', 'copilot'],
        unavailableKeyIds: [],
    });
});

test('repeats a lost subscription without waiting for the heartbeat', async () => {
    const {link, current, advanceTime, loseDatagrams} = await connectVirtualCockpit();
    loseDatagrams(() => true);
    link.setSubscriptions([{position: 'copilot', unitType: 'fmc'}]);
    loseDatagrams(() => false);
    await advanceTime(100 + ROUND_TRIP_MS);
    expect(current.frames.copilot).toBeDefined();
});

test('renews each subscription once a second', async () => {
    const {link, advanceTime, recordSentMessages} = await connectVirtualCockpit({aircraftKey: 'MD11'});
    link.setSubscriptions(['pilot', 'engineer'].map((position) => ({position, unitType: 'mcdu'})));
    const messages = recordSentMessages('sub');
    await advanceTime(1000);
    expect(messages).toEqual([
        {t: 'sub', pos: 'pilot', unit: 'mcdu', protocolVersion: 2},
        {t: 'sub', pos: 'engineer', unit: 'mcdu', protocolVersion: 2},
    ]);
});

test('a frame equal to the shown one does not emit', async () => {
    const {link, deliverMessage} = await connectToScriptedHost();
    const changes = recordChanges(link.frames$);
    deliverMessage(createFrameMessage('FIRST', {seq: 6}));
    expect(changes).toEqual([]);
});

test('a change keeps the identity of unchanged lamps and of other positions', async () => {
    const {current, deliverMessage} = await connectToScriptedHost();
    deliverMessage(createFrameMessage('OTHER', {pos: 'copilot'}));
    const {pilot, copilot} = current.frames;
    deliverMessage(createFrameMessage('SECOND', {seq: 6}));
    expect(current.frames.pilot.lamps).toBe(pilot.lamps);
    expect(current.frames.copilot).toBe(copilot);
});

test.each([
    ['a lower seq', {seq: 4}],
    ['a lower generation', {seq: 6, generation: 9}],
])('drops a frame with %s, until 3 s pass without a current one', async (description, fields) => {
    const {current, advanceTime, deliverMessage} = await connectToScriptedHost();
    await advanceTime(1500);
    deliverMessage(createFrameMessage('OLD', fields));
    expect(current.frames.pilot.rows).toEqual(['FIRST']);
    await advanceTime(1500);
    deliverMessage(createFrameMessage('OLD', fields));
    expect(current.frames.pilot.rows).toEqual(['OLD']);
});

test('a higher generation drops the frames of every position', async () => {
    const {current, deliverMessage} = await connectToScriptedHost();
    deliverMessage(createFrameMessage('NEW', {pos: 'copilot', seq: 0, generation: 11}));
    expect(Object.keys(current.frames)).toEqual(['copilot']);
});

test('a delayed hello of the previous aircraft is ignored', async () => {
    const {current, deliverMessage} = await connectToScriptedHost();
    deliverMessage({t: 'acf', acf: 'MD11', generation: 11});
    deliverMessage({t: 'hello', name: 'PC', sim: 12, acf: 'B738', port: 1, generation: 10});
    expect(current.simulator.aircraftKey).toBe('MD11');
});

test('malformed, oversized and foreign datagrams are counted and leave the frame', async () => {
    const {current, advanceTime, deliverMessage} = await connectToScriptedHost();
    deliverMessage('{"t":"cdu"');
    deliverMessage(createFrameMessage('X'.repeat(31), {seq: 6}));
    deliverMessage(createFrameMessage('FOREIGN', {seq: 6}), {address: '192.168.1.99', port: HOST_ENDPOINT.port});
    deliverMessage({t: 'future'});
    await advanceTime(1000);
    expect(current.frames.pilot.rows).toEqual(['FIRST']);
    expect(current.statistics.droppedDatagramCount).toBe(3);
});

describe.each([false, true])('with specFieldsOnly %s', (specFieldsOnly) => {
    test('an aircraft change empties the frames before it reports the new aircraft', async () => {
        const {link, current, plugin, advanceTime} = await connectVirtualCockpit({specFieldsOnly});
        const framesAtChange = [];
        link.simulator$.subscribe(({aircraftKey}) => aircraftKey === 'MD11' && framesAtChange.push(current.frames));
        plugin.setAircraft('MD11');
        await advanceTime(ROUND_TRIP_MS);
        expect(framesAtChange[0]).toEqual({});
        expect(current.frames.pilot.rows[0]).toContain('F-PLN');
    });

    test('an aircraft change is learned although its acf message is lost', async () => {
        const {current, plugin, advanceTime, loseDatagrams} = await connectVirtualCockpit({specFieldsOnly});
        loseDatagrams(({text}) => text.includes('"t":"acf"'));
        plugin.setAircraft('MD11');
        await advanceTime(1000 + ROUND_TRIP_MS);
        expect(current.simulator.aircraftKey).toBe('MD11');
        expect(current.frames.pilot.rows[0]).toContain('F-PLN');
    });

    test('shows the frames of a plugin that restarted and counts from 0', async () => {
        const {current, plugin, advanceTime, tapKeys} = await connectVirtualCockpit({specFieldsOnly});
        tapKeys('A', 'B', 'C');
        await advanceTime(ROUND_TRIP_MS);
        plugin.restart();
        plugin.pressKey('pilot', 'D');
        await advanceTime(specFieldsOnly ? 4000 : 1000);
        expect(getScratchpad(current.frames.pilot)).toBe('ABCD');
    });
});

describe('a plugin with only the version 1 fields', () => {
    test('is described by its broadcast, and runs on the legacy engine with no latency', async () => {
        const {current, advanceTime} = await connectVirtualCockpit({specFieldsOnly: true});
        await advanceTime(1000);
        expect(current.simulator).toMatchObject({name: 'SIM-PC', aircraftKey: 'B738', installationId: null, positions: null});
        expect(current.statistics).toMatchObject({engine: 'legacy', latencyMs: null});
        expect(current.status).toBe('connected');
    });

    test('has no known aircraft when no broadcast arrives, until it sends acf', async () => {
        const {current, plugin, advanceTime} = await connectVirtualCockpit({specFieldsOnly: true, announcedAddresses: []});
        expect([current.status, current.simulator]).toEqual(['connected', null]);
        plugin.setAircraft('MD11');
        await advanceTime(ROUND_TRIP_MS);
        expect(current.simulator).toMatchObject({name: null, aircraftKey: 'MD11'});
    });

    test('takes keys after it has replaced a version 2 plugin at the same address', async () => {
        const {plugin, startPlugin, advanceTime, tapKeys} = await connectVirtualCockpit();
        plugin.close();
        await advanceTime(11000);
        const legacyPlugin = startPlugin({specFieldsOnly: true});
        await advanceTime(2000);
        tapKeys('A');
        await advanceTime(ROUND_TRIP_MS);
        expect(legacyPlugin.getExecutedKeyIds()).toEqual(['A']);
    });

    test('keeps the aircraft of acf when the broadcast still names the previous one', async () => {
        const {current, advanceTime, deliverMessage} = await connectVirtualCockpit({specFieldsOnly: true});
        deliverMessage({t: 'acf', acf: 'MD11'});
        await advanceTime(3000);
        expect(current.simulator.aircraftKey).toBe('MD11');
    });
});

test('the legacy engine takes effect at once and shows the same screen', async () => {
    const {link, current, advanceTime, recordSentMessages} = await connectVirtualCockpit();
    const {rows} = current.frames.pilot;
    const messages = recordSentMessages('sub');
    link.configure({engine: 'legacy', listenPort: 49800});
    await advanceTime(1000);
    expect(messages[0]).toEqual({t: 'sub', pos: 'pilot', unit: 'fmc'});
    expect(current.frames.pilot.rows).toEqual(rows);
    expect([current.status, current.statistics.engine]).toEqual(['connected', 'legacy']);
});

test('another host starts with no frames, and the same host keeps frames and socket', async () => {
    const {link, current, network} = await connectVirtualCockpit();
    const socket = network.getConnectionSocket();
    link.connect({...HOST_ENDPOINT, installationId: 'fake-SIM-PC'});
    expect(network.getConnectionSocket()).toBe(socket);
    expect(current.frames.pilot).toBeDefined();

    link.connect({address: '192.168.1.11', port: HOST_ENDPOINT.port, installationId: null});
    expect([current.status, current.frames, current.simulator]).toEqual(['connecting', {}, null]);
});
