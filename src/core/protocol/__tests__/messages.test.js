import {decodeCduMessage, decodeInsMessage} from '../frames';
import {describeSimulator, isMalformed, parseDatagram} from '../messages';

const HELLO = {t: 'hello', name: 'SIM-PC', sim: 12, acf: 'B738', port: 49801};
const CDU = {t: 'cdu', pos: 'pilot', seq: 1, rows: ['AB'], styles: ['03'], ann: {exec: true}};
const INS = {t: 'ins', pos: 'pilot', seq: 1, left: 'N52300', right: 'W020456', wptDisplay: 23, lights: {alert: true}};

const parseMessage = (message) => parseDatagram(JSON.stringify(message));

describe('parseDatagram', () => {
    test.each(['', '{"t":', 'null', '7', '"hello"', '[]', `{"t":"keepalive","padding":"${'x'.repeat(70000)}"}`])(
        'rejects text %# as no JSON object',
        (text) => {
            expect(parseDatagram(text)).toEqual({outcome: 'notJsonObject'});
        },
    );

    test.each([
        ['no type', {}],
        ['port 0', {...HELLO, port: 0}],
        ['a name that is not text', {...HELLO, name: {}}],
        ['an unknown position', {...CDU, pos: '__proto__'}],
        ['a negative seq', {...CDU, seq: -1}],
        ['a fractional seq', {...CDU, seq: 1.5}],
        ['no cells', {t: 'cdu', pos: 'pilot', seq: 1}],
        ['17 rows', {...CDU, rows: new Array(17).fill(''), styles: new Array(17).fill('')}],
        ['31 columns', {...CDU, rows: ['A'.repeat(31)]}],
        ['a style outside base 32', {...CDU, styles: ['0w']}],
        ['an unknown effect', {...CDU, effects: ['04']}],
        ['fewer style rows than rows', {...CDU, styles: []}],
        ['part 0', {...CDU, part: 0, of: 2}],
        ['a part beyond the part count', {...CDU, part: 3, of: 2}],
        ['17 parts', {...CDU, part: 1, of: 17}],
        ['33 lamps', {...CDU, ann: Object.fromEntries(Array.from({length: 33}, (_, index) => [`lamp${index}`, true]))}],
        ['a cell of two characters', {t: 'cdu', pos: 'pilot', seq: 1, lines: [[{ch: 'AB'}]]}],
        ['an INS field of 9 characters', {...INS, left: '123456789'}],
        ['an INS frame with no fields', {t: 'ins', pos: 'pilot', seq: 1}],
        ['an unknown selector position', {...INS, selector: 'OFF'}],
    ])('rejects a message with %s', (description, message) => {
        expect(parseMessage(message)).toEqual({outcome: 'invalid'});
    });

    test.each(['future', 'constructor'])('ignores the unknown type %s without counting it as malformed', (type) => {
        const result = parseMessage({t: type});
        expect(result.outcome).toBe('unknownType');
        expect(isMalformed(result)).toBe(false);
    });

    test('strips unknown fields', () => {
        expect(parseMessage({t: 'acf', acf: 'MD11', livery: 'x'}).message).toEqual({acf: 'MD11'});
    });

    test('counts columns in code points', () => {
        expect(parseMessage({...CDU, rows: ['😀'.repeat(30)]}).outcome).toBe('valid');
    });
});

describe('describeSimulator', () => {
    test('gives the defaults for a hello with only the version 1 fields', () => {
        expect(describeSimulator(parseMessage(HELLO).message)).toEqual({
            name: 'SIM-PC',
            simVersion: 12,
            installationId: null,
            pluginVersion: null,
            protocolVersion: 1,
            aircraftKey: 'B738',
            usesDefaultFms: true,
            positions: null,
            unavailableKeyIds: [],
        });
    });

    test('keeps only the positions that the app knows, in its order', () => {
        expect(describeSimulator(parseMessage({...HELLO, positions: ['observer', 'copilot', 'pilot']}).message).positions).toEqual(['pilot', 'copilot']);
    });
});

describe('frame decoding', () => {
    const decodeCdu = (message) => decodeCduMessage(parseMessage(message).message);

    test('both versions decode to the same frame', () => {
        const lines = [[{ch: 'A'}, {ch: 'B', size: 'L', color: 'magenta', inverse: false}, {ch: ' '}]];
        const expectedFrame = {kind: 'cdu', position: 'pilot', seq: 1, isSupported: true, rows: ['AB'], styles: ['03'], effects: [''], lamps: {exec: true}};
        expect(decodeCdu(CDU)).toEqual(expectedFrame);
        expect(decodeCdu({t: 'cdu', pos: 'pilot', seq: 1, lines, ann: {exec: true}})).toEqual(expectedFrame);
    });

    test('an unsupported unit has no cells', () => {
        expect(decodeCdu({t: 'cdu', pos: 'engineer', seq: 0, status: 'unsupported'})).toMatchObject({
            isSupported: false,
            rows: [],
            styles: [],
            effects: [],
            lamps: {},
        });
    });

    test('a control character becomes a blank cell', () => {
        expect(decodeCdu({...CDU, rows: ['A\n\0B']}).rows).toEqual(['A  B']);
    });

    test('absent INS knobs and rows are null', () => {
        expect(decodeInsMessage(parseMessage(INS).message)).toEqual({
            kind: 'ins',
            position: 'pilot',
            seq: 1,
            isSupported: true,
            left: 'N52300',
            right: 'W020456',
            wptDisplay: 23,
            lamps: {alert: true},
            selector: null,
            thumbwheel: null,
            rows: null,
        });
    });
});
