import {createRandom} from '../../../../test/support/lossModel';
import {MAX_COLUMN_COUNT, MAX_ROW_COUNT, POSITIONS} from '../constants';
import {createFrameAssembler, MAX_INCOMPLETE_FRAME_COUNT} from '../frameAssembler';
import {describeSimulator, parseDatagram} from '../messages';

const INPUT_COUNT = 100000;

const SEED_MESSAGES = [
    {
        t: 'hello',
        name: 'PC',
        sim: 12,
        acf: 'B738',
        port: 49801,
        protocolVersion: 2,
        generation: 5,
        pluginTimeMs: 9,
        positions: ['pilot'],
        unavailableKeyIds: ['FIX'],
    },
    {t: 'cdu', pos: 'pilot', seq: 4, generation: 5, rows: ['A☐', ''], styles: ['0g', ''], effects: ['01', ''], ann: {exec: true}},
    {t: 'cdu', pos: 'pilot', seq: 4, part: 1, of: 2, lines: [[{ch: 'A', size: 'S', color: 'cyan', inverse: true}]], ann: {}},
    {t: 'cdu', pos: 'pilot', seq: 4, part: 2, of: 2, rows: new Array(15).fill('B')},
    {t: 'ins', pos: 'copilot', seq: 4, left: '2684', right: '487', wptDisplay: 23, lights: {hold: true}, selector: 'WPT', thumbwheel: 3, rows: ['POS']},
    {t: 'acf', acf: 'MD11', generation: 6},
    {t: 'ack', streamId: 'abcdefgh', seq: 3},
    {t: 'pong', sentAtMs: 12},
];
const HOSTILE_VALUES = [
    undefined,
    null,
    true,
    -1,
    0,
    1,
    2,
    16,
    0.5,
    1e308,
    '',
    'cdu',
    'ins',
    'unsupported',
    '__proto__',
    '\ud800',
    '\n',
    'x'.repeat(31),
    [],
    [[]],
    [null],
    {},
    {length: 1e9},
];
const HOSTILE_FRAGMENTS = ['', '"', '\\', '{', '}', '[', ']', ',', ':', '\0', '9', '1e999', '\\ud83d', '"__proto__":{"t":"cdu"},'];

const getRandom = createRandom(4);
const getIndex = (length) => Math.floor(getRandom() * length);
const pickItem = (items) => items[getIndex(items.length)];

function mutateValue(value) {
    const keys = value && typeof value === 'object' ? Object.keys(value) : [];
    if (keys.length === 0 || getRandom() < 0.2) {
        return pickItem(HOSTILE_VALUES);
    }
    const key = pickItem(keys);
    return Object.assign(Array.isArray(value) ? [...value] : {...value}, {[key]: mutateValue(value[key])});
}

function mutateText(text) {
    const start = getIndex(text.length);
    return text.slice(0, start) + pickItem(HOSTILE_FRAGMENTS) + text.slice(start + getIndex(3));
}

function createInput() {
    const message = pickItem(SEED_MESSAGES);
    return pickItem([
        () => String(JSON.stringify(mutateValue(message))),
        () => String(JSON.stringify(mutateValue(mutateValue(message)))),
        () => mutateText(JSON.stringify(message)),
        () => String.fromCharCode(...Array.from({length: getIndex(40)}, () => getIndex(256))),
    ])();
}

function isDrawable({kind, rows, styles, effects, lamps}) {
    const fitsGrid = (rows ?? []).length <= MAX_ROW_COUNT && (rows ?? []).every((row) => Array.from(row).length <= MAX_COLUMN_COUNT);
    return fitsGrid && typeof lamps === 'object' && (kind === 'ins' || (styles.length === rows.length && effects.length === rows.length));
}

test('100,000 mutated datagrams cause no exception, no undrawable frame and no unbounded buffer', () => {
    const assembler = createFrameAssembler({onOversizedFrame: () => {}});
    const outcomes = new Set();
    const failingInputs = [];
    let frameCount = 0;

    for (let index = 0; index < INPUT_COUNT; index++) {
        const text = createInput();
        const {outcome, type, message} = parseDatagram(text);
        outcomes.add(outcome);
        const frame = type === 'cdu' || type === 'ins' ? assembler.addMessage(type, message, index * 10) : null;
        frameCount += frame ? 1 : 0;
        const isBounded = POSITIONS.every((position) => assembler.getIncompleteFrameCount(position) <= MAX_INCOMPLETE_FRAME_COUNT);
        if (!isBounded || (frame && !isDrawable(frame)) || (type === 'hello' && typeof describeSimulator(message).name !== 'string')) {
            failingInputs.push(text);
        }
    }

    expect(failingInputs).toEqual([]);
    expect(outcomes.size).toBe(4);
    expect(frameCount).toBeGreaterThan(1000);
});

test('a deeply nested datagram is rejected', () => {
    expect(parseDatagram(`{"t":"cdu","pos":"pilot","seq":1,"lines":${'['.repeat(30000)}${']'.repeat(30000)}}`).outcome).not.toBe('valid');
});
