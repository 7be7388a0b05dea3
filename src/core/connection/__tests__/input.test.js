import fc from 'fast-check';
import {createLossModel} from '../../../../test/support/lossModel';
import {getScratchpad} from '../../../../test/support/observedLink';
import {connectVirtualCockpit, createVirtualCockpit, HOST_ENDPOINT, ROUND_TRIP_MS} from '../../../../test/support/virtualCockpit';
import {MAX_PENDING_COUNT} from '../inputQueue';

const CLR = {position: 'pilot', keyId: 'CLR', isHoldable: true};

const isToHost = ({direction}) => direction === 'toHost';
const createKeyIds = (count) => Array.from({length: count}, (_, index) => String(index % 10));

describe('acknowledged input', () => {
    test('a key is sent synchronously, and only once when it is acknowledged', async () => {
        const {scheduler, advanceTime, tapKeys, recordSentMessages} = await connectVirtualCockpit();
        const messages = recordSentMessages('key');
        tapKeys('EXEC');
        expect(messages).toEqual([
            {
                t: 'key',
                pos: 'pilot',
                k: 'EXEC',
                seq: 1,
                streamId: expect.stringMatching(/^[0-9a-z]{8}$/),
                generation: expect.any(Number),
                pressedAtMs: scheduler.now() - 1,
            },
        ]);
        await advanceTime(5000);
        expect(messages).toHaveLength(1);
    });

    test.each(['"key"', '"ack"'])('keys run once and in order after 500 ms without %s messages', async (typeText) => {
        const {current, plugin, advanceTime, tapKeys, loseDatagrams} = await connectVirtualCockpit();
        loseDatagrams(({text}) => text.includes(typeText));
        tapKeys('L', 'L');
        await advanceTime(500);
        loseDatagrams(() => false);
        tapKeys('A');
        await advanceTime(3000);
        expect(plugin.getExecutedKeyIds()).toEqual(['L', 'L', 'A']);
        expect(current.inputFailureCount).toBe(0);
    });

    test('knob steps and keys share one order', async () => {
        const {link, plugin, advanceTime, tapKeys} = await connectVirtualCockpit({aircraftKey: 'CIVA'});
        link.turnKnob({position: 'pilot', knobId: 'SELECTOR', knobPosition: 'WPT', stepCount: 1});
        tapKeys('INSERT');
        await advanceTime(ROUND_TRIP_MS);
        expect(plugin.executedInputs).toEqual([
            {position: 'pilot', keyId: 'SELECTOR', knobPosition: 'WPT'},
            {position: 'pilot', keyId: 'INSERT'},
        ]);
    });

    test('an ack of another stream or of an unsent seq does not end the retransmission', async () => {
        const {advanceTime, tapKeys, loseDatagrams, deliverMessage, recordSentMessages} = await connectVirtualCockpit();
        const messages = recordSentMessages('key');
        loseDatagrams(isToHost);
        tapKeys('A');
        deliverMessage({t: 'ack', streamId: 'another', seq: 1});
        deliverMessage({t: 'ack', streamId: messages[0].streamId, seq: 2});
        await advanceTime(100);
        expect(messages.length).toBeGreaterThan(1);
    });

    test('when only packets from the app are lost, the pilot is told after 2 s and the keys never run', async () => {
        const {current, plugin, advanceTime, tapKeys, loseDatagrams} = await connectVirtualCockpit();
        loseDatagrams(isToHost);
        tapKeys('A', 'EXEC');
        await advanceTime(1999);
        expect(current.inputFailureCount).toBe(0);
        await advanceTime(1);
        expect([current.inputFailureCount, current.status]).toEqual([1, 'connected']);

        loseDatagrams(() => false);
        tapKeys('B');
        await advanceTime(1000);
        expect(plugin.getExecutedKeyIds()).toEqual(['B']);
    });

    test('an aircraft change discards waiting keys and tells the pilot', async () => {
        const {current, plugin, advanceTime, tapKeys} = await connectVirtualCockpit();
        tapKeys('EXEC');
        plugin.setAircraft('B738_ZIBO');
        await advanceTime(ROUND_TRIP_MS);
        expect(current.inputFailureCount).toBe(1);

        tapKeys('A');
        await advanceTime(3000);
        expect(plugin.getExecutedKeyIds()).toEqual(['A']);
    });

    test('a key pressed before a new socket has its hello is sent when that arrives', async () => {
        const {device, current, plugin, advanceTime, tapKeys} = await connectVirtualCockpit();
        device.networkStatus$.next({isAvailable: true, networkId: 'wifi-2'});
        tapKeys('A');
        await advanceTime(ROUND_TRIP_MS);
        expect(plugin.getExecutedKeyIds()).toEqual(['A']);
        expect(current.inputFailureCount).toBe(0);
    });

    test('a key pressed with no host chosen is reported', () => {
        const {current, tapKeys} = createVirtualCockpit();
        tapKeys('A');
        expect(current.inputFailureCount).toBe(1);
    });

    test('a burst up to the pending limit loses nothing', async () => {
        const {plugin, advanceTime, tapKeys} = await connectVirtualCockpit();
        const keyIds = createKeyIds(MAX_PENDING_COUNT);
        tapKeys(...keyIds);
        await advanceTime(5000);
        expect(plugin.getExecutedKeyIds()).toEqual(keyIds);
    });
});

