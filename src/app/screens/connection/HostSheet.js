import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_HOST_NAME_LENGTH, renameHost, setDefaultHost} from 'core/hosts/savedHosts';
import {Confirmation, EditSheet, Icon, ListCard, ListRow, Sheet} from 'app/components';
import {useAppModel, useConnection} from 'app/stores/hooks';

function RenameSheet({host}) {
    const {t} = useTranslation();
    const {hostsStore} = useAppModel();
    const [nameText, setNameText] = useState(host.name);
    const name = nameText.trim();

    return (
        <EditSheet
            title={t('connection.rename')}
            fieldProps={{label: t('connection.name'), value: nameText, onChangeText: setNameText, maxLength: MAX_HOST_NAME_LENGTH, selectTextOnFocus: true}}
            error={name === '' ? t('connection.nameError') : null}
            isEdited={name !== host.name && name !== ''}
            onSave={() => hostsStore.setState(({hosts}) => ({hosts: renameHost(hosts, host.id, name)}))}
        />
    );
}

/** The options of the saved simulator in the route's `host` parameter. */
export function HostSheet({navigation, route}) {
    const {host} = route.params;
    const {t} = useTranslation();
    const {hostsStore} = useAppModel();
    const deleteHost = useConnection((connection) => connection.deleteHost);
    const [step, setStep] = useState('options');

    function makeDefault() {
        hostsStore.setState(({hosts}) => ({hosts: setDefaultHost(hosts, host.id)}));
        navigation.goBack();
    }

    function confirmDeletion() {
        deleteHost(host.id);
        navigation.goBack();
    }

    if (step === 'rename') {
        return <RenameSheet host={host} />;
    }
    return (
        <Sheet title={host.name} subtitle={`${host.address}:${host.port}`}>
            {step === 'delete' ? (
                <Confirmation
                    question={t('connection.deleteQuestion', {name: host.name})}
                    cancelLabel={t('common.cancel')}
                    confirmLabel={t('connection.delete')}
                    onCancel={() => setStep('options')}
                    onConfirm={confirmDeletion}
                />
            ) : (
                <ListCard>
                    <ListRow leading={<Icon name="pencil-outline" color="text" />} title={t('connection.rename')} onPress={() => setStep('rename')} />
                    {!host.isDefault && (
                        <ListRow
                            leading={<Icon name="star-outline" color="text" />}
                            title={t('connection.setDefault')}
                            subtitle={t('connection.setDefaultHint')}
                            onPress={makeDefault}
                        />
                    )}
                    <ListRow
                        leading={<Icon name="trash-can-outline" color="danger" />}
                        title={t('connection.delete')}
                        titleColor="danger"
                        onPress={() => setStep('delete')}
                    />
                </ListCard>
            )}
        </Sheet>
    );
}
