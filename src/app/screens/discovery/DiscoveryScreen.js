import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {DEFAULT_PLUGIN_PORT} from 'core/protocol/constants';
import {Icon, ListCard, ListRow, Page, Section, Text} from 'app/components';
import {useHasElapsed} from 'app/hooks/useHasElapsed';
import {useIsKeyboardVisible} from 'app/hooks/useIsKeyboardVisible';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {useConnection, usePreferences} from 'app/stores/hooks';
import {spacing, useTheme} from 'app/theme';
import {DiscoveredHostRow} from './DiscoveredHostRow';
import {ManualAddressForm} from './ManualAddressForm';
import {NetworkProblemCard, selectNetworkProblem} from './NetworkProblemCard';
import {Radar} from './Radar';

const HELP_DELAY_MS = 10000;
const SHORT_RADAR_SIZE = 104;
const RADAR_SIZE_BY_PHASE = {searching: 216, nothingFound: 144};
const ICON_BY_HELP_TOPIC = {wifi: 'wifi', plugin: 'puzzle-outline', firewall: 'shield-outline'};

function SearchHeader({hostCount, isHelpDue}) {
    const {t} = useTranslation();
    const {isShort, isPhoneLandscape} = useWindowClass();
    const phase = isHelpDue ? 'nothingFound' : 'searching';

    return (
        <View style={[styles.header, isPhoneLandscape && styles.landscapeHeader]}>
            <Radar size={isShort ? SHORT_RADAR_SIZE : RADAR_SIZE_BY_PHASE[phase]} dotCount={hostCount} />
            <View style={styles.headerTexts}>
                <Text role="heading" variant="title" style={!isPhoneLandscape && styles.centred}>
                    {t(`discovery.${phase}.title`)}
                </Text>
                <Text variant="secondary" color="textSecondary" style={!isPhoneLandscape && styles.centred}>
                    {t(`discovery.${phase}.message`)}
                </Text>
            </View>
        </View>
    );
}

function HelpCard() {
    const {t} = useTranslation();
    const listenPort = usePreferences((preferences) => preferences.listenPort);

    return (
        <ListCard>
            {Object.entries(ICON_BY_HELP_TOPIC).map(([topic, icon]) => (
                <ListRow
                    key={topic}
                    leading={<Icon name={icon} color="accent" />}
                    title={t(`discovery.help.${topic}.title`)}
                    subtitle={t(`discovery.help.${topic}.message`, {listenPort, pluginPort: DEFAULT_PLUGIN_PORT})}
                />
            ))}
        </ListCard>
    );
}

/** Lists the simulators found and takes a manual address. `onConnect` runs after the pilot has chosen one. */
export function DiscoveryScreen({onConnect}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const hosts = useConnection(({discovery}) => discovery.hosts);
    const connectHost = useConnection((connection) => connection.connectHost);
    const isSearching = useConnection(selectNetworkProblem) === null;
    const isHelpDue = useHasElapsed(HELP_DELAY_MS, isSearching && hosts.length === 0);

    // The form is last on the page, so scrolling to the end keeps its errors and its button above the keyboard.
    const pageRef = useRef(null);
    const [isFormFocused, setIsFormFocused] = useState(false);
    const isKeyboardVisible = useIsKeyboardVisible();
    const revealForm = () => isFormFocused && isKeyboardVisible && pageRef.current?.scrollToEnd();

    function chooseHost(host) {
        connectHost(host);
        onConnect?.();
    }

    return (
        <Page ref={pageRef} onLayout={revealForm} onContentSizeChange={revealForm}>
            {isSearching ? <SearchHeader hostCount={hosts.length} isHelpDue={isHelpDue} /> : <NetworkProblemCard />}
            {isHelpDue && <HelpCard />}
            {hosts.length > 0 && (
                <Section title={t('discovery.found')} accessory={<ActivityIndicator aria-hidden color={colors.accent} />}>
                    <ListCard>
                        {hosts.map((host) => (
                            <DiscoveredHostRow key={host.id} host={host} onPress={() => chooseHost(host)} />
                        ))}
                    </ListCard>
                </Section>
            )}
            <Section title={t('discovery.manual.title')}>
                <ManualAddressForm onConnect={chooseHost} onFocusChange={setIsFormFocused} />
            </Section>
        </Page>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.sm},
    landscapeHeader: {flexDirection: 'row', gap: spacing.xl, paddingVertical: 0},
    headerTexts: {flexShrink: 1, gap: spacing.xs},
    centred: {textAlign: 'center'},
});
