const UNIT_GAP = 5;
const MIN_SIDE_BY_SIDE_WIDTH = 300;
const MAX_SIDE_BY_SIDE_ASPECT = 0.85;
const MAX_TABLET_PORTRAIT_ASPECT = 0.72;

/**
 * Sizes `unitCount` units in a `width` × `height` area. They stand side by side on a tablet in landscape, and are
 * otherwise pages, one area wide. `stride` is the distance between two units and `left` the offset of the first.
 * The aspect limits apply to units with a keypad only.
 */
export function getUnitBoxes({width, height, unitCount, isTablet, isLandscape, hasKeypad}) {
    const sharedWidth = (width - UNIT_GAP * (unitCount - 1)) / unitCount;
    const limitWidth = (availableWidth, maxAspect) => Math.floor(hasKeypad ? Math.min(availableWidth, maxAspect * height) : availableWidth);

    if (isTablet && isLandscape && unitCount > 1 && sharedWidth >= MIN_SIDE_BY_SIDE_WIDTH) {
        const unitWidth = limitWidth(sharedWidth, MAX_SIDE_BY_SIDE_ASPECT);
        const stride = unitWidth + UNIT_GAP;
        return {isSideBySide: true, unitWidth, stride, left: Math.floor((width - stride * unitCount + UNIT_GAP) / 2)};
    }
    const unitWidth = isTablet && !isLandscape ? limitWidth(width, MAX_TABLET_PORTRAIT_ASPECT) : Math.floor(width);
    return {isSideBySide: false, unitWidth, stride: Math.ceil(width) + UNIT_GAP, left: Math.floor((width - unitWidth) / 2)};
}
