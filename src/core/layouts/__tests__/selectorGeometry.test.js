import {createSelectorDrag, getDetentAngle} from '../selectorGeometry';
import {getPolarPoint} from 'core/layouts/rect';

const CENTER = {x: 0, y: 0};

function getRimOffset(degrees) {
    return getPolarPoint(CENTER, 50, degrees);
}

function getDraggedIndexes(startOffset, offsets) {
    return offsets.map(createSelectorDrag({startIndex: 3, startOffset, deadRadius: 15}));
}

test('turns by the angle that the finger sweeps, wherever it holds the knob', () => {
    expect(getDraggedIndexes(getRimOffset(160), [170, 197, 234].map(getRimOffset))).toEqual([3, 4, 5]);
});

test('rests while the finger wavers between two detents', () => {
    expect(getDraggedIndexes(getRimOffset(0), [17, 20, 17, 20].map(getRimOffset))).toEqual([3, 3, 3, 3]);
});

test('stops at the last detent and leaves it as soon as the finger turns back', () => {
    expect(getDraggedIndexes(getRimOffset(0), [120, 240, 203].map(getRimOffset))).toEqual([6, 7, 6]);
});

test('does not jump when the finger crosses the centre', () => {
    expect(getDraggedIndexes(getRimOffset(-90), [CENTER, getRimOffset(90)])).toEqual([3, 3]);
});

test('points where a finger that starts on the centre goes', () => {
    expect(getDraggedIndexes(CENTER, [getRimOffset(getDetentAngle(6))])).toEqual([6]);
});
