import {Fragment, memo, useEffect, useState} from 'react';
import {Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {normalizeRow, splitIntoRuns} from 'core/layouts/displayRuns';

const FLASH_PHASE_MS = 500;
const HEXAGON_PATH = 'M6 1L10.8 3.9V10.1L6 13L1.2 10.1V3.9Z';

function getFlashPhase() {
    return Math.floor(Date.now() / FLASH_PHASE_MS);
}

/** Shows `children` in every other phase. The phase comes from the clock, so all cells flash together. */
function Flashing({children}) {
    const [phase, setPhase] = useState(getFlashPhase);
    useEffect(() => {
        const timer = setTimeout(() => setPhase(Math.max(getFlashPhase(), phase + 1)), FLASH_PHASE_MS - (Date.now() % FLASH_PHASE_MS));
        return () => clearTimeout(timer);
    }, [phase]);
    return phase % 2 === 0 ? children : null;
}

function renderGlyphs(run, key, cellStyles, columnStyle) {
    if (run.shape === 'box') {
        return <View key={key} testID="glyph-box" style={[cellStyles.box, columnStyle]} />;
    }
    if (run.shape === 'hexagon') {
        return (
            <View key={key} testID="glyph-hexagon" style={[cellStyles.hexagon, columnStyle]}>
                <Svg width="100%" height="100%" viewBox="0 0 12 14">
                    <Path d={HEXAGON_PATH} fill="none" stroke={cellStyles.glyphColor} strokeWidth={1.5} strokeLinejoin="round" />
                </Svg>
            </View>
        );
    }
    return (
        <Text key={key} allowFontScaling={false} style={[cellStyles.text, columnStyle]}>
            {run.text}
        </Text>
    );
}

/** Runs are keyed by their index, so a new page reuses the views of the previous one. */
function renderRun(run, index, gridStyles) {
    const cellStyles = gridStyles.getCellStyles(run.styleDigit);
    const columnStyle = gridStyles.columns[run.column];
    const glyphs = renderGlyphs(run, index, cellStyles, columnStyle);
    if (!cellStyles.isInverse && !run.isUnderlined && !run.isFlashing) {
        return glyphs;
    }

    const Wrapper = run.isFlashing ? Flashing : Fragment;
    const widthStyle = {width: run.text.length * gridStyles.cellWidth};
    return (
        <Wrapper key={index}>
            {cellStyles.isInverse && <View testID="inverse-bar" style={[cellStyles.inverseBar, columnStyle, widthStyle]} />}
            {run.isUnderlined && <View testID="underline" style={[cellStyles.underline, columnStyle, widthStyle]} />}
            {glyphs}
        </Wrapper>
    );
}

/** One row of the grid, from the strings of a frame. A screen reader reads it as one element and skips it while it is blank. */
export const DisplayRow = memo(function DisplayRowView({row, styles, effects, gridStyles}) {
    const text = normalizeRow(row, gridStyles.columnCount);
    const label = text.trim();
    return (
        <View accessible={label !== ''} aria-label={label} collapsable={false} style={gridStyles.row}>
            {splitIntoRuns(text, styles, effects).map((run, index) => renderRun(run, index, gridStyles))}
        </View>
    );
});
