import {StyleSheet, View} from 'react-native';
import {applyOpacity, opacities, radii, spacing, useTheme} from 'app/theme';
import {Text} from './Text';

/** A short label in the theme colour `color`, on a tint of it. */
export function Badge({label, color = 'accent'}) {
    const {colors} = useTheme();
    return (
        <View style={[styles.badge, {backgroundColor: applyOpacity(colors[color], opacities.tint)}]}>
            <Text variant="badge" color={color}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill},
});
