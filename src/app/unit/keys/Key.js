import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {applyOpacity, radii, useTheme} from 'app/theme';
import {ADJUST_ACTIONS, getAdjustStep} from '../adjustActions';
import {Legend, LegendIcon} from '../Legend';
import {stateStyles, unitStyles} from '../unitStyles';
import {useLamp} from '../useLamp';
import {Keycap} from './Keycap';
import {KeyLegend} from './KeyLegend';
import {getSpokenLabel} from './spokenLabel';

const LOCK_SIZE = 8.5;
const TICK_OPACITY = 0.8;

function LockBadge({cell: {key, capRect}, scale}) {
    const size = Math.min(LOCK_SIZE * scale, 0.24 * capRect.width);
    const inset = Math.min(3 * scale, 0.06 * capRect.width);
    // A round cap has no corner, so its badge sits lower, where the cap is wider.
    return <LegendIcon name="lock" size={size} style={[unitStyles.lock, {right: inset, top: key.shape === 'round' ? 0.24 * capRect.width : inset}]} />;
}

/** A key that sends a packet. The view is its hit area; its group handles the touches. `children` stand above the legend. */
export function Key({position, getKeyState, onTap, isLit = false, legendColor, children, ...capProps}) {
    const {t} = useTranslation();
    const {unit} = useTheme();
    const {cell, scale} = capProps;
    const {key} = cell;
    const state = getKeyState(key.id);
    return (
        <View
            accessible
            role="button"
            aria-label={getSpokenLabel(t, {key, state, isLit})}
            aria-disabled={state === 'disabled'}
            accessibilityActions={[{name: 'activate', label: t('unit.key.press')}]}
            onAccessibilityAction={() => onTap(key)}
            onAccessibilityTap={() => onTap(key)}
            testID={`key-${position}-${key.id}`}
            style={[unitStyles.absolute, cell.hitRect]}>
            {cell.tickRect && <View style={[unitStyles.absolute, cell.tickRect, {backgroundColor: applyOpacity(unit.legend, TICK_OPACITY)}]} />}
            <Keycap {...capProps}>
                {children}
                <KeyLegend cell={cell} scale={scale} state={state} color={legendColor} style={stateStyles[state]} />
                {state === 'locked' && <LockBadge cell={cell} scale={scale} />}
            </Keycap>
        </View>
    );
}

/** A key with a light bar: green on EXEC, amber on an INS key, whose cap also lights up. */
export function LitKey(keyProps) {
    const {unit} = useTheme();
    const {cell, scale} = keyProps;
    const {isLit, opacity} = useLamp(cell.key.lamp);
    const isExec = cell.key.lamp === 'exec';
    const lightStyle = {
        backgroundColor: isExec ? unit.execLight : unit.insLight,
        boxShadow: `0 0 ${7 * scale}px 1px ${applyOpacity(unit.displayColors[isExec ? 'green' : 'amber'], 0.75)}`,
    };
    const barStyle = {
        width: 0.54 * cell.capRect.width,
        height: 4.5 * scale,
        marginTop: 2 * scale,
        marginBottom: 0.2 * cell.legendSize,
        backgroundColor: unit.groove,
        boxShadow: unit.lampShadow,
    };
    const litCapProps = isLit && !isExec ? {gradient: unit.litKeycap, legendColor: unit.insLight} : null;
    return (
        <Key {...keyProps} {...litCapProps} isLit={isLit}>
            <View style={[styles.bar, barStyle]}>
                <Animated.View style={[unitStyles.fill, styles.bar, lightStyle, {opacity}]} />
            </View>
        </Key>
    );
}

/** The `− BRT +` rocker, which sets the app's brightness and is never locked. */
export function BrightnessRocker({position, onTap, ...capProps}) {
    const {t} = useTranslation();
    const {key, hitRect, legendSize} = capProps.cell;
    return (
        <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('unit.brightness.label')}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={(event) => onTap(key, getAdjustStep(event))}
            testID={`brightness-${position}`}
            style={[unitStyles.absolute, hitRect]}>
            <Keycap {...capProps}>
                <View style={[unitStyles.row, styles.rockerLegend]}>
                    <Legend size={1.25 * legendSize}>−</Legend>
                    <Legend size={0.85 * legendSize}>{t('unit.brightness.legend')}</Legend>
                    <Legend size={1.25 * legendSize}>+</Legend>
                </View>
            </Keycap>
        </View>
    );
}

export function BlankKey(capProps) {
    return (
        <View style={[unitStyles.absolute, capProps.cell.hitRect]}>
            <Keycap {...capProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {borderRadius: radii.pill},
    rockerLegend: {alignSelf: 'stretch', justifyContent: 'space-evenly'},
});
