import {ScrollView, StyleSheet} from 'react-native';
import {sizes, spacing} from 'app/theme';
import {Text} from './Text';

/** A scrolling column, centred on wide screens. */
export function Page({title, children, ...scrollViewProps}) {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" indicatorStyle="white" contentContainerStyle={styles.column} {...scrollViewProps}>
            {title && (
                <Text role="heading" variant="pageTitle" style={styles.title}>
                    {title}
                </Text>
            )}
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    column: {width: '100%', maxWidth: sizes.pageWidth, alignSelf: 'center', padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md},
    title: {paddingHorizontal: spacing.xs},
});
