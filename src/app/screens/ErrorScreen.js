import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, Icon, Screen, Text} from 'app/components';
import {sizes, spacing} from 'app/theme';

/** Explains a `startup` or `render` failure and offers a retry. */
export function ErrorScreen({kind, error, onRetry}) {
    const {t} = useTranslation();

    return (
        <Screen>
            <ScrollView contentContainerStyle={styles.content}>
                <Icon name="airplane-alert" size={56} color="warning" />
                <Text role="heading" variant="title" style={styles.text}>
                    {t(`common.errors.${kind}.title`)}
                </Text>
                <Text variant="secondary" color="textSecondary" style={styles.text}>
                    {t(`common.errors.${kind}.message`)}
                </Text>
                <Text variant="caption" color="textSecondary" selectable style={styles.text}>
                    {error.message}
                </Text>
                <Button label={t('common.tryAgain')} onPress={onRetry} style={styles.button} />
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        width: '100%',
        maxWidth: sizes.sheetWidth,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        padding: spacing.xl,
    },
    text: {textAlign: 'center'},
    button: {alignSelf: 'stretch', marginTop: spacing.md},
});
