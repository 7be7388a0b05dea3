import {Platform, StyleSheet} from 'react-native';
import {getStrokeWidth} from 'core/layouts/shapePaths';
import {decodeStyle} from 'core/protocol/cellEncoding';
import {fonts} from 'app/theme';
import {createGlowStyle} from '../unitStyles';

/** Metrics of the display font. */
const ADVANCE_EM = 0.6;
const ASCENT_EM = 1.02;
const LINE_HEIGHT_EM = 1.32;

const MAX_INVERSE_BAR_HEIGHT_EM = 1.1;

/** Android rounds a font size up to whole pixels, so a size that is already whole must not exceed it through a rounding error. */
const FONT_SIZE_EPSILON = 0.001;

/** Android before version 15 puts half of the letter spacing in front of a line's first glyph. Everywhere else a line starts with the glyph. */
const INDENTS_FIRST_GLYPH = Platform.OS === 'android' && Platform.Version < 35;

function createStylesForDigit(styleDigit, {grid, unit, isGreen, glassColor}) {
    const {size, color: colorName, inverse} = decodeStyle(styleDigit);
    const {cellWidth, rowHeight, baseline} = grid;
    const color = unit.displayColors[isGreen ? 'green' : colorName];
    const glyphColor = inverse ? glassColor : color;
    const isLarge = size === 'L';
    const fontSize = isLarge ? grid.largeFontSize : grid.smallFontSize;
    const letterSpacing = cellWidth - ADVANCE_EM * fontSize;
    const strokeWidth = getStrokeWidth(fontSize);
    const barHeight = Math.min(rowHeight, MAX_INVERSE_BAR_HEIGHT_EM * grid.largeFontSize);

    const styles = StyleSheet.create({
        glyphs: {
            fontFamily: inverse ? fonts.displayBold : unit.displayFont,
            fontSize: fontSize - FONT_SIZE_EPSILON,
            letterSpacing,
            ...createGlowStyle(color, isGreen ? unit.displayGlowOpacity : 0),
            color: glyphColor,
        },
        // The line has the font's own height, because the platforms place the baseline differently in a shorter one.
        // With a fixed width and height, a change of text needs no measuring and cannot wrap.
        line: {
            position: 'absolute',
            left: INDENTS_FIRST_GLYPH ? 0 : letterSpacing / 2,
            top: baseline - ASCENT_EM * fontSize,
            width: grid.width + 2 * cellWidth,
            height: Math.ceil(LINE_HEIGHT_EM * fontSize) + 1,
            includeFontPadding: false,
        },
        inverseBar: {position: 'absolute', top: (rowHeight - barHeight) / 2, height: barHeight, backgroundColor: color},
        underline: {position: 'absolute', top: Math.min(baseline + strokeWidth, rowHeight - strokeWidth), height: strokeWidth, backgroundColor: glyphColor},
    });
    return {...styles, glyphColor, fontSize, isLarge};
}

/**
 * Returns the styles of one character grid. `getCellStyles(styleDigit)` builds each style once, and `rows[index]` moves a view down to
 * its row, so drawing text creates no style objects.
 */
export function createGridStyles(options) {
    const {grid} = options;
    const stylesByDigit = new Map();
    return {
        grid,
        rows: StyleSheet.create({...Array.from({length: grid.rowCount}, (_, index) => ({marginTop: index * grid.rowHeight}))}),
        getCellStyles(styleDigit) {
            if (!stylesByDigit.has(styleDigit)) {
                stylesByDigit.set(styleDigit, createStylesForDigit(styleDigit, options));
            }
            return stylesByDigit.get(styleDigit);
        },
    };
}
