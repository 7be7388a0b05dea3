import {Pressable, StyleSheet} from 'react-native';
import {Icon, Text} from 'app/components';
import {applyOpacity, BAR_MAX_FONT_SCALE, fonts, opacities, radii, sizes, spacing, useTheme} from 'app/theme';

/** A compact button of the entry panel. With `color`, a theme colour, it is tinted; `note` is shown after the label. */
export function Chip({label, note, icon, color, spokenLabel, isDisabled = false, onPress, style, labelStyle, testID}) {
    const {colors} = useTheme();
    const backgroundColor = color ? applyOpacity(colors[color], opacities.tint) : colors.surfaceElevated;

    return (
        <Pressable
            testID={testID}
            role="button"
            aria-label={spokenLabel}
            disabled={isDisabled}
            onPress={onPress}
            style={({pressed}) => [styles.chip, {backgroundColor}, pressed && styles.pressed, isDisabled && styles.disabled, style]}>
            {icon && <Icon name={icon} size={14} color={color ?? 'textSecondary'} />}
            <Text color={color ?? 'text'} numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={[styles.label, labelStyle]}>
                {label}
            </Text>
            {note && (
                <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                    {note}
                </Text>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    chip: {
        height: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
    },
    label: {flexShrink: 1, fontFamily: fonts.display},
    pressed: {opacity: opacities.pressed},
    disabled: {opacity: opacities.disabled},
});
