import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme} from 'app/theme';

/** A padded surface for free-form content. */
export function Card({children, style, testID}) {
    const {colors} = useTheme();
    return (
        <View testID={testID} style={[styles.card, {backgroundColor: colors.surface, borderColor: colors.border}, style]}>
            {children}
        </View>
    );
}

/** A card of rows, with an inset divider between its children. */
export function ListCard({children, style}) {
    const {colors} = useTheme();
    return (
        <Card style={[styles.list, style]}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <View style={[styles.divider, {backgroundColor: colors.border}]} />}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {padding: spacing.lg, gap: spacing.md, borderRadius: radii.card, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden'},
    list: {padding: 0, gap: 0},
    divider: {height: StyleSheet.hairlineWidth, marginLeft: spacing.lg},
});
