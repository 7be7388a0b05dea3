import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Confirmation, Sheet, StatusMessage, TextButton} from 'app/components';
import {useDiscardGuard} from 'app/hooks/useDiscardGuard';
import {useAppModel} from 'app/stores/hooks';
import {spacing} from 'app/theme';
import {MediaCard} from './MediaCard';
import {usePermissionStatus} from './usePermissionStatus';

/** Offers to save or share the media item in the route's `item` parameter, and deletes its temporary file on closing. */
export function MediaPreviewSheet({route}) {
    const {item} = route.params;
    const {t} = useTranslation();
    const {services, mediaStore} = useAppModel();
    const [permission, setPermission] = usePermissionStatus(services.photoLibrary);
    const [saveStatus, setSaveStatus] = useState('unsaved');
    const [shareStatus, setShareStatus] = useState('unshared');
    const isKept = saveStatus === 'saved' || shareStatus === 'shared';
    const {isConfirming, cancelClose, closeRoute} = useDiscardGuard(saveStatus === 'saving' || (item.kind === 'video' && !isKept));
    const file = {uri: item.uri, kind: item.kind};

    const wasShareOpenedRef = useRef(false);
    useEffect(() => () => mediaStore.getState().deleteItem(item, {wasShareOpened: wasShareOpenedRef.current}), [mediaStore, item]);

    async function saveItem() {
        setSaveStatus('saving');
        try {
            await services.photoLibrary.saveFile(file);
            setSaveStatus('saved');
            cancelClose();
        } catch (error) {
            setSaveStatus(error.code === 'denied' ? 'unsaved' : 'failed');
            if (error.code === 'denied') {
                setPermission('denied');
            }
        }
    }

    async function shareItem() {
        wasShareOpenedRef.current = true;
        const result = await services.sharing.shareFile(file).catch(() => 'failed');
        setShareStatus((status) => (status === 'shared' && result === 'cancelled' ? status : result));
    }

    return (
        <Sheet testID="media-preview" title={t(`media.kinds.${item.kind}`)}>
            {isConfirming ? (
                <Confirmation
                    question={t(`media.discardQuestions.${item.kind}`)}
                    cancelLabel={t('media.keep')}
                    confirmLabel={t('common.discard')}
                    onCancel={cancelClose}
                    onConfirm={closeRoute}
                />
            ) : (
                <>
                    <MediaCard item={item} />
                    {permission === 'denied' && (
                        <View style={styles.line}>
                            <StatusMessage tone="warning" text={t('media.photosDenied')} style={styles.fill} />
                            <TextButton variant="label" label={t('common.openSettings')} onPress={() => services.device.openSettings()} />
                        </View>
                    )}
                    {saveStatus === 'saved' && <StatusMessage tone="success" text={t('media.saved')} />}
                    {saveStatus === 'failed' && <StatusMessage text={t('media.failures.save')} />}
                    {shareStatus === 'failed' && <StatusMessage text={t('media.failures.share')} />}
                    <View style={styles.line}>
                        <Button
                            icon="tray-arrow-down"
                            label={t('media.save')}
                            isBusy={saveStatus === 'saving'}
                            isDisabled={permission === 'denied' || saveStatus === 'saved'}
                            onPress={saveItem}
                            style={styles.button}
                        />
                        <Button variant="secondary" icon="share-variant-outline" label={t('media.share')} onPress={shareItem} style={styles.button} />
                    </View>
                </>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    button: {flexGrow: 1, flexShrink: 1},
});
