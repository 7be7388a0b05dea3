import fc from 'fast-check';
import {normalizeRow, splitIntoRuns} from '../displayRuns';

function getRuns(row, styles = '', effects = '') {
    return splitIntoRuns(row, styles, effects).map(({column, text}) => [column, text]);
}

describe('normalizeRow', () => {
    test('keeps the special glyphs', () => {
        expect(normalizeRow('☐°←→↑↓Δ⬡◀▶', 24)).toBe('☐°←→↑↓Δ⬡◀▶');
    });

    test('replaces each missing glyph with one space', () => {
        expect(normalizeRow('A漢B😀C\u00ADD', 24)).toBe('A B C D');
    });

    test('draws the increment sign as a delta', () => {
        expect(normalizeRow('\u2206', 24)).toBe('Δ');
    });

    test('clips by cells, not by UTF-16 units', () => {
        expect(normalizeRow('😀ABC', 3)).toBe(' AB');
    });
});

describe('splitIntoRuns', () => {
    test('joins equally styled words across spaces of another style', () => {
        expect(getRuns(' TO   FUEL ', '08800088880')).toEqual([[0, ' TO   FUEL']]);
    });

    test('starts a run where the style changes', () => {
        expect(getRuns('250/10000B', '8880000000')).toEqual([
            [0, '250'],
            [3, '/10000B'],
        ]);
    });

    test('keeps inverse spaces in the run, and breaks it at a plain space', () => {
        expect(getRuns(' A  B', 'ggg0g')).toEqual([
            [0, ' A '],
            [4, 'B'],
        ]);
    });

    test('has no run for a blank row', () => {
        expect(getRuns('    ', '3333')).toEqual([]);
    });

    test('keeps every visible cell in its column, with its style and effect', () => {
        const cell = fc.tuple(fc.constantFrom(...' AB☐⬡'), fc.constantFrom(...'038gj'), fc.constantFrom(...'00123'));
        fc.assert(
            fc.property(fc.array(cell, {maxLength: 24}), (cells) => {
                const [row, styles, effects] = [0, 1, 2].map((index) => cells.map((fields) => fields[index]).join(''));
                const isVisible = ([character, styleDigit, effect]) => character !== ' ' || styleDigit >= 'g' || '13'.includes(effect);
                const drawnCells = splitIntoRuns(row, styles, effects).flatMap(({column, text, styleDigit, isUnderlined, isFlashing}) =>
                    Array.from(text, (character, index) => [character, styleDigit, String(isUnderlined + 2 * isFlashing), column + index]),
                );
                expect(drawnCells.filter(isVisible)).toEqual(cells.map((fields, column) => [...fields, column]).filter(isVisible));
            }),
            {seed: 1, numRuns: 500},
        );
    });
});
