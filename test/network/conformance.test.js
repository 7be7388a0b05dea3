import {MAX_PAYLOAD_BYTES} from 'core/protocol/constants';
import {startFakePlugin} from '../../dev/simulator/startFakePlugin';
import {getScratchpad} from '../support/observedLink';
import {openProtocolClient} from '../support/protocolClient';
import {startRealPlugin} from '../support/realPlugin';
import {waitUntil} from '../support/waitUntil';

async function startFakeImplementation(options) {
    const plugin = await startFakePlugin(options);
    return {...plugin, getHoldActions: () => plugin.executedInputs.map(({action}) => action).filter(Boolean)};
}

async function startRealImplementation(options) {
    const plugin = await startRealPlugin(options);
    return {
        ...plugin,
        setAircraft: (aircraft) => plugin.sendAction({action: 'loadAircraft', aircraft}),
        restart: () => plugin.sendAction({action: 'restartPlugin'}),
        getHoldActions: () => plugin.commands.map(({phase}) => ({begin: 'press', end: 'release'}[phase])).filter(Boolean),
    };
}

const createKey = (k, seq, fields) => ({t: 'key', pos: 'pilot', k, seq, streamId: 'stream01', ...fields});
const createLegacyKey = (k, seq) => ({t: 'key', pos: 'pilot', k, seq});

/** Keys run in order, so the scratchpad is final once it ends with the last key sent. */
function waitForScratchpad(client, lastCharacter, position = 'pilot') {
    return waitUntil(() => getScratchpad(client.frames[position]).endsWith(lastCharacter) && getScratchpad(client.frames[position]));
}

