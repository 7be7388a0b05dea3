import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {applyOpacity, useTheme} from 'app/theme';
import {Legend} from './Legend';
import {unitStyles} from './unitStyles';
import {useLamp} from './useLamp';

/** An annunciator. Lit, it fills with its colour and its legend turns dark. */
export const Lamp = memo(function LampView({lamp, rect, scale}) {
    const {t} = useTranslation();
    const {unit} = useTheme();
    const {isLit, opacity} = useLamp(lamp.name);
    const color = unit.displayColors[lamp.color];
    const borderRadius = 0.2 * rect.height;
    const legendSize = 6 * scale + 0.24 * rect.height;
    const boxShadow = `0 0 ${7 * scale}px ${applyOpacity(color, 1.5 * unit.legendGlowOpacity)}`;
    return (
        <View
            accessible
            role="img"
            aria-label={t(isLit ? 'unit.lamp.on' : 'unit.lamp.off', {name: t(`unit.lampNames.${lamp.label}`)})}
            style={[unitStyles.absolute, unitStyles.centered, rect, {borderRadius, backgroundColor: unit.lampBackground, boxShadow: unit.lampShadow}]}>
            <Animated.View style={[unitStyles.fill, {borderRadius, backgroundColor: color, boxShadow, opacity}]} />
            <Legend size={legendSize} color={isLit ? unit.lampBackground : unit.lampLegend} hasGlow={false} style={{letterSpacing: 0.06 * legendSize}}>
                {lamp.label}
            </Legend>
        </View>
    );
});
