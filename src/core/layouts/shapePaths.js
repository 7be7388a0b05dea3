const HEIGHT_EM = 0.75;
const BOX_WIDTH_PER_CELL = 0.76;
const STROKE_WIDTH_EM = 0.078;

/** Returns the width of underlines and of the outline of shapes. */
export function getStrokeWidth(fontSize) {
    return Math.max(STROKE_WIDTH_EM * fontSize, 1);
}

/**
 * Returns the outline of the `box` or `hexagon` in `column` as an SVG path in the coordinates of its row.
 * It stands on the baseline and is as high as a capital of `fontSize`, stroke included.
 */
export function createShapePath({name, column}, grid, fontSize) {
    const strokeWidth = getStrokeWidth(fontSize);
    const centerX = (column + 0.5) * grid.cellWidth;
    const bottom = grid.baseline - strokeWidth / 2;
    const height = HEIGHT_EM * fontSize - strokeWidth;
    const width = (BOX_WIDTH_PER_CELL * grid.cellWidth * fontSize) / grid.largeFontSize - strokeWidth;
    if (name === 'box') {
        return `M${centerX - width / 2} ${bottom}h${width}v${-height}h${-width}z`;
    }
    const halfWidth = Math.min(0.43 * height, (grid.cellWidth - strokeWidth) / 2);
    const slope = height / 4;
    return `M${centerX} ${bottom}l${halfWidth} ${-slope}v${-2 * slope}l${-halfWidth} ${-slope}l${-halfWidth} ${slope}v${2 * slope}z`;
}
