import {decodeStyle} from 'core/protocol/cellEncoding';

/** Characters that the display font lacks and the renderer draws itself. */
const SHAPES = {'☐': 'box', '□': 'box', '⬡': 'hexagon'};

/** Anything but the characters that the display font has at its fixed advance. A fallback font's glyph would shift the columns. */
const MISSING_GLYPH_PATTERN = /[^\x20-\x7E\xA1-\xAC\xAE-\xFF←↑→↓↔↕Δ◀▶◁▷▲▼△◇◊•−■█☐□⬡]/gu;
const INCREMENT_SIGN_PATTERN = /\u2206/g;

const UNDERLINED_EFFECTS = '13';
const FLASHING_EFFECTS = '23';
const INVERSE_STYLE_DIGITS = new Set([...'0123456789abcdefghijklmnopqrstuv'].filter((digit) => decodeStyle(digit).inverse));

/** Returns `row` clipped to `columnCount` cells of one UTF-16 unit each, with a space for each character that cannot be drawn. */
export function normalizeRow(row, columnCount) {
    return row.replace(INCREMENT_SIGN_PATTERN, 'Δ').replace(MISSING_GLYPH_PATTERN, ' ').slice(0, columnCount);
}

/**
 * Splits a normalized row into as few runs as possible: `{column, text, styleDigit, shape, isUnderlined, isFlashing}`.
 * A plain space shows nothing, so it joins its neighbour whatever its style. Each shape is a run of its own.
 */
export function splitIntoRuns(row, styles, effects) {
    const runs = [];
    let run = null;
    let blankCount = 0;
    for (let column = 0; column < row.length; column++) {
        const character = row[column];
        const styleDigit = styles[column] ?? '0';
        const effect = effects[column] ?? '0';
        const isUnderlined = UNDERLINED_EFFECTS.includes(effect);
        const isFlashing = FLASHING_EFFECTS.includes(effect);
        const fillsSpaces = isUnderlined || INVERSE_STYLE_DIGITS.has(styleDigit);
        if (character === ' ' && !fillsSpaces) {
            blankCount++;
            continue;
        }
        const shape = SHAPES[character];
        const isSameStyle = run?.styleDigit === styleDigit && run.isUnderlined === isUnderlined && run.isFlashing === isFlashing;
        const canAbsorbBlanks = !shape && !fillsSpaces;
        if (isSameStyle && !shape && !run.shape && (canAbsorbBlanks || blankCount === 0)) {
            run.text += ' '.repeat(blankCount) + character;
        } else {
            const leadingCount = canAbsorbBlanks ? blankCount : 0;
            run = {column: column - leadingCount, text: ' '.repeat(leadingCount) + character, styleDigit, shape, isUnderlined, isFlashing};
            runs.push(run);
        }
        blankCount = 0;
    }
    return runs;
}
