import {StyleSheet} from 'react-native';
import {sizes} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A button drawn as coloured text, with a full-size touch target. */
export function TextButton({label, spokenLabel, onPress, variant = 'strong', color = 'accent', isDisabled = false, style, testID}) {
    return (
        <Touchable testID={testID} aria-label={spokenLabel} isDisabled={isDisabled} onPress={onPress} style={[styles.button, style]}>
            <Text variant={variant} color={color} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center'},
    label: {textAlign: 'center'},
});
