import {decodeStyle} from 'core/protocol/cellEncoding';

/** Characters that the display font lacks and the renderer draws itself. */
const SHAPE_NAMES = new Map(Object.entries({'☐': 'box', '□': 'box', '⬡': 'hexagon'}));

/** Anything but the characters that the display font has at its fixed advance. A fallback font's glyph would shift the columns. */
const MISSING_GLYPH_PATTERN = /[^\x20-\x7E\xA1-\xAC\xAE-\xFF←↑→↓↔↕Δ◀▶◁▷▲▼△◇◊•−■█☐□⬡]/gu;
const INCREMENT_SIGN_PATTERN = /\u2206/g;

const UNDERLINED_EFFECTS = '13';
const FLASHING_EFFECT_PATTERN = /[23]/;
const INVERSE_STYLE_DIGITS = new Set([...'0123456789abcdefghijklmnopqrstuv'].filter((digit) => decodeStyle(digit).inverse));

/** Returns `row` clipped to `columnCount` cells of one UTF-16 unit each, with a space for each character that cannot be drawn. */
export function normalizeRow(row, columnCount) {
    return row.replace(INCREMENT_SIGN_PATTERN, 'Δ').replace(MISSING_GLYPH_PATTERN, ' ').slice(0, columnCount);
}

export function hasFlashingCells(effects) {
    return FLASHING_EFFECT_PATTERN.test(effects);
}

/** Extends the last of `bars` to `column` if it ends there and has this `styleDigit`; otherwise starts a new bar. */
function addBarCell(bars, column, styleDigit) {
    const bar = bars[bars.length - 1];
    if (bar?.styleDigit === styleDigit && bar.column + bar.cellCount === column) {
        bar.cellCount++;
    } else {
        bars.push({column, cellCount: 1, styleDigit});
    }
}

/**
 * Splits a normalized row into what is drawn:
 * - `runs: [{text, styleDigit}]`, which together spell the row from column 0. A cell without a glyph joins a neighbour whatever its style.
 * - `inverseBars` and `underlines`, each `[{column, cellCount, styleDigit}]`.
 * - `shapes: [{column, name, styleDigit}]`, the characters that the font lacks. In `runs` they are spaces.
 *
 * With `hidesFlashingCells`, flashing cells are blank.
 */
export function splitIntoRuns({row, styles, effects, hidesFlashingCells = false}) {
    const parts = {runs: [], inverseBars: [], underlines: [], shapes: []};
    let run = null;
    let blankText = '';
    for (let column = 0; column < row.length; column++) {
        const effect = effects[column] ?? '0';
        if (hidesFlashingCells && hasFlashingCells(effect)) {
            blankText += ' ';
            continue;
        }
        const character = row[column];
        const styleDigit = styles[column] ?? '0';
        const shapeName = SHAPE_NAMES.get(character);
        if (INVERSE_STYLE_DIGITS.has(styleDigit)) {
            addBarCell(parts.inverseBars, column, styleDigit);
        }
        if (UNDERLINED_EFFECTS.includes(effect)) {
            addBarCell(parts.underlines, column, styleDigit);
        }
        if (shapeName) {
            parts.shapes.push({column, name: shapeName, styleDigit});
        }
        if (shapeName || character === ' ') {
            blankText += ' ';
            continue;
        }
        if (run?.styleDigit !== styleDigit) {
            run = {text: '', styleDigit};
            parts.runs.push(run);
        }
        run.text += blankText + character;
        blankText = '';
    }
    return parts;
}
