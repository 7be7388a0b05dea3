import {Pressable, StyleSheet, View} from 'react-native';
import {applyOpacity, sizes, spacing, useTheme} from 'app/theme';
import {Text} from './Text';

const PRESSED_TINT_OPACITY = 0.07;

/**
 * A row of a `ListCard`. With `onPress` it is one button, and remaining props go to that button.
 * `leading`, `badges` and `trailing` are elements.
 */
export function ListRow({title, titleColor, subtitle, leading, badges, trailing, onPress, style, ...containerProps}) {
    const {colors} = useTheme();
    const rowStyle = [styles.row, Boolean(subtitle) && styles.rowWithSubtitle, style];
    const content = (
        <>
            {leading}
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text color={titleColor} style={styles.title}>
                        {title}
                    </Text>
                    {badges}
                </View>
                {Boolean(subtitle) && (
                    <Text variant="caption" color="textSecondary">
                        {subtitle}
                    </Text>
                )}
            </View>
            {trailing}
        </>
    );

    if (!onPress) {
        return (
            <View style={rowStyle} {...containerProps}>
                {content}
            </View>
        );
    }
    return (
        <Pressable
            role="button"
            onPress={onPress}
            style={({pressed}) => [rowStyle, pressed && {backgroundColor: applyOpacity(colors.text, PRESSED_TINT_OPACITY)}]}
            {...containerProps}>
            {content}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: {minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg},
    rowWithSubtitle: {minHeight: sizes.rowWithSubtitle},
    texts: {flex: 1, gap: 2, paddingVertical: spacing.sm},
    titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2},
    title: {flexShrink: 1},
});
