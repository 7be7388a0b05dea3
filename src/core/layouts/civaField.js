export const DIGIT_COUNTS = {left: 5, right: 6};

/** The two hemisphere lamps of each field, upper one first. */
export const HEMISPHERES = {left: ['N', 'S'], right: ['E', 'W']};

/** Each format gives the number of digits that follow the field's decimal point and degree sign. */
const COORDINATE_MARKS = {pointOffset: 1, degreeOffset: 3};
const TENTHS_OF_DEGREE_MARKS = {pointOffset: 1, degreeOffset: 0};
const DEGREE_MARKS = {degreeOffset: 0};
const TENTHS_MARKS = {pointOffset: 1};

const COORDINATE_FORMATS = {left: {quantity: 'latitude', ...COORDINATE_MARKS}, right: {quantity: 'longitude', ...COORDINATE_MARKS}};
const FORMATS_BY_SELECTOR = {
    'TK/GS': {left: {quantity: 'track', ...TENTHS_OF_DEGREE_MARKS}, right: {quantity: 'groundSpeed'}},
    'HDG/DA': {left: {quantity: 'heading', ...TENTHS_OF_DEGREE_MARKS}, right: {quantity: 'driftAngle', ...DEGREE_MARKS}},
    'XTK/TKE': {left: {quantity: 'crossTrack', ...TENTHS_MARKS}, right: {quantity: 'trackError', ...DEGREE_MARKS}},
    POS: COORDINATE_FORMATS,
    WPT: COORDINATE_FORMATS,
    'DIS/TIME': {left: {quantity: 'distance'}, right: {quantity: 'time', ...TENTHS_MARKS}},
    WIND: {left: {quantity: 'windDirection', ...DEGREE_MARKS}, right: {quantity: 'windSpeed'}},
    'DSRTK/STS': {left: {quantity: 'desiredTrack', ...DEGREE_MARKS}, right: {quantity: 'status'}},
};

const BLANK_CELL = {character: ' ', hasPoint: false, hasDegree: false};

/** A mark belongs to the character before it. */
function parseCells(text) {
    return Array.from(text.matchAll(/([^.°])(°?)(\.?)/g), ([, character, degree, point]) => ({character, hasPoint: point !== '', hasDegree: degree !== ''}));
}

/** Aligns `cells` to the right of `digitCount` cells. Only blank cells at either end are dropped, so a longer value widens the field. */
function fitCells(cells, digitCount) {
    const isBlank = (cell) => cell.character === ' ' && !cell.hasPoint && !cell.hasDegree;
    const fittedCells = [...cells];
    while (fittedCells.length > digitCount && isBlank(fittedCells[0])) {
        fittedCells.shift();
    }
    while (fittedCells.length > digitCount && isBlank(fittedCells[fittedCells.length - 1])) {
        fittedCells.pop();
    }
    return [...Array(Math.max(digitCount - fittedCells.length, 0)).fill(BLANK_CELL), ...fittedCells];
}

function addMarks(cells, {pointOffset, degreeOffset}) {
    return cells.map((cell, index) => {
        const offset = cells.length - 1 - index;
        return /\d/.test(cell.character) ? {...cell, hasPoint: offset === pointOffset, hasDegree: offset === degreeOffset} : cell;
    });
}

/**
 * Converts the `text` of the `side` field to `{cells: [{character, hasPoint, hasDegree}], hemisphere, quantity}`.
 * Marks in `text` are kept as they are. Unpunctuated text gets marks only when its meaning is certain: from `selector`, the position that
 * the simulator reports, or from a hemisphere letter on a complete coordinate. Otherwise it gets none, and `quantity` is null.
 */
export function formatCivaField({text, side, selector}) {
    const hemisphere = HEMISPHERES[side].find((letter) => text.includes(letter)) ?? null;
    const value = hemisphere ? text.replace(hemisphere, '') : text;
    const cells = fitCells(parseCells(value), DIGIT_COUNTS[side]);
    const isCoordinate = hemisphere !== null && cells.every((cell) => /\d/.test(cell.character));
    const format = (isCoordinate ? COORDINATE_FORMATS : FORMATS_BY_SELECTOR[selector])?.[side];
    const needsMarks = format && !/[.°]/.test(value) && cells.length === DIGIT_COUNTS[side];
    return {cells: needsMarks ? addMarks(cells, format) : cells, hemisphere, quantity: format?.quantity ?? null};
}

/** Returns a formatted field as text, such as `52°30.0 N`. */
export function stringifyCivaField({cells, hemisphere}) {
    const value = cells.map((cell) => cell.character + (cell.hasDegree ? '°' : '') + (cell.hasPoint ? '.' : '')).join('');
    return `${value} ${hemisphere ?? ''}`.trim();
}

/** Returns the cells of the FROM-TO display for `wptDisplay`, which is FROM × 10 + TO. */
export function formatFromTo(wptDisplay) {
    return parseCells(Number.isInteger(wptDisplay) ? `${Math.floor(wptDisplay / 10) % 10}-${wptDisplay % 10}` : '   ');
}
