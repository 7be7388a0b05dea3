import {ActivityIndicator, StyleSheet} from 'react-native';
import {applyOpacity, opacities, radii, sizes, spacing, useTheme} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

function getVariantColors(variant, colors) {
    return {
        primary: {backgroundColor: colors.accent, labelColor: 'onAccent'},
        secondary: {backgroundColor: colors.surfaceElevated, labelColor: 'text'},
        danger: {backgroundColor: applyOpacity(colors.danger, opacities.tint), labelColor: 'danger'},
    }[variant];
}

/** A filled button. `variant` is `primary`, `secondary` or `danger`. While `isBusy`, it shows a spinner and ignores presses. */
export function Button({label, icon, onPress, variant = 'primary', isDisabled = false, isBusy = false, style, testID}) {
    const {colors} = useTheme();
    const {backgroundColor, labelColor} = getVariantColors(variant, colors);

    return (
        <Touchable
            testID={testID}
            aria-label={label}
            aria-busy={isBusy}
            isDisabled={isDisabled}
            disabled={isDisabled || isBusy}
            onPress={onPress}
            style={[styles.button, {backgroundColor}, style]}>
            {isBusy && <ActivityIndicator color={colors[labelColor]} />}
            {icon && !isBusy && <Icon name={icon} size={18} color={labelColor} />}
            <Text variant="button" color={labelColor} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
    },
    label: {flexShrink: 1, textAlign: 'center'},
});
