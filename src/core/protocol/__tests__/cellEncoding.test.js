import fc from 'fast-check';
import {decodeRows} from '../../../../dev/simulator/frameEncoder';
import {COLORS, decodeStyle, encodeLines, encodeStyle} from '../cellEncoding';

const cellArbitrary = fc.record({
    ch: fc.constantFrom(...'AZ09 /.☐°←→↑↓Δ⬡◀▶😀'),
    size: fc.constantFrom('L', 'S'),
    color: fc.constantFrom(...COLORS),
    inverse: fc.boolean(),
});
const linesArbitrary = fc.array(fc.array(cellArbitrary, {minLength: 24, maxLength: 24}), {maxLength: 14});

const createCell = (ch, fields) => ({ch, size: 'L', color: 'white', inverse: false, ...fields});

test.each([
    ['0', {color: 'white', size: 'L', inverse: false}],
    ['3', {color: 'magenta', size: 'L', inverse: false}],
    ['9', {color: 'green', size: 'S', inverse: false}],
    ['g', {color: 'white', size: 'L', inverse: true}],
    ['u', {color: 'yellow', size: 'S', inverse: true}],
])('style digit %s means %j', (digit, style) => {
    expect(encodeStyle(style)).toBe(digit);
    expect(decodeStyle(digit)).toEqual(style);
});

test('decodes the unassigned color index as white', () => {
    expect(decodeStyle('7').color).toBe('white');
});

test('omits trailing blank cells but keeps an inverse space', () => {
    const lines = [[createCell('A'), createCell(' ', {inverse: true}), createCell(' ', {color: 'red'})]];
    expect(encodeLines(lines)).toEqual({rows: ['A '], styles: ['0g']});
});

test('every visible cell survives conversion to version 2 and back', () => {
    const normalizeBlanks = (lines) => lines.map((cells) => cells.map((cell) => (cell.ch === ' ' && !cell.inverse ? null : {...cell})));
    fc.assert(
        fc.property(linesArbitrary, (lines) => {
            expect(normalizeBlanks(decodeRows(encodeLines(lines), 24))).toEqual(normalizeBlanks(lines));
        }),
        {seed: 1},
    );
});
