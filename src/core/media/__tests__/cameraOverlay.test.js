import {getLayout, LAYOUT_IDS} from 'core/layouts';
import {computeUnitGeometry} from 'core/layouts/unitGeometry';
import {getKeyFreeRect, movePlacement} from '../cameraOverlay';

const UNIT_SIZES = [
    [320, 470],
    [390, 675],
    [750, 325],
    [1180, 690],
];

function getOverlapArea(first, second) {
    const getOverlap = (start, size) => Math.max(Math.min(first[start] + first[size], second[start] + second[size]) - Math.max(first[start], second[start]), 0);
    return getOverlap('left', 'width') * getOverlap('top', 'height');
}

test.each(LAYOUT_IDS)('keeps the overlay area clear of every key of %s', (layoutId) => {
    for (const [width, height] of UNIT_SIZES) {
        const geometry = computeUnitGeometry({layout: getLayout(layoutId), width, height, arrangement: 'full', pixelRatio: 2});

        geometry.keyGroups.forEach(({rect}) => expect(getOverlapArea(getKeyFreeRect(geometry), rect)).toBeCloseTo(0));
    }
});

test('stops a drag at the edges of the area', () => {
    expect(movePlacement({x: 0.5, y: 0.5}, {changeX: 500, changeY: -500}, {travelX: 100, travelY: 100})).toEqual({x: 1, y: 0});
});
