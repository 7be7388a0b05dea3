import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from 'app/components';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {COLOR_BY_LINK_STATE} from 'app/screens/linkStateColors';
import {selectLinkState} from 'app/stores/connectionStore';
import {useCockpit, useConnection, useCurrentHost} from 'app/stores/hooks';
import {getAircraftName} from 'app/strings/aircraftName';
import {joinDetails} from 'app/strings/joinDetails';
import {applyOpacity, BAR_MAX_FONT_SCALE, radii, spacing, useTheme} from 'app/theme';

// Mean widths of a character, from which the strip decides what to leave out rather than cut a word.
const NAME_CHARACTER_WIDTH = 7.8;
const STATUS_CHARACTER_WIDTH = 5.7;

function useLinkDetail(linkState, host) {
    const {t} = useTranslation();
    const {isLarge} = useWindowClass();
    const latencyMs = useConnection(({statistics}) => statistics.latencyMs);
    const silenceS = useConnection(({statistics}) => (linkState === 'stale' ? statistics.silenceS : 0));

    if (linkState === 'connected') {
        const hostDetails = isLarge ? [host?.name, host?.simVersion && t('common.simVersion', {version: host.simVersion})] : [];
        return joinDetails(...hostDetails, latencyMs !== null && t('cdu.latency', {milliseconds: latencyMs}));
    }
    return t(`cdu.linkDetails.${linkState}`, {name: host?.name, seconds: silenceS});
}

/** The aircraft and the link state. A `banner` that has no room of its own replaces the second line, unless that would hide a link problem. */
export function StripStatus({banner}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const host = useCurrentHost();
    const [textWidth, setTextWidth] = useState(Infinity);
    const aircraftName = useCockpit(({aircraft}) => getAircraftName(aircraft, textWidth / NAME_CHARACTER_WIDTH));
    const linkState = useConnection(selectLinkState);
    const linkDetail = useLinkDetail(linkState, host);
    const stateColor = COLOR_BY_LINK_STATE[linkState];
    const stateLabel = t(`common.linkStates.${linkState}`);
    const shownBanner = linkState === 'connected' || banner?.isAboutLink ? banner : null;
    const [label, labelColor, detail] = shownBanner ? [shownBanner.title, shownBanner.color, shownBanner.action.label] : [stateLabel, stateColor, linkDetail];
    const hasRoomForDetail = detail !== '' && joinDetails(label, detail).length * STATUS_CHARACTER_WIDTH <= textWidth;

    const content = (
        <>
            <View style={[styles.dot, {backgroundColor: colors[stateColor], boxShadow: `0 0 6px ${applyOpacity(colors[stateColor], 0.6)}`}]} />
            <View style={styles.texts} onLayout={({nativeEvent}) => setTextWidth(nativeEvent.layout.width)}>
                <Text testID="strip-aircraft" variant="strong" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                    {aircraftName ?? host?.name}
                </Text>
                <Text testID="strip-status" variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                    <Text variant="caption" color={labelColor} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                        {label}
                    </Text>
                    {hasRoomForDetail ? ` · ${detail}` : shownBanner && ' ›'}
                </Text>
            </View>
        </>
    );

    return shownBanner ? (
        <Touchable testID="banner" accessibilityHint={shownBanner.action.label} onPress={shownBanner.action.onPress} style={styles.status}>
            {content}
        </Touchable>
    ) : (
        <View accessible style={styles.status}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    status: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    dot: {width: 8, height: 8, borderRadius: radii.pill},
    texts: {flex: 1, paddingRight: 2},
});
