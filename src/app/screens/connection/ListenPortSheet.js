import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parsePort} from 'core/connection/manualAddress';
import {DEFAULT_DISCOVERY_PORT} from 'core/protocol/constants';
import {EditSheet} from 'app/components';
import {usePreference} from 'app/stores/hooks';

export function ListenPortSheet() {
    const {t} = useTranslation();
    const [listenPort, setListenPort] = usePreference('listenPort');
    const [portText, setPortText] = useState(String(listenPort));
    const port = parsePort(portText);

    return (
        <EditSheet
            title={t('connection.listenPort')}
            subtitle={t('connection.listenPortHint', {defaultPort: DEFAULT_DISCOVERY_PORT})}
            fieldProps={{label: t('discovery.manual.port'), value: portText, onChangeText: setPortText, keyboardType: 'number-pad', selectTextOnFocus: true}}
            error={port === null ? t('common.portError') : null}
            isEdited={port !== null && port !== listenPort}
            onSave={() => setListenPort(port)}
        />
    );
}
