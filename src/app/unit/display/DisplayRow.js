import {memo} from 'react';
import {Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {normalizeRow, splitIntoRuns} from 'core/layouts/displayRuns';
import {createShapePath, getStrokeWidth} from 'core/layouts/shapePaths';
import {unitStyles} from '../unitStyles';

const DEFAULT_STYLE_DIGIT = '0';

/** `styleName` is `inverseBar` or `underline`. */
function renderBars(bars, styleName, gridStyles, rowStyle) {
    const {cellWidth} = gridStyles.grid;
    return bars.map(({column, cellCount, styleDigit}, index) => (
        <View
            key={index}
            testID={styleName}
            style={[gridStyles.getCellStyles(styleDigit)[styleName], rowStyle, {left: column * cellWidth, width: cellCount * cellWidth}]}
        />
    ));
}

/** All shapes of a row are one drawing, with one path per style. */
function renderShapes(shapes, {grid, getCellStyles}, rowStyle) {
    const styleDigits = [...new Set(shapes.map((shape) => shape.styleDigit))];
    return (
        <View style={[unitStyles.overlay, rowStyle]}>
            <Svg width={grid.width} height={grid.rowHeight}>
                {styleDigits.map((styleDigit, index) => {
                    const {glyphColor, fontSize} = getCellStyles(styleDigit);
                    const paths = shapes.filter((shape) => shape.styleDigit === styleDigit).map((shape) => createShapePath(shape, grid, fontSize));
                    return <Path key={index} testID="shapes" d={paths.join('')} fill="none" stroke={glyphColor} strokeWidth={getStrokeWidth(fontSize)} />;
                })}
            </Svg>
        </View>
    );
}

/** A run in the line's own style needs no element. */
function renderRuns(runs, lineStyleDigit, {getCellStyles}) {
    return runs.map(({text, styleDigit}, index) =>
        styleDigit === lineStyleDigit ? (
            text
        ) : (
            <Text key={index} allowFontScaling={false} style={getCellStyles(styleDigit).glyphs}>
                {text}
            </Text>
        ),
    );
}

/**
 * One row of the grid, from the strings of a frame. Its text is a single native view, whatever its styles, which every page reuses.
 * A screen reader reads it as one element and skips it while it is blank.
 */
export const DisplayRow = memo(function DisplayRowView({index, row, styles, effects, hidesFlashingCells, gridStyles}) {
    const text = normalizeRow(row, gridStyles.grid.columnCount);
    const label = text.trim();
    const {runs, inverseBars, underlines, shapes} = splitIntoRuns({row: text, styles, effects, hidesFlashingCells});
    const rowStyle = gridStyles.rows[index];
    // The largest font in a line decides its baseline.
    const lineStyleDigit = (runs.find((run) => gridStyles.getCellStyles(run.styleDigit).isLarge) ?? runs[0])?.styleDigit ?? DEFAULT_STYLE_DIGIT;
    const lineStyles = gridStyles.getCellStyles(lineStyleDigit);
    return (
        <>
            {renderBars(inverseBars, 'inverseBar', gridStyles, rowStyle)}
            {renderBars(underlines, 'underline', gridStyles, rowStyle)}
            {shapes.length > 0 && renderShapes(shapes, gridStyles, rowStyle)}
            <Text accessible={label !== ''} aria-label={label} allowFontScaling={false} style={[lineStyles.line, lineStyles.glyphs, rowStyle]}>
                {renderRuns(runs, lineStyleDigit, gridStyles)}
            </Text>
        </>
    );
});
