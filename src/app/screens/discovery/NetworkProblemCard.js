import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, IconTile, Text} from 'app/components';
import {useAppModel, useConnection, usePreferences} from 'app/stores/hooks';
import {spacing} from 'app/theme';

const ICON_BY_PROBLEM = {noNetwork: 'wifi-off', permissionDenied: 'lock-outline', portInUse: 'lan-disconnect', failed: 'lan-disconnect'};

/** Returns what prevents discovery, or null. */
export function selectNetworkProblem({access, discovery}) {
    return access === 'available' ? discovery.error : access;
}

/** Explains what prevents discovery and leads to the fix. Renders nothing while discovery works. */
export function NetworkProblemCard() {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {services} = useAppModel();
    const problem = useConnection(selectNetworkProblem);
    const port = usePreferences((preferences) => preferences.listenPort);

    if (problem === null) {
        return null;
    }
    return (
        <Card testID="network-problem">
            <View role="alert" style={styles.summary}>
                <IconTile name={ICON_BY_PROBLEM[problem]} color="danger" />
                <View style={styles.texts}>
                    <Text variant="subtitle">{t(`discovery.problems.${problem}.title`)}</Text>
                    <Text variant="secondary" color="textSecondary">
                        {t(`discovery.problems.${problem}.message`, {port})}
                    </Text>
                </View>
            </View>
            {problem === 'permissionDenied' && <Button label={t('common.openSettings')} onPress={() => services.device.openSettings()} />}
            {problem === 'portInUse' && <Button variant="secondary" label={t('discovery.changePort')} onPress={() => navigation.navigate('ListenPort')} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: {flexDirection: 'row', gap: spacing.md},
    texts: {flex: 1, gap: 2},
});
