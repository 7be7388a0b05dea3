import {Pressable, StyleSheet} from 'react-native';
import {opacities, sizes} from 'app/theme';
import {Text} from './Text';

/** A button drawn as coloured text, with a full-size touch target. */
export function TextButton({label, spokenLabel, onPress, variant = 'strong', color = 'accent', isDisabled = false, style, testID}) {
    return (
        <Pressable
            testID={testID}
            role="button"
            aria-label={spokenLabel}
            disabled={isDisabled}
            onPress={onPress}
            style={({pressed}) => [styles.button, pressed && styles.pressed, isDisabled && styles.disabled, style]}>
            <Text variant={variant} color={color} style={styles.label}>
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center'},
    label: {textAlign: 'center'},
    pressed: {opacity: opacities.pressed},
    disabled: {opacity: opacities.disabled},
});
