import {SELECTOR_POSITIONS} from 'core/protocol/constants';
import {clamp, createRect, getPolarPoint} from './rect';

const DETENT_DEGREES = 37;
const MIDDLE_INDEX = (SELECTOR_POSITIONS.length - 1) / 2;
/** The finger passes the midpoint between two detents by this share of a detent before the knob moves, so a resting finger sends nothing. */
const HYSTERESIS = 0.1;
const LABEL_RADIUS = 78;
const LABEL_HEIGHT = 44;

/** Returns the angle of the detent at `index`, in degrees clockwise from straight up. */
export function getDetentAngle(index) {
    return (index - MIDDLE_INDEX) * DETENT_DEGREES;
}

/** Lays out the data selector in a panel of `width` × `height`: `{scale, center, radius, labelRects}`. A label's hit area reaches outwards. */
export function computeSelectorGeometry({width, height}) {
    const scale = Math.min(width / 262, height / 190);
    const center = {x: width / 2 - 3 * scale, y: height / 2 + 4 * scale};
    const labelRects = SELECTOR_POSITIONS.map((_, index) => {
        const angle = getDetentAngle(index);
        const isOnTop = Math.abs(angle) < DETENT_DEGREES;
        const anchor = getPolarPoint(center, (isOnTop ? LABEL_RADIUS + 4 : LABEL_RADIUS - 6) * scale, angle);
        const innerX = isOnTop ? center.x + Math.sign(angle) * 12 * scale : anchor.x;
        const outerX = angle < 0 ? 0 : width;
        const labelHeight = (isOnTop ? 0.8 : 0.95) * LABEL_HEIGHT * scale;
        return createRect(Math.min(innerX, outerX), anchor.y - labelHeight / 2 - (isOnTop ? 2 * scale : 0), Math.abs(outerX - innerX), labelHeight);
    });
    return {scale, center, radius: 51 * scale, labelRects};
}

/** Returns the detent for a finger at the fractional `fingerIndex`, when the knob rests at `currentIndex`. */
export function snapToDetent(fingerIndex, currentIndex) {
    return Math.abs(fingerIndex - currentIndex) > 0.5 + HYSTERESIS ? Math.round(fingerIndex) : currentIndex;
}

/**
 * Starts a drag of the selector at `startIndex`. Returns a function from the finger's offset from the knob's centre to the detent.
 * A finger on the rim turns the knob by the angle that it sweeps. Within `deadRadius` the angle means nothing; a finger that starts there
 * points the knob in the direction in which it leaves.
 */
export function createSelectorDrag({startIndex, startOffset, deadRadius}) {
    const getAngle = ({x, y}) => (Math.hypot(x, y) < deadRadius ? null : (Math.atan2(x, -y) * 180) / Math.PI);
    let previousAngle = getAngle(startOffset);
    let fingerIndex = previousAngle === null ? null : startIndex;
    let index = startIndex;
    return (offset) => {
        const angle = getAngle(offset);
        if (angle !== null) {
            const sweptAngle = previousAngle === null ? 0 : ((angle - previousAngle + 540) % 360) - 180;
            const unboundedIndex = fingerIndex === null ? MIDDLE_INDEX + angle / DETENT_DEGREES : fingerIndex + sweptAngle / DETENT_DEGREES;
            fingerIndex = clamp(unboundedIndex, 0, SELECTOR_POSITIONS.length - 1);
            index = snapToDetent(fingerIndex, index);
        }
        previousAngle = angle;
        return index;
    };
}
