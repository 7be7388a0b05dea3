import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {spacing} from 'app/theme';
import {Button} from './Button';
import {Card} from './Card';
import {Text} from './Text';

/** Asks before a destructive action, inside the sheet that offers it. */
export function Confirmation({question, confirmLabel, cancelLabel, onConfirm, onCancel}) {
    useAnnouncement(question);

    return (
        <Card>
            <Text>{question}</Text>
            <View style={styles.buttons}>
                <Button variant="secondary" label={cancelLabel} onPress={onCancel} style={styles.button} />
                <Button variant="danger" label={confirmLabel} onPress={onConfirm} style={styles.button} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: spacing.md},
    button: {flex: 1},
});
