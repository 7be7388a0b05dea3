import {StyleSheet, View} from 'react-native';
import {applyOpacity, useTheme} from 'app/theme';
import {Legend, LegendIcon} from '../Legend';
import {unitStyles} from '../unitStyles';

const OUTLINE_OPACITY = 0.75;

/** A letter inside a square outline: a compass point. */
function OutlinedLegend({size, boxSize, style, children}) {
    const {unit} = useTheme();
    const outlineStyle = {width: boxSize, height: boxSize, borderRadius: 0.13 * boxSize, borderColor: applyOpacity(unit.legend, OUTLINE_OPACITY)};
    return (
        <View style={[unitStyles.centered, styles.outline, outlineStyle, style]}>
            <Legend size={size}>{children}</Legend>
        </View>
    );
}

function MainLegend({cell: {key, capRect, legendSize}, state, color, style}) {
    const {unit} = useTheme();
    if (key.shape === 'lineSelect') {
        return <View style={[{width: legendSize, height: 0.19 * legendSize, borderRadius: legendSize, backgroundColor: unit.legend}, style]} />;
    }
    if (key.isCompass && state !== 'locked') {
        const boxSize = Math.min(1.25 * legendSize, capRect.height - 6);
        return (
            <OutlinedLegend size={0.72 * boxSize} boxSize={boxSize} style={[styles.raised, style]}>
                {key.label}
            </OutlinedLegend>
        );
    }
    if (key.icon && key.label === '') {
        return <LegendIcon name={key.icon} size={1.15 * legendSize} style={style} />;
    }
    if (key.icon || key.suffix) {
        const isStacked = key.shape === 'square';
        return (
            <View style={[isStacked ? unitStyles.centered : unitStyles.row, {columnGap: 0.1 * legendSize}, style]}>
                <Legend size={isStacked ? 0.85 * legendSize : legendSize}>{key.label}</Legend>
                {key.icon ? <LegendIcon name={key.icon} size={(isStacked ? 1 : 1.15) * legendSize} /> : <Legend size={legendSize / 2}>{key.suffix}</Legend>}
            </View>
        );
    }
    return (
        <Legend size={legendSize} color={color} style={[styles.fullWidth, style]}>
            {key.label}
        </Legend>
    );
}

/** Everything printed on a keycap. `style` dims it. */
export function KeyLegend({cell, scale, state, color, style}) {
    const {unit} = useTheme();
    const {key, capRect, legendSize} = cell;
    if (key.shiftLabel !== undefined) {
        return (
            <View style={[unitStyles.fill, style]}>
                <View style={[unitStyles.centered, styles.upperHalf]}>
                    <Legend size={Math.min(0.31 * capRect.width, 0.3 * capRect.height)} color={unit.shiftLegend}>
                        {key.shiftLabel}
                    </Legend>
                </View>
                <View style={[unitStyles.centered, styles.lowerHalf]}>
                    <MainLegend cell={cell} state={state} />
                </View>
            </View>
        );
    }
    return (
        <>
            <MainLegend cell={cell} state={state} color={color} style={style} />
            {key.cornerLabel && (
                <OutlinedLegend size={0.42 * legendSize} boxSize={0.6 * legendSize} style={[unitStyles.absolute, {left: 6 * scale, top: 6 * scale}, style]}>
                    {key.cornerLabel}
                </OutlinedLegend>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    outline: {borderWidth: 1},
    raised: {marginBottom: 1},
    // A native text view clips its glow at its own edges.
    fullWidth: {alignSelf: 'stretch'},
    upperHalf: {height: '40%', marginTop: 3},
    lowerHalf: {height: '46%'},
});
