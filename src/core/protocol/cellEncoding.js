/** Cell colors, in the order of their index in a style digit. */
export const COLORS = ['white', 'green', 'cyan', 'magenta', 'amber', 'red', 'yellow'];

const SMALL_BIT = 8;
const INVERSE_BIT = 16;
const STYLE_RADIX = 32;

/** Returns the version 2 style digit of a version 1 cell. */
export function encodeStyle({color, size, inverse}) {
    return (COLORS.indexOf(color) + (size === 'S' ? SMALL_BIT : 0) + (inverse ? INVERSE_BIT : 0)).toString(STYLE_RADIX);
}

/** Inverse of `encodeStyle`. The unassigned color index 7 decodes as white. */
export function decodeStyle(digit) {
    const value = parseInt(digit, STYLE_RADIX);
    return {size: value % INVERSE_BIT >= SMALL_BIT ? 'S' : 'L', color: COLORS[value % SMALL_BIT] ?? 'white', inverse: value >= INVERSE_BIT};
}

function isBlankCell(cell) {
    return cell.ch === ' ' && !cell.inverse;
}

/** Converts version 1 `lines` to version 2 `rows` and `styles`, without trailing blank cells. */
export function encodeLines(lines) {
    const trimmedLines = lines.map((cells) => cells.slice(0, cells.map(isBlankCell).lastIndexOf(false) + 1));
    return {
        rows: trimmedLines.map((cells) => cells.map((cell) => cell.ch).join('')),
        styles: trimmedLines.map((cells) => cells.map(encodeStyle).join('')),
    };
}
