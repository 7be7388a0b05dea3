import {StyleSheet, View} from 'react-native';
import {spacing} from 'app/theme';
import {Text} from './Text';

/** A heading above its content. `accessory` is an element at the end of the heading line. */
export function Section({title, accessory, children}) {
    return (
        <View style={styles.section}>
            <View style={styles.headingLine}>
                <Text role="heading" variant="sectionHeading" color="textSecondary" style={styles.heading}>
                    {title}
                </Text>
                <View style={styles.accessory}>{accessory}</View>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {gap: spacing.sm},
    headingLine: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
    heading: {flex: 1},
    // A button's touch target overlaps the surrounding gaps instead of making the heading line taller.
    accessory: {marginVertical: -14},
});
