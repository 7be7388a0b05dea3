import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {applyOpacity, BAR_MAX_FONT_SCALE, fonts, opacities, radii, sizes, spacing, useTheme} from 'app/theme';

/** A compact button of the entry panel. With `color`, a theme colour, it is tinted; `note` is shown after the label. */
export function Chip({label, note, icon, color, spokenLabel, isDisabled = false, onPress, style, labelStyle, testID}) {
    const {colors} = useTheme();
    const backgroundColor = color ? applyOpacity(colors[color], opacities.tint) : colors.surfaceElevated;

    return (
        <Touchable testID={testID} aria-label={spokenLabel} isDisabled={isDisabled} onPress={onPress} style={[styles.chip, {backgroundColor}, style]}>
            {icon && <Icon name={icon} size={14} color={color ?? 'textSecondary'} />}
            <Text color={color ?? 'text'} numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={[styles.label, labelStyle]}>
                {label}
            </Text>
            {note && (
                <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                    {note}
                </Text>
            )}
        </Touchable>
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
});
