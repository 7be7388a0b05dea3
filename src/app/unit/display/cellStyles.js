import {PixelRatio, Platform, StyleSheet} from 'react-native';
import {decodeStyle} from 'core/protocol/cellEncoding';
import {fonts} from 'app/theme';
import {createGlowStyle} from '../unitStyles';

/** Metrics of the display font. */
const ADVANCE_EM = 0.6;
const ASCENT_EM = 1.02;
const LINE_HEIGHT_EM = 1.32;

const BOX_WIDTH_PER_CELL = 0.76;
const BOX_HEIGHT_EM = 0.75;
const STROKE_WIDTH_EM = 0.078;

/** Android rounds a font size up to whole pixels, so a size that is already whole must not exceed it through a rounding error. */
const FONT_SIZE_EPSILON = 0.001;

/** Android before version 15 puts half of the letter spacing in front of a line's first glyph. Everywhere else a line starts with the glyph. */
const INDENTS_FIRST_GLYPH = Platform.OS === 'android' && Platform.Version < 35;

function createStylesForDigit(styleDigit, {grid, unit, isGreen, glassColor}) {
    const {size, color: colorName, inverse} = decodeStyle(styleDigit);
    const {cellWidth, rowHeight, baseline, largeFontSize} = grid;
    const color = unit.displayColors[isGreen ? 'green' : colorName];
    const glyphColor = inverse ? glassColor : color;
    const fontSize = size === 'S' ? grid.smallFontSize : largeFontSize;
    const letterSpacing = cellWidth - ADVANCE_EM * fontSize;
    const strokeWidth = Math.max(PixelRatio.roundToNearestPixel(STROKE_WIDTH_EM * fontSize), 1);
    const shapeWidth = (BOX_WIDTH_PER_CELL * cellWidth * fontSize) / largeFontSize;
    const shapeHeight = BOX_HEIGHT_EM * fontSize;
    const shape = {position: 'absolute', top: baseline - shapeHeight, width: shapeWidth, height: shapeHeight, marginLeft: (cellWidth - shapeWidth) / 2};
    const barHeight = Math.min(rowHeight, 1.1 * largeFontSize);

    const styles = StyleSheet.create({
        // The line box has the font's own height, because the platforms place the baseline differently in a shorter one.
        // With a fixed width and height, a change of text needs no measuring and cannot wrap.
        text: {
            position: 'absolute',
            top: baseline - ASCENT_EM * fontSize,
            width: grid.width + 2 * cellWidth,
            height: Math.ceil(LINE_HEIGHT_EM * fontSize) + 1,
            marginLeft: INDENTS_FIRST_GLYPH ? 0 : letterSpacing / 2,
            fontFamily: inverse ? fonts.displayBold : unit.displayFont,
            fontSize: fontSize - FONT_SIZE_EPSILON,
            letterSpacing,
            includeFontPadding: false,
            ...createGlowStyle(glyphColor, isGreen && !inverse ? unit.displayGlowOpacity : 0),
        },
        box: {...shape, borderWidth: strokeWidth, borderColor: glyphColor},
        hexagon: {...shape, width: cellWidth, marginLeft: 0},
        inverseBar: {position: 'absolute', top: (rowHeight - barHeight) / 2, height: barHeight, backgroundColor: color},
        underline: {position: 'absolute', top: Math.min(baseline + strokeWidth, rowHeight - strokeWidth), height: strokeWidth, backgroundColor: glyphColor},
    });
    return {...styles, glyphColor, isInverse: inverse};
}

/**
 * Returns the styles of one character grid. `getCellStyles(styleDigit)` builds each style once, and `columns[index]` moves a run to
 * its column, so drawing a page creates no style objects for plain text.
 */
export function createGridStyles(options) {
    const {cellWidth, columnCount} = options.grid;
    const stylesByDigit = new Map();
    return {
        cellWidth,
        columnCount,
        row: StyleSheet.create({row: {height: options.grid.rowHeight}}).row,
        columns: StyleSheet.create({...Array.from({length: columnCount}, (_, index) => ({left: index * cellWidth}))}),
        getCellStyles(styleDigit) {
            if (!stylesByDigit.has(styleDigit)) {
                stylesByDigit.set(styleDigit, createStylesForDigit(styleDigit, options));
            }
            return stylesByDigit.get(styleDigit);
        },
    };
}
