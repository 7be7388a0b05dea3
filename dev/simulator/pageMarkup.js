import {COLORS, encodeLines} from 'core/protocol/cellEncoding';

export const COLUMN_COUNT = 24;

const SPAN_PATTERN = /\{(\w+):([^}]*)\}|([^{]+)/g;
const BLANK_CELL = {ch: ' ', color: 'white', size: 'L', inverse: false, effect: 0};

function parseCells(markup, defaultSize) {
    return Array.from(markup.matchAll(SPAN_PATTERN)).flatMap(([, flags = '', styledText, plainText]) => {
        const style = {
            color: COLORS.find((color) => flags.includes(color[0])) ?? 'white',
            size: flags.includes('s') || (defaultSize === 'S' && !flags.includes('l')) ? 'S' : 'L',
            inverse: flags.includes('i'),
            effect: (flags.includes('u') ? 1 : 0) + (flags.includes('f') ? 2 : 0),
        };
        return Array.from(styledText ?? plainText, (ch) => ({ch, ...style}));
    });
}

function layOutRow(markup, defaultSize) {
    const segments = markup.split('|').map((segment) => parseCells(segment, defaultSize));
    const [left, center, right] = segments.length === 3 ? segments : [segments[0], [], segments[1] ?? []];
    const cells = new Array(COLUMN_COUNT).fill(BLANK_CELL);
    cells.splice(Math.floor((COLUMN_COUNT - center.length) / 2), center.length, ...center);
    cells.splice(COLUMN_COUNT - right.length, right.length, ...right);
    cells.splice(0, left.length, ...left);
    return cells.slice(0, COLUMN_COUNT);
}

/** Returns the text of `markup` without its style spans. */
export function stripMarkup(markup) {
    return markup.replace(SPAN_PATTERN, '$2$3');
}

/** Splits a template literal that holds one row a line. */
export function splitRows(text) {
    return text.split('\n').slice(1);
}

/**
 * Renders rows of markup as `{rows, styles, effects}`.
 *
 * A row is `left`, `left|right` or `left|center|right`. `{flags:text}` styles a span: a color's initial, `s` small,
 * `l` large, `i` inverse, `u` underlined, `f` flashing. The label rows above the line-select keys are small by default.
 * `color` replaces every color, as on a monochrome display.
 */
export function renderPage(markupRows, {color} = {}) {
    const lines = markupRows
        .map((markup, rowIndex) => layOutRow(markup, rowIndex % 2 === 1 && rowIndex < 12 ? 'S' : 'L'))
        .map((cells) => (color ? cells.map((cell) => ({...cell, color})) : cells));
    const effects = lines.map((cells) => cells.map((cell) => cell.effect).join('')).map((digits) => digits.replace(/0+$/, ''));
    return {...encodeLines(lines), effects};
}
