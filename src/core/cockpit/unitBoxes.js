const UNIT_GAP = 5;
const MIN_SIDE_BY_SIDE_WIDTH = 300;
const MAX_SIDE_BY_SIDE_ASPECT = 0.85;
const MAX_TABLET_PORTRAIT_ASPECT = 0.72;
// Height divided by width. A taller unit would only add empty panel, since its width limits the size of the characters.
const MAX_HEIGHT_RATIO_BY_ARRANGEMENT = {full: Infinity, lineSelect: 1.16, display: 1.42};

function getColumns({width, height, unitCount, isTablet, isLandscape, arrangement}) {
    const sharedWidth = (width - UNIT_GAP * (unitCount - 1)) / unitCount;
    const limitWidth = (availableWidth, maxAspect) => Math.floor(arrangement === 'full' ? Math.min(availableWidth, maxAspect * height) : availableWidth);

    if (isTablet && isLandscape && unitCount > 1 && sharedWidth >= MIN_SIDE_BY_SIDE_WIDTH) {
        const unitWidth = limitWidth(sharedWidth, MAX_SIDE_BY_SIDE_ASPECT);
        const stride = unitWidth + UNIT_GAP;
        return {isSideBySide: true, unitWidth, stride, left: Math.floor((width - stride * unitCount + UNIT_GAP) / 2)};
    }
    const unitWidth = isTablet && !isLandscape ? limitWidth(width, MAX_TABLET_PORTRAIT_ASPECT) : Math.floor(width);
    return {isSideBySide: false, unitWidth, stride: Math.ceil(width) + UNIT_GAP, left: Math.floor((width - unitWidth) / 2)};
}

/**
 * Sizes `unitCount` units in a `width` × `height` area. They stand side by side on a tablet in landscape, and are
 * otherwise pages, one area wide. `stride` is the distance between two units, and `left` and `top` place the first.
 */
export function getUnitBoxes(options) {
    const columns = getColumns(options);
    const unitHeight = Math.floor(Math.min(options.height, MAX_HEIGHT_RATIO_BY_ARRANGEMENT[options.arrangement] * columns.unitWidth));
    return {...columns, unitHeight, top: Math.floor((options.height - unitHeight) / 2)};
}