describe('pressedAtMs', () => {
    async function getTimestampErrorMs(disturb) {
        const cockpit = await connectVirtualCockpit();
        const messages = cockpit.recordSentMessages('key');
        await disturb(cockpit);
        cockpit.tapKeys('EXEC');
        return Math.abs(messages[0].pressedAtMs - cockpit.scheduler.now());
    }

    test.each([3600000, -3600000, 5000, -5000])('survives a wall clock jump of %i ms', async (shiftMs) => {
        expect(await getTimestampErrorMs(({shiftWallClock}) => shiftWallClock(shiftMs))).toBeLessThanOrEqual(125);
    });

    test('is not set back by delayed and reordered hellos', async () => {
        const errorMs = await getTimestampErrorMs(async ({network, advanceTime}) => {
            const delaysMs = [2900, 500, 2500];
            network.getDelaysMs = ({text}) => [text.includes('"hello"') ? delaysMs.shift() ?? 2900 : 1];
            await advanceTime(6000);
        });
        expect(errorMs).toBeLessThanOrEqual(1);
    });

    test('is the same in every retransmission', async () => {
        const {advanceTime, tapKeys, loseDatagrams, shiftWallClock, recordSentMessages} = await connectVirtualCockpit();
        const messages = recordSentMessages('key');
        loseDatagrams(({text}) => text.includes('"key"'));
        tapKeys('EXEC');
        shiftWallClock(-60000);
        await advanceTime(1900);
        expect(new Set(messages.map(({pressedAtMs}) => pressedAtMs)).size).toBe(1);
    });
});

describe('holdable keys', () => {
    test('CLR held for 1.2 s is a press and a release', async () => {
        const {link, current, plugin, advanceTime, tapKeys} = await connectVirtualCockpit();
        tapKeys('A', 'B', 'C');
        link.pressKey(CLR);
        await advanceTime(1200);
        link.releaseKey(CLR);
        await advanceTime(ROUND_TRIP_MS);
        expect(plugin.getExecutedKeyIds().slice(3)).toEqual(['CLR press', 'CLR release']);
        expect(getScratchpad(current.frames.pilot)).toBe('');
    });

    test('text typed right after a CLR tap survives the loss of the release packet', async () => {
        const {link, current, advanceTime, tapKeys, loseDatagrams} = await connectVirtualCockpit();
        link.pressKey(CLR);
        loseDatagrams(isToHost);
        link.releaseKey(CLR);
        loseDatagrams(() => false);
        tapKeys('A', 'B');
        await advanceTime(5000);
        expect(getScratchpad(current.frames.pilot)).toBe('AB');
    });

    test('a release that never arrives is no input failure', async () => {
        const {link, current, advanceTime, loseDatagrams} = await connectVirtualCockpit();
        link.pressKey(CLR);
        await advanceTime(ROUND_TRIP_MS);
        loseDatagrams(isToHost);
        link.releaseKey(CLR);
        await advanceTime(2500);
        expect(current.inputFailureCount).toBe(0);
    });

    test('releasing a key that is not held sends nothing', async () => {
        const {link, recordSentMessages} = await connectVirtualCockpit();
        const messages = recordSentMessages('key');
        link.releaseKey(CLR);
        expect(messages).toEqual([]);
    });
});