describe.each([
    ['the fake plugin', startFakeImplementation],
    ['the real plugin', startRealImplementation],
])('%s', (description, startImplementation) => {
    let discoveryListener;
    let plugin;
    let clients;
    let client;

    async function openClient() {
        clients.push(await openProtocolClient(plugin.port));
        return clients.at(-1);
    }

    beforeEach(async () => {
        discoveryListener = await openProtocolClient(null);
        plugin = await startImplementation({aircraftKey: 'B738', name: 'SIM-PC', discoveryPort: discoveryListener.port});
        clients = [discoveryListener];
        client = await openClient();
    });

    afterEach(async () => {
        clients.forEach(({close}) => close());
        await plugin.close();
        const rejectedMessages = clients.flatMap(({messages}) => messages).filter(({outcome, sourcePort}) => outcome !== 'valid' || sourcePort !== plugin.port);
        expect(rejectedMessages).toEqual([]);
    });

    test('announces itself on the discovery port', async () => {
        expect(await discoveryListener.waitForMessage('hello')).toMatchObject({
            name: 'SIM-PC',
            sim: 12,
            acf: 'B738',
            port: plugin.port,
            protocolVersion: 2,
            pluginVersion: expect.any(String),
            installationId: expect.any(String),
            generation: expect.any(Number),
            pluginTimeMs: expect.any(Number),
            usesDefaultFms: true,
            positions: ['pilot', 'copilot'],
            unavailableKeyIds: expect.any(Array),
        });
    });

    test('answers a version 2 subscription with hello and one datagram of row strings', async () => {
        const {generation} = await client.subscribe();
        const message = await client.waitForMessage('cdu');
        expect(message).toMatchObject({pos: 'pilot', generation});
        expect(message.rows).toHaveLength(14);
        expect(message.byteCount).toBeLessThanOrEqual(860);
    });

    test('answers a version 1 subscription with the same screen as cell objects, one row a part', async () => {
        const legacyClient = await openClient();
        await Promise.all([client.subscribe(), legacyClient.subscribe({})]);
        const parts = legacyClient.messages.filter(({t}) => t === 'cdu').slice(0, 14);
        expect(parts.map(({part, of, lines}) => [part, of, lines.length, lines[0].length])).toEqual(parts.map((_, index) => [index + 1, 14, 1, 24]));
        expect(legacyClient.frames.pilot.rows).toEqual(client.frames.pilot.rows);
    });

    test('answers a repeated subscription with the current frame and the same seq', async () => {
        await client.subscribe();
        const {seq} = client.frames.pilot;
        delete client.frames.pilot;
        await client.subscribe();
        expect(client.frames.pilot.seq).toBe(seq);
    });

    test('reports a position that the aircraft lacks as unsupported', async () => {
        await client.subscribe({pos: 'engineer', protocolVersion: 2});
        expect(client.frames.engineer.isSupported).toBe(false);
    });

    test('echoes ping and sends keepalives', async () => {
        await client.subscribe();
        client.sendMessage({t: 'ping', sentAtMs: 123});
        expect(await client.waitForMessage('pong')).toMatchObject({sentAtMs: 123});
        expect(await client.waitForMessage('keepalive')).toBeDefined();
    });

    test('sends a changed screen unasked, with a higher seq, three times', async () => {
        await client.subscribe();
        const {seq} = client.frames.pilot;
        client.sendMessage(createKey('K', 1));
        const copies = await waitUntil(() => {
            const messages = client.messages.filter((message) => message.t === 'cdu' && message.seq > seq);
            return messages.length >= 3 && messages;
        });
        expect(new Set(copies.map(({text}) => text)).size).toBe(1);
        expect(getScratchpad(client.frames.pilot)).toBe('K');
    });

    test('executes a stream once and in order, whatever the order and number of its datagrams', async () => {
        await client.subscribe();
        [createKey('B', 2), createKey('A', 1), createKey('A', 1), createKey('B', 2), createKey('A', 1), createKey('C', 3)].forEach(client.sendMessage);
        expect(await waitForScratchpad(client, 'C')).toBe('ABC');
        expect(await client.waitForMessage('ack', ({seq}) => seq === 3)).toMatchObject({streamId: 'stream01'});
    });

    test('acknowledges a duplicate again', async () => {
        client.sendMessage(createKey('A', 1));
        await client.waitForMessage('ack');
        client.messages.length = 0;
        client.sendMessage(createKey('A', 1));
        expect(await client.waitForMessage('ack')).toMatchObject({seq: 1});
    });

    test.each([
        ['was pressed over 2 s ago', ({generation, pluginTimeMs}) => ({generation, pressedAtMs: pluginTimeMs - 2001})],
        ['names another generation', ({generation}) => ({generation: generation - 1})],
    ])('refuses input that %s', async (reason, getFields) => {
        const hello = await client.subscribe();
        client.sendMessage(createKey('X', 1, {streamId: 'refused1', ...getFields(hello)}));
        client.sendMessage(createKey('A', 1, {generation: hello.generation}));
        expect(await waitForScratchpad(client, 'A')).toBe('A');
        expect(client.messages.filter(({t, streamId, seq}) => t === 'ack' && streamId === 'refused1' && seq > 0)).toEqual([]);
    });

    test('acknowledges a key id that the aircraft lacks, and goes on', async () => {
        await client.subscribe();
        [createKey('NO_SUCH_KEY', 1), createKey('A', 2)].forEach(client.sendMessage);
        expect(await waitForScratchpad(client, 'A')).toBe('A');
    });

    test('drops a duplicate of version 1 input, and acknowledges none', async () => {
        await client.subscribe({});
        [createLegacyKey('L', 1000), createLegacyKey('L', 1000), createLegacyKey('L', 1001), createLegacyKey('A', 1002)].forEach(client.sendMessage);
        expect(await waitForScratchpad(client, 'A')).toBe('LLA');
        expect(client.messages.filter(({t}) => t === 'ack')).toEqual([]);
    });

    test.each([
        ['its release', () => client.sendMessage(createKey('CLR', 2, {action: 'release'}))],
        ['the next key', () => client.sendMessage(createKey('A', 2))],
        ['an aircraft change', () => plugin.setAircraft('MD82')],
    ])('ends a hold on %s', async (reason, endHold) => {
        await client.subscribe();
        client.sendMessage(createKey('CLR', 1, {action: 'press'}));
        await waitUntil(() => plugin.getHoldActions().length > 0);
        endHold();
        await waitUntil(() => plugin.getHoldActions().length > 1);
        expect(plugin.getHoldActions()).toEqual(['press', 'release']);
    });

    test('keeps the subscriptions and key sequences of two devices apart', async () => {
        const copilotClient = await openClient();
        await Promise.all([client.subscribe(), copilotClient.subscribe({pos: 'copilot', protocolVersion: 2})]);
        client.sendMessage(createKey('P', 1));
        copilotClient.sendMessage(createKey('C', 1, {pos: 'copilot', streamId: 'stream02'}));
        expect([await waitForScratchpad(client, 'P'), await waitForScratchpad(copilotClient, 'C', 'copilot')]).toEqual(['P', 'C']);
        expect([Object.keys(client.frames), Object.keys(copilotClient.frames)]).toEqual([['pilot'], ['copilot']]);
    });

    test('drops malformed and oversized datagrams, and ignores unknown types and fields', async () => {
        await client.subscribe();
        const badKeys = [
            createKey('X', 1, {pos: 'cabin'}),
            createKey('X', 'one'),
            createKey(7, 1),
            createKey('X', 1, {padding: 'x'.repeat(MAX_PAYLOAD_BYTES)}),
        ];
        ['', '{"t":', '[]', 'null', {t: 'future'}, ...badKeys, createKey('A', 1, {future: true})].forEach(client.sendMessage);
        expect(await waitForScratchpad(client, 'A')).toBe('A');
    });

    test('announces an aircraft change with a higher generation, and answers with the unit that the position really has', async () => {
        const {generation} = await client.subscribe();
        plugin.setAircraft('B742_FELIS_LTN92');
        const change = await client.waitForMessage('acf', ({acf}) => acf === 'B742_FELIS_LTN92');
        expect(change.generation).toBeGreaterThan(generation);
        client.sendMessage({t: 'sub', pos: 'pilot', unit: 'fmc', protocolVersion: 2});
        const message = await client.waitForMessage('ins');
        expect(message).toMatchObject({generation: change.generation, left: '', right: ''});
        expect(message.rows).toHaveLength(5);
    });

    test('keeps its installationId and raises its generation across a restart', async () => {
        const {generation, installationId} = await client.subscribe();
        plugin.restart();
        expect(await discoveryListener.waitForMessage('hello', (hello) => hello.generation > generation)).toMatchObject({installationId, port: plugin.port});
    });
});
