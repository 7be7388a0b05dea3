import {StyleSheet, View} from 'react-native';
import {radii, sizes, useTheme} from 'app/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** An icon with a full-size touch target. `label` is what a screen reader says. */
export function IconButton({icon, label, onPress, color = 'textSecondary', isFilled = false, style, testID}) {
    const {colors} = useTheme();

    return (
        <Touchable testID={testID} aria-label={label} onPress={onPress} style={[styles.button, style]}>
            <View style={[styles.circle, isFilled && {backgroundColor: colors.surfaceElevated}]}>
                <Icon name={icon} size={isFilled ? 18 : 22} color={color} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
    circle: {width: 32, height: 32, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center'},
});
