import {Pressable, StyleSheet} from 'react-native';
import {opacities} from 'app/theme';

/** A `Pressable` that fades while pressed, and further while `isDisabled`. Its role is `button` unless given. */
export function Touchable({isDisabled = false, style, ...pressableProps}) {
    return (
        <Pressable
            role="button"
            disabled={isDisabled}
            style={({pressed}) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: {opacity: opacities.pressed},
    disabled: {opacity: opacities.disabled},
});
