import {Animated, StyleSheet, View} from 'react-native';
import {Icon, Text, TextButton, Touchable} from 'app/components';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {useFadeIn} from 'app/hooks/animatedValues';
import {applyOpacity, opacities, radii, sizes, spacing, useTheme} from 'app/theme';

/** Draws a result of `useBanner`. Its text leads to `details` where the banner has them, and otherwise to its action. */
export function Banner({banner: {title, message, icon, color, action, details}}) {
    const {colors} = useTheme();
    const opacity = useFadeIn(200);
    useAnnouncement(title);

    return (
        <Animated.View testID="banner" style={[styles.banner, {opacity}]}>
            <View style={[styles.background, {backgroundColor: applyOpacity(colors[color], opacities.tint), borderColor: applyOpacity(colors[color], 0.3)}]} />
            <Touchable accessibilityHint={(details ?? action).label} onPress={(details ?? action).onPress} style={styles.summary}>
                <Icon name={icon} size={20} color={color} />
                <View style={styles.texts}>
                    <View style={styles.titleLine}>
                        <Text variant="label" numberOfLines={1} allowFontScaling={false}>
                            {title}
                        </Text>
                        {details && <Icon name="chevron-right" size={16} />}
                    </View>
                    <Text variant="caption" color="textSecondary" numberOfLines={1} allowFontScaling={false}>
                        {message}
                    </Text>
                </View>
            </Touchable>
            <TextButton variant="label" color={color} label={action.label} onPress={action.onPress} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: sizes.touchTarget,
        marginHorizontal: spacing.sm,
        paddingHorizontal: spacing.md,
        flexDirection: 'row',
        gap: spacing.sm,
        paddingBottom: spacing.xs,
    },
    background: {position: 'absolute', top: 0, right: 0, bottom: spacing.xs, left: 0, borderRadius: radii.control, borderWidth: 1},
    summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    texts: {flex: 1},
    titleLine: {flexDirection: 'row', alignItems: 'center'},
});