describe.each([
    ['the legacy engine', {engine: 'legacy'}],
    ['a version 1 plugin', {specFieldsOnly: true}],
])('with %s', (description, options) => {
    test('each key is one message with a seq from the clock, and no release', async () => {
        const {link, scheduler, current, advanceTime, tapKeys, recordSentMessages} = await connectVirtualCockpit(options);
        const messages = recordSentMessages('key');
        const seq = scheduler.now();
        link.pressKey(CLR);
        link.releaseKey(CLR);
        tapKeys('A');
        await advanceTime(3000);
        expect(messages).toEqual([
            {t: 'key', pos: 'pilot', k: 'CLR', seq},
            {t: 'key', pos: 'pilot', k: 'A', seq: seq + 1},
        ]);
        expect(current.inputFailureCount).toBe(0);
    });

    test('a key pressed while the socket is being opened is reported', async () => {
        const {link, current, tapKeys} = await connectVirtualCockpit(options);
        link.disconnect();
        link.connect(HOST_ENDPOINT);
        tapKeys('A');
        expect(current.inputFailureCount).toBe(1);
    });
});

describe('typeKeys', () => {
    test('sends a run at once in the modern engine', async () => {
        const {link, plugin, advanceTime, tapKeys} = await connectVirtualCockpit();
        link.typeKeys({position: 'pilot', keyIds: createKeyIds(24)});
        tapKeys('EXEC');
        await advanceTime(ROUND_TRIP_MS);
        expect(plugin.getExecutedKeyIds()).toEqual([...createKeyIds(24), 'EXEC']);
    });

    test('paces a run in the legacy engine, ahead of a later tap', async () => {
        const {link, plugin, advanceTime, tapKeys} = await connectVirtualCockpit({engine: 'legacy'});
        link.typeKeys({position: 'pilot', keyIds: createKeyIds(15)});
        tapKeys('EXEC');
        await advanceTime(1000);
        expect(plugin.executedInputs).toHaveLength(10);
        await advanceTime(1000);
        expect(plugin.getExecutedKeyIds()).toEqual([...createKeyIds(15), 'EXEC']);
    });

    test('refuses an EXEC that would wait over 2 s behind a paced run', async () => {
        const {link, current, plugin, advanceTime, tapKeys} = await connectVirtualCockpit({engine: 'legacy'});
        link.typeKeys({position: 'pilot', keyIds: createKeyIds(40)});
        tapKeys('EXEC');
        await advanceTime(10000);
        expect(plugin.getExecutedKeyIds()).not.toContain('EXEC');
        expect(current.inputFailureCount).toBe(1);
    });

    test('a failure discards the rest of the run', async () => {
        const {link, current, plugin, advanceTime, loseDatagrams} = await connectVirtualCockpit();
        loseDatagrams(isToHost);
        link.typeKeys({position: 'pilot', keyIds: createKeyIds(100)});
        await advanceTime(2100);
        loseDatagrams(() => false);
        await advanceTime(10000);
        expect([current.inputFailureCount, plugin.executedInputs]).toEqual([1, []]);
    });

    test('a run beyond the limit is refused as a whole', async () => {
        const {link, current, plugin, advanceTime} = await connectVirtualCockpit();
        link.typeKeys({position: 'pilot', keyIds: createKeyIds(MAX_PENDING_COUNT + 1)});
        await advanceTime(1000);
        expect([current.inputFailureCount, plugin.executedInputs]).toEqual([1, []]);
    });
});

test('on any lossy link, no key runs twice or out of order, and none is missing unless the pilot was told', async () => {
    const linkArbitrary = fc.record({
        lossRate: fc.constantFrom(0, 0.2, 0.6, 0.97),
        duplicateRate: fc.constantFrom(0, 0.5),
        jitterMs: fc.nat(300),
        seed: fc.nat(),
    });
    await fc.assert(
        fc.asyncProperty(linkArbitrary, fc.array(fc.nat(300), {minLength: 1, maxLength: 30, size: 'max'}), async (lossyLink, gapsMs) => {
            const {current, plugin, network, advanceTime, tapKeys} = await connectVirtualCockpit();
            network.getDelaysMs = createLossModel(lossyLink);
            for (const [index, gapMs] of gapsMs.entries()) {
                tapKeys(`K${index}`);
                await advanceTime(gapMs);
            }
            await advanceTime(3000);

            const executedIndexes = plugin.getExecutedKeyIds().map((keyId) => Number(keyId.slice(1)));
            expect(executedIndexes).toEqual([...new Set(executedIndexes)].sort((first, second) => first - second));
            expect(executedIndexes.length === gapsMs.length || current.inputFailureCount > 0).toBe(true);
        }),
        {seed: 5, numRuns: 60},
    );
});
