import {clamp, createRect} from './rect';

const LANDSCAPE_ASPECT = 1.25;
const REFERENCE_WIDTH = 390;
const MIN_SCALE = 0.75;
const MAX_SCALE = 1.8;

/** Returns the factor for fixed sizes in `rect`. They are given for a rectangle 390 wide and `referenceHeight` high. */
export function computeScale(rect, referenceHeight, maxScale = MAX_SCALE) {
    return clamp(Math.min(rect.width / REFERENCE_WIDTH, rect.height / referenceHeight), MIN_SCALE, maxScale);
}

/**
 * Divides the unit into the display block, which starts at the origin, and the keypad, which only the `full` arrangement has.
 * The block takes `heightShare` of a portrait unit. In a landscape unit it is about square, within `widthShareRange` of the width.
 */
export function splitUnit({width, height, arrangement}, {heightShare, widthShareRange = [0.49, 0.56]}) {
    if (arrangement !== 'full') {
        return {block: createRect(0, 0, width, height), keypadRect: null};
    }
    if (width > LANDSCAPE_ASPECT * height) {
        const blockWidth = clamp(height, widthShareRange[0] * width, widthShareRange[1] * width);
        return {block: createRect(0, 0, blockWidth, height), keypadRect: createRect(blockWidth, 0, width - blockWidth, height)};
    }
    const blockHeight = heightShare * height;
    return {block: createRect(0, 0, width, blockHeight), keypadRect: createRect(0, blockHeight, width, height - blockHeight)};
}

/** Returns the centres of the two screws, `inset` from the sides of `rect` and `y` from the top of the unit. */
export function computeScrews(rect, inset, y) {
    return [
        {x: rect.left + inset, y},
        {x: rect.left + rect.width - inset, y},
    ];
}
