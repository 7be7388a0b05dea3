import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, IconButton, IconTile, ListRow} from 'app/components';
import {useAppModel, useConnection} from 'app/stores/hooks';
import {joinDetails} from 'app/strings/joinDetails';
import {spacing} from 'app/theme';

const MS_BY_TIME_UNIT = {days: 86400000, hours: 3600000, minutes: 60000};

function describeLastSeen(t, lastSeen, nowMs) {
    if (lastSeen === null) {
        return t('connection.lastSeen.never');
    }
    const elapsedMs = nowMs - Date.parse(lastSeen);
    const unit = Object.keys(MS_BY_TIME_UNIT).find((name) => elapsedMs >= MS_BY_TIME_UNIT[name]);
    return unit ? t(`connection.lastSeen.${unit}`, {count: Math.floor(elapsedMs / MS_BY_TIME_UNIT[unit])}) : t('connection.lastSeen.now');
}

/** A saved simulator. A press connects to it, and the button at its end opens its options. */
export function SavedHostRow({host}) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {scheduler} = useAppModel().services;
    const connectHost = useConnection((connection) => connection.connectHost);
    const isConnected = useConnection(({hostId, status}) => hostId === host.id && status === 'connected');

    return (
        <View style={styles.row}>
            <ListRow
                testID="saved-host-row"
                leading={<IconTile name="monitor" color={isConnected ? 'success' : 'textSecondary'} />}
                title={host.name}
                badges={host.isDefault && <Badge label={t('connection.default')} />}
                subtitle={joinDetails(host.address, isConnected ? t('connection.connectedNow') : describeLastSeen(t, host.lastSeen, scheduler.now()))}
                onPress={() => (isConnected ? navigation.setParams({tab: 'cdu'}) : connectHost(host))}
                style={styles.summary}
            />
            <IconButton icon="dots-horizontal" label={t('connection.hostOptions', {name: host.name})} onPress={() => navigation.navigate('Host', {host})} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
    summary: {flex: 1, paddingRight: 0},
});
