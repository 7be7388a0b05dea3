import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDiscardGuard} from 'app/hooks/useDiscardGuard';
import {spacing} from 'app/theme';
import {Button} from './Button';
import {Confirmation} from './Confirmation';
import {Sheet} from './Sheet';
import {StatusMessage} from './StatusMessage';
import {TextField} from './TextField';

/**
 * A sheet that edits one text value. It closes after `onSave`, and asks before discarding an edit (`isEdited`).
 * `error` is shown under the field and disables saving. `fieldProps` go to the `TextField`.
 */
export function EditSheet({title, subtitle, fieldProps, error, isEdited, saveLabel, onSave, children}) {
    const {t} = useTranslation();
    const {isConfirming, cancelClose, closeRoute} = useDiscardGuard(isEdited);

    function saveValue() {
        if (!error) {
            onSave();
            closeRoute();
        }
    }

    const footer = (
        <View style={styles.footer}>
            {error && <StatusMessage text={error} />}
            {isConfirming ? (
                <Confirmation
                    question={t('common.discardEdit')}
                    cancelLabel={t('common.keepEditing')}
                    confirmLabel={t('common.discard')}
                    onCancel={cancelClose}
                    onConfirm={closeRoute}
                />
            ) : (
                <Button label={saveLabel ?? t('common.save')} isDisabled={Boolean(error)} onPress={saveValue} />
            )}
        </View>
    );

    return (
        <Sheet title={title} subtitle={subtitle} footer={footer}>
            <TextField autoFocus isInvalid={Boolean(error)} onSubmitEditing={saveValue} {...fieldProps} />
            {children}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    footer: {gap: spacing.md, paddingBottom: spacing.md},
});
