import {computeScale} from './blockGeometry';
import {ROCKER_ID} from './keyDefinitions';
import {containsPoint, createCenteredRect, createRect, getCenter, insetRect, toLocalRect} from './rect';

const REFERENCE_HEIGHT = 300;
const PADDING = 4;
const CAP_INSET = 3.5;
const FUNCTION_CAP_SIDE_INSET = 4.5;
/** Bounds of a letter cap's width divided by its height. */
const MIN_SQUARE_ASPECT = 0.54;
const MAX_SQUARE_ASPECT = 1.12;
/** Legends grow with the keypad's area beyond this one, so the tall keys of a tablet do not look empty. */
const LEGEND_REFERENCE_AREA = 390 * 400;
/** The mean advance of the legend font's widest words. */
const LEGEND_ADVANCE_EM = 0.58;
const ICON_CHARACTER_COUNT = 2;

function computeCapRect(cell, cellRect, scale) {
    if (cell.shape === 'function') {
        const sideInset = cellRect.width > cellRect.height ? FUNCTION_CAP_SIDE_INSET : CAP_INSET;
        return insetRect(cellRect, sideInset * scale, CAP_INSET * scale);
    }
    // Tall cells are narrow, so their caps give up less width.
    const sideInset = cellRect.width < cellRect.height ? 0.7 * CAP_INSET : CAP_INSET;
    const {width, height} = insetRect(cellRect, sideInset * scale, CAP_INSET * scale);
    const diameter = Math.min(width, height + 2 * scale);
    return cell.shape === 'round'
        ? createCenteredRect(getCenter(cellRect), diameter, diameter)
        : createCenteredRect(getCenter(cellRect), Math.min(width, MAX_SQUARE_ASPECT * height), Math.min(height, width / MIN_SQUARE_ASPECT));
}

function computeLegendSize(cell, capRect, keypad, scale) {
    const lines = cell.label.split('\n');
    const characterCount = Math.max(...lines.map((line) => line.length), 1) + (cell.icon && cell.shape === 'function' ? ICON_CHARACTER_COUNT : 0);
    const preferredSize = (cell.label.length > 1 ? keypad.wordSize : keypad.characterSize) * scale;
    const maxSizeByWidth = (capRect.width - 4 * scale) / (characterCount * LEGEND_ADVANCE_EM);
    const maxSizeByHeight = capRect.height * (lines.length > 1 || cell.lamp || cell.shiftLabel !== undefined ? 0.42 : 0.62);
    return Math.min(preferredSize, maxSizeByWidth, maxSizeByHeight);
}

/**
 * Lays out the keypad of `layout` in `rect`. Returns a key group: `{rect, scale, recess, cells: [{key, hitRect, capRect, legendSize}]}`.
 * Hit areas are relative to `rect` and tile it without gaps; a cap is relative to its hit area.
 */
export function computeKeypadGroup(layout, rect) {
    const {keypad} = layout;
    const scale = computeScale(rect, REFERENCE_HEIGHT);
    const legendScale = Math.max(scale, Math.sqrt((rect.width * rect.height) / LEGEND_REFERENCE_AREA));
    const padding = PADDING * scale;
    const topPadding = rect.top === 0 ? padding : 0;
    const getX = (col) => padding + (col * (rect.width - 2 * padding)) / keypad.columnCount;
    const getY = (row) => topPadding + (row * (rect.height - topPadding - padding)) / keypad.rowCount;

    function computeCell(key) {
        const cellRect = createRect(getX(key.col), getY(key.row), getX(key.col + (key.capW ?? key.w)) - getX(key.col), getY(key.row + key.h) - getY(key.row));
        const capRect = computeCapRect(key, cellRect, scale);
        const left = key.col === 0 ? 0 : cellRect.left;
        const top = key.row === 0 ? 0 : cellRect.top;
        const right = key.col + key.w === keypad.columnCount ? rect.width : getX(key.col + key.w);
        const bottom = key.row + key.h === keypad.rowCount ? rect.height : getY(key.row + key.h);
        const hitRect = createRect(left, top, right - left, bottom - top);
        return {key, hitRect, capRect: toLocalRect(capRect, hitRect), legendSize: computeLegendSize(key, capRect, keypad, legendScale)};
    }

    const keys = [...layout.keys.filter((key) => key.shape !== 'lineSelect'), ...keypad.localCells];
    // Screen readers follow the order of the views, so the cells are in reading order.
    keys.sort((first, second) => first.row - second.row || first.col - second.col);
    return {name: 'keypad', rect, scale, recess: keypad.recess?.map(([col, row]) => ({x: getX(col), y: getY(row)})), cells: keys.map(computeCell)};
}

/** Returns `{key, brightnessStep}` for the cell of `group` at `point`, or null. `brightnessStep` is -1 or +1 on the rocker's halves, else 0. */
export function findKeyAtPoint(group, point) {
    const cell = group.cells.find(({hitRect}) => containsPoint(hitRect, point));
    if (!cell) {
        return null;
    }
    const isRightHalf = point.x >= cell.hitRect.left + getCenter(cell.capRect).x;
    const rockerStep = isRightHalf ? 1 : -1;
    return {key: cell.key, brightnessStep: cell.key.id === ROCKER_ID ? rockerStep : 0};
}
