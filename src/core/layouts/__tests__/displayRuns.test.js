import fc from 'fast-check';
import {normalizeRow, splitIntoRuns} from '../displayRuns';

function splitRow(row, styles = '', effects = '', hidesFlashingCells = false) {
    return splitIntoRuns({row, styles, effects, hidesFlashingCells});
}

function getTexts({runs}) {
    return runs.map((run) => run.text);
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
        expect(getTexts(splitRow(' TO   FUEL ', '08800088880'))).toEqual([' TO   FUEL']);
    });

    test('starts a run where the style changes', () => {
        expect(getTexts(splitRow('250/10000B', '8880000000'))).toEqual(['250', '/10000B']);
    });

    test('continues an inverse bar over inverse spaces, and ends it at a plain one', () => {
        expect(splitRow(' A  B', 'ggg0g').inverseBars).toEqual([
            {column: 0, cellCount: 3, styleDigit: 'g'},
            {column: 4, cellCount: 1, styleDigit: 'g'},
        ]);
    });

    test('underlines cells with effect 1 or 3', () => {
        expect(splitRow('ABCD', '', '0132').underlines).toEqual([{column: 1, cellCount: 2, styleDigit: '0'}]);
    });

    test('leaves a space in the text for each shape', () => {
        const parts = splitRow('☐/⬡A', '4420');
        expect(getTexts(parts)).toEqual([' /', ' A']);
        expect(parts.shapes).toEqual([
            {column: 0, name: 'box', styleDigit: '4'},
            {column: 2, name: 'hexagon', styleDigit: '2'},
        ]);
    });

    test('blanks flashing cells with hidesFlashingCells', () => {
        expect(splitRow('A☐CD', '0gg0', '0230', true)).toEqual({runs: [{text: 'A  D', styleDigit: '0'}], inverseBars: [], underlines: [], shapes: []});
    });

    test('keeps every glyph in its column and style', () => {
        const cell = fc.tuple(fc.constantFrom(...' AB☐'), fc.constantFrom(...'038gj'));
        const getGlyphs = (cells) => cells.map((fields, column) => [...fields, column]).filter(([character]) => 'AB'.includes(character));
        fc.assert(
            fc.property(fc.array(cell, {maxLength: 24}), (cells) => {
                const [row, styles] = [0, 1].map((index) => cells.map((fields) => fields[index]).join(''));
                const drawnCells = splitRow(row, styles).runs.flatMap(({text, styleDigit}) => Array.from(text, (character) => [character, styleDigit]));
                expect(getGlyphs(drawnCells)).toEqual(getGlyphs(cells));
            }),
            {seed: 1, numRuns: 500},
        );
    });
});
