import {getLayout, LAYOUT_IDS} from 'core/layouts';
import {findKeyAtPoint} from '../keypadGeometry';
import {getCenter} from '../rect';
import {computeUnitGeometry} from '../unitGeometry';

const TOLERANCE = 0.01;
const FULL_SIZES = [
    [320, 426],
    [320, 470],
    [568, 250],
    [390, 675],
    [750, 325],
    [390, 690],
    [700, 560],
    [756, 1050],
    [1180, 690],
    [1366, 900],
];
const SHORT_SIZES = [
    [320, 180],
    [750, 130],
];
const BOXES = [
    ...FULL_SIZES.map((size) => [...size, 'full']),
    ...[...FULL_SIZES, ...SHORT_SIZES].flatMap((size) => ['lineSelect', 'display'].map((arrangement) => [...size, arrangement])),
];

function computeGeometry(layoutId, width, height, arrangement = 'full', pixelRatio = 2) {
    return computeUnitGeometry({layout: getLayout(layoutId), width, height, arrangement, pixelRatio});
}

function moveRect(rect, ...parents) {
    return parents.reduce((moved, parent) => ({...moved, left: moved.left + parent.left, top: moved.top + parent.top}), rect);
}

function getOverlapArea(first, second) {
    const width = Math.min(first.left + first.width, second.left + second.width) - Math.max(first.left, second.left);
    const height = Math.min(first.top + first.height, second.top + second.height) - Math.max(first.top, second.top);
    return Math.max(width, 0) * Math.max(height, 0);
}

function getArea({width, height}) {
    return width * height;
}

function findOverlappingPairs(rects) {
    return rects.flatMap((first, index) => rects.slice(index + 1).flatMap((second) => (getOverlapArea(first, second) > TOLERANCE ? [[first, second]] : [])));
}

function getVisibleRects({glass, lamps, nameplate, controls, keyGroups}) {
    const caps = keyGroups.flatMap((group) => group.cells.map((cell) => moveRect(cell.capRect, cell.hitRect, group.rect)));
    const panels = controls ? [controls.waypointPanel, controls.selectorPanel] : [];
    return [glass, nameplate, ...lamps.map((lamp) => lamp.rect), ...panels, ...caps];
}

describe.each(LAYOUT_IDS)('%s', (layoutId) => {
    test('fits every part into the unit without overlap, at every size and in every arrangement', () => {
        for (const box of BOXES) {
            const unitRect = {left: 0, top: 0, width: box[0], height: box[1]};
            const rects = getVisibleRects(computeGeometry(layoutId, ...box));
            const outsideRects = rects.filter((rect) => !(rect.width > 0 && getOverlapArea(rect, unitRect) > getArea(rect) - TOLERANCE));
            expect({box, outsideRects, overlaps: findOverlappingPairs(rects)}).toEqual({box, outsideRects: [], overlaps: []});
        }
    });

    test('tiles each key group with hit areas', () => {
        for (const {rect, cells} of FULL_SIZES.flatMap((size) => computeGeometry(layoutId, ...size).keyGroups)) {
            const hitRects = cells.map((cell) => cell.hitRect);
            expect(findOverlappingPairs(hitRects)).toEqual([]);
            expect(hitRects.reduce((sum, hitRect) => sum + getArea(hitRect), 0)).toBeCloseTo(getArea(rect));
        }
    });
});

test.each(['modern', 'businessJet'])('centres each line-select key of %s on its data row', (layoutId) => {
    for (const box of BOXES.filter(([, , arrangement]) => arrangement !== 'display')) {
        const {grid, keyGroups} = computeGeometry(layoutId, ...box);
        for (const group of keyGroups.slice(0, 2)) {
            const centerRows = group.cells.map((cell) => (getCenter(moveRect(cell.capRect, cell.hitRect, group.rect)).y - grid.top) / grid.rowHeight);
            expect(centerRows).toEqual([2.5, 4.5, 6.5, 8.5, 10.5, 12.5].map((row) => expect.closeTo(row)));
        }
    }
});

test('has the reference sizes at 390 × 675', () => {
    const {grid, glass} = computeGeometry('modern', 390, 675);
    expect(grid).toMatchObject({cellWidth: 12.5, rowHeight: 20.5, largeFontSize: 19, smallFontSize: 14.5});
    expect(glass).toMatchObject({width: 308, height: 295});
});

test.each([1, 2, 2.625, 3])('makes cells and fonts whole pixels at pixel ratio %d', (pixelRatio) => {
    const {cellWidth, rowHeight, largeFontSize, smallFontSize} = computeGeometry('modern', 411, 700, 'full', pixelRatio).grid;
    const pixelSizes = [cellWidth, rowHeight, largeFontSize, smallFontSize].map((size) => size * pixelRatio);
    expect(pixelSizes).toEqual(pixelSizes.map((size) => expect.closeTo(Math.round(size))));
});

test.each([
    [500, 400, 'below'],
    [501, 400, 'beside'],
])('puts the keypad of a %i × %i unit %s the display', (width, height, expectedSide) => {
    const {rect} = computeGeometry('modern', width, height).keyGroups[2];
    expect(rect.left > 0 ? 'beside' : 'below').toBe(expectedSide);
});

test('finds the outermost key at the corner of the unit, and none beyond it', () => {
    const keypad = computeGeometry('modern', 390, 675).keyGroups[2];
    expect(findKeyAtPoint(keypad, {x: 389.9, y: keypad.rect.height - 0.1}).key.id).toBe('CLR');
    expect(findKeyAtPoint(keypad, {x: 391, y: 10})).toBeNull();
});
