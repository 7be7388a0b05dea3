import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {clamp, insetRect, toLocalRect} from 'core/layouts/rect';
import {fonts, radii, useTheme} from 'app/theme';
import {unitStyles} from '../unitStyles';
import {getGlassRadius} from './Glass';

const DANGER_STATES = ['lost', 'noNetwork', 'permissionDenied'];
const OUTLINE_WIDTH = 2;
/** The mean advance of the band's text, from which it takes a size that fits. */
const ADVANCE_EM = 0.53;

function getStatus(linkState, hasInputFailure) {
    if (DANGER_STATES.includes(linkState)) {
        return linkState;
    }
    if (hasInputFailure) {
        return 'inputFailure';
    }
    return linkState === 'stale' ? linkState : null;
}

/** A border thick enough to fill the glass's lower corners, clipped to the outline's shape, so that it joins the band without a gap. */
function Outline({rect, radius, color}) {
    const outerRect = insetRect(rect, -OUTLINE_WIDTH);
    const outerRadius = radius + OUTLINE_WIDTH;
    const borderRect = toLocalRect(insetRect(rect, -outerRadius), outerRect);
    return (
        <View style={[styles.clip, outerRect, {borderTopLeftRadius: outerRadius, borderTopRightRadius: outerRadius}]}>
            <View style={[unitStyles.overlay, borderRect, {borderColor: color, borderWidth: outerRadius, borderRadius: radius + outerRadius}]} />
        </View>
    );
}

/** Outlines the glass and covers the lamps with a message while the link is down or input was lost. */
export function StatusBand({geometry, isGreen, linkState, hostName, hasInputFailure}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const status = getStatus(linkState, hasInputFailure);
    if (!status) {
        return null;
    }

    const {glass, scale} = geometry;
    const color = DANGER_STATES.includes(status) ? colors.danger : colors.warning;
    const title = t(`unit.status.${status}.title`);
    const detail = t(`unit.status.${status}.detail`, {name: hostName});
    const band = insetRect(geometry.band, -OUTLINE_WIDTH, 0);
    const fontSize = clamp((band.width - 16 * scale) / ((title.length + detail.length + 1) * ADVANCE_EM), 10 * scale, 12.5 * scale);
    const bottomRadius = radii.glass * scale;
    const textStyle = {fontSize, color: colors.background};
    return (
        <>
            <Outline rect={glass} radius={getGlassRadius(geometry, isGreen)} color={color} />
            <View
                accessible
                role="alert"
                style={[
                    unitStyles.overlay,
                    unitStyles.row,
                    band,
                    {gap: 6 * scale, paddingHorizontal: 4 * scale, backgroundColor: color},
                    {borderBottomLeftRadius: bottomRadius, borderBottomRightRadius: bottomRadius},
                ]}>
                <Text allowFontScaling={false} style={[styles.title, textStyle]}>
                    {title}
                </Text>
                <Text allowFontScaling={false} numberOfLines={1} style={[styles.detail, textStyle]}>
                    {detail}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    clip: {position: 'absolute', pointerEvents: 'none', overflow: 'hidden'},
    title: {fontFamily: fonts.semiBold, includeFontPadding: false},
    detail: {fontFamily: fonts.medium, includeFontPadding: false, flexShrink: 1},
});
