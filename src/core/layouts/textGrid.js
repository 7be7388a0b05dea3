/** Bounds of row height divided by cell width. */
const MIN_CELL_ASPECT = 1.25;
const MAX_CELL_ASPECT = 2.3;

const FONT_SIZE_PER_CELL_WIDTH = 1.55;
const FONT_SIZE_PER_ROW_HEIGHT = 0.95;
const SMALL_FONT_RATIO = 0.78;
const HALF_CAP_HEIGHT_EM = 0.365;

/**
 * Returns the largest character grid of `layout` that fits `maxWidth` × `maxHeight`. Cells and font sizes are whole device pixels,
 * because Android rounds font sizes and glyph advances to pixels and the columns would otherwise drift. `baseline` is relative to a row.
 */
export function computeTextGrid({layout, maxWidth, maxHeight, pixelRatio}) {
    const floorToPixel = (length) => Math.max(Math.floor(length * pixelRatio), 1) / pixelRatio;
    const maxCellWidth = maxWidth / layout.screenCols;
    const maxRowHeight = maxHeight / layout.screenRows;
    const cellWidth = floorToPixel(Math.min(maxCellWidth, maxRowHeight / MIN_CELL_ASPECT));
    const rowHeight = floorToPixel(Math.min(maxRowHeight, maxCellWidth * MAX_CELL_ASPECT));
    const largeFontSize = floorToPixel(Math.min(FONT_SIZE_PER_CELL_WIDTH * cellWidth, FONT_SIZE_PER_ROW_HEIGHT * rowHeight));
    return {
        columnCount: layout.screenCols,
        rowCount: layout.screenRows,
        width: cellWidth * layout.screenCols,
        height: rowHeight * layout.screenRows,
        cellWidth,
        rowHeight,
        largeFontSize,
        smallFontSize: floorToPixel(SMALL_FONT_RATIO * largeFontSize),
        baseline: floorToPixel(rowHeight / 2 + HALF_CAP_HEIGHT_EM * largeFontSize),
    };
}
