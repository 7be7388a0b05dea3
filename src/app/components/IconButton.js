import {Pressable, StyleSheet, View} from 'react-native';
import {opacities, radii, sizes, useTheme} from 'app/theme';
import {Icon} from './Icon';

/** An icon with a full-size touch target. `label` is what a screen reader says. */
export function IconButton({icon, label, onPress, color = 'textSecondary', isFilled = false, style, testID}) {
    const {colors} = useTheme();

    return (
        <Pressable testID={testID} role="button" aria-label={label} onPress={onPress} style={({pressed}) => [styles.button, pressed && styles.pressed, style]}>
            <View style={[styles.circle, isFilled && {backgroundColor: colors.surfaceElevated}]}>
                <Icon name={icon} size={isFilled ? 18 : 22} color={color} />
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
    circle: {width: 32, height: 32, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center'},
    pressed: {opacity: opacities.pressed},
});
