import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {spacing} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';

const ICON_BY_TONE = {danger: 'alert-circle-outline', warning: 'alert-outline', success: 'check-circle-outline', textSecondary: 'information-outline'};

/** An inline result or error, which screen readers announce. `tone` is `danger`, `warning`, `success` or `textSecondary`. */
export function StatusMessage({text, tone = 'danger', style}) {
    useAnnouncement(text);

    return (
        <View style={[styles.message, style]}>
            <Icon name={ICON_BY_TONE[tone]} size={17} color={tone} />
            <Text variant="note" color={tone} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    message: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs + 2},
    text: {flexShrink: 1},
});
