import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, Card, IconTile, ListRow, Text} from 'app/components';
import {COLOR_BY_LINK_STATE} from 'app/screens/linkStateColors';
import {selectLinkState} from 'app/stores/connectionStore';
import {useConnection, useCurrentHost} from 'app/stores/hooks';
import {joinDetails} from 'app/strings/joinDetails';
import {spacing} from 'app/theme';
import {LatencyGraph} from './LatencyGraph';

function Statistic({label, value, unit, testID}) {
    return (
        <View accessible testID={testID} style={styles.statistic}>
            <Text variant="caption" color="textSecondary">
                {label}
            </Text>
            <Text variant="title" style={styles.value}>
                {value}
                {unit && <Text variant="note" color="textSecondary">{` ${unit}`}</Text>}
            </Text>
        </View>
    );
}

function Statistics() {
    const {t} = useTranslation();
    const {latencyMs, latencyHistoryMs, packetsPerSecond, engine, droppedDatagramCount} = useConnection((connection) => connection.statistics);

    return (
        <>
            <View style={styles.statistics}>
                <Statistic
                    testID="statistic-latency"
                    label={t('connection.latency')}
                    value={latencyMs ?? t('common.noValue')}
                    unit={latencyMs === null ? null : t('connection.milliseconds')}
                />
                <Statistic testID="statistic-packets" label={t('connection.packets')} value={packetsPerSecond} unit={t('connection.perSecond')} />
                <Statistic testID="statistic-engine" label={t('connection.engine')} value={t(`connection.engines.${engine}`)} />
            </View>
            <LatencyGraph samplesMs={latencyHistoryMs} />
            {droppedDatagramCount > 0 && (
                <Text variant="caption" color="textSecondary">
                    {t('connection.droppedPackets', {count: droppedDatagramCount})}
                </Text>
            )}
        </>
    );
}

/** The chosen simulator with its link statistics, or the way to find one. */
export function CurrentHostCard() {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const host = useCurrentHost();
    const linkState = useConnection(selectLinkState);
    const disconnectHost = useConnection((connection) => connection.disconnectHost);

    if (!host) {
        return (
            <Card>
                <ListRow
                    leading={<IconTile name="monitor-off" color="textSecondary" />}
                    title={t('common.linkStates.idle')}
                    subtitle={t('connection.idleHint')}
                    style={styles.summary}
                />
                <Button label={t('connection.findSimulator')} onPress={() => navigation.setParams({tab: 'cdu'})} />
            </Card>
        );
    }
    return (
        <Card testID="current-host">
            <ListRow
                leading={<IconTile name="monitor" />}
                title={host.name}
                subtitle={joinDetails(host.simVersion && t('common.simVersion', {version: host.simVersion}), host.address)}
                trailing={<Badge label={t(`connection.badges.${linkState}`)} color={COLOR_BY_LINK_STATE[linkState]} />}
                style={styles.summary}
            />
            <Statistics />
            <Button variant="secondary" label={t('connection.disconnect')} onPress={disconnectHost} />
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: {minHeight: 0, paddingHorizontal: 0, marginVertical: -spacing.xs},
    statistics: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    statistic: {flexGrow: 1, minWidth: '28%'},
    value: {fontVariant: ['tabular-nums']},
});
