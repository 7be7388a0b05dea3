import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, LinkRow, ListCard, Page, Section, Text, TextButton, ToggleRow} from 'app/components';
import {NetworkProblemCard} from 'app/screens/discovery/NetworkProblemCard';
import {useHosts, usePreference} from 'app/stores/hooks';
import {CurrentHostCard} from './CurrentHostCard';
import {SavedHostRow} from './SavedHostRow';

export function ConnectionScreen() {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const hosts = useHosts((state) => state.hosts);
    const [engine, setEngine] = usePreference('engine');
    const [listenPort] = usePreference('listenPort');

    return (
        <Page title={t('common.tabs.connection')}>
            <NetworkProblemCard />
            <CurrentHostCard />
            <Section
                title={t('connection.savedSimulators')}
                accessory={<TextButton variant="label" label={t('connection.addSimulator')} onPress={() => navigation.navigate('AddSimulator')} />}>
                {hosts.length === 0 ? (
                    <Card>
                        <Text variant="secondary" color="textSecondary">
                            {t('connection.noSavedSimulators')}
                        </Text>
                    </Card>
                ) : (
                    <ListCard>
                        {hosts.map((host) => (
                            <SavedHostRow key={host.id} host={host} />
                        ))}
                    </ListCard>
                )}
            </Section>
            <Section title={t('connection.advanced')}>
                <ListCard>
                    <ToggleRow
                        title={t('connection.legacyEngine')}
                        subtitle={t('connection.legacyEngineHint')}
                        value={engine === 'legacy'}
                        onChange={(isLegacy) => setEngine(isLegacy ? 'legacy' : 'modern')}
                    />
                    <LinkRow title={t('connection.listenPort')} value={listenPort} onPress={() => navigation.navigate('ListenPort')} />
                </ListCard>
            </Section>
        </Page>
    );
}
