import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CDU_COUNTS} from 'core/storage/preferences';
import {Icon, IconTile, LinkRow, ListCard, ListRow, Page, Section, SegmentedControl, StatusMessage, Text, TextButton, ToggleRow} from 'app/components';
import {useAppModel, usePreference, useTier} from 'app/stores/hooks';
import {spacing} from 'app/theme';
import {BrightnessRow} from './BrightnessRow';
import {ContrastPicker} from './ContrastPicker';

function PreferenceToggleRow({name, hasHint = false}) {
    const {t} = useTranslation();
    const [value, setValue] = usePreference(name);
    return <ToggleRow title={t(`settings.${name}`)} subtitle={hasHint ? t(`settings.${name}Hint`) : null} value={value} onChange={setValue} />;
}

function PlanCard() {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const tier = useTier((state) => state.tier);
    const isExpired = useTier((state) => state.isExpired);
    const upgradeLabel = (
        <Text variant="strong" color="accent">
            {t('settings.upgrade')}
        </Text>
    );

    return (
        <ListCard>
            <ListRow
                testID="plan-row"
                leading={<IconTile name={tier === 'pro' ? 'check-decagram-outline' : 'lock-open-variant-outline'} />}
                title={t('settings.plan', {tier: t(`common.tiers.${tier}`)})}
                subtitle={isExpired ? t('store.expired') : t(`settings.planHints.${tier}`)}
                trailing={tier === 'pro' ? <Icon name="chevron-right" /> : upgradeLabel}
                onPress={() => navigation.navigate('Store')}
            />
        </ListCard>
    );
}

export function SettingsScreen() {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {services, hasNewerFormat} = useAppModel();
    const [layoutOverride] = usePreference('layoutOverride');
    const [cduCount, setCduCount] = usePreference('cduCount');
    const [displayOnly] = usePreference('displayOnly');
    const cduCountOptions = CDU_COUNTS.map((count) => ({value: count, label: String(count)}));

    return (
        <Page title={t('common.tabs.settings')}>
            {hasNewerFormat && <StatusMessage tone="warning" text={t('common.newerFormat')} />}
            <PlanCard />
            <Section title={t('settings.display')}>
                <ListCard>
                    <ContrastPicker />
                    <BrightnessRow />
                    <PreferenceToggleRow name="keepAwake" />
                </ListCard>
            </Section>
            <Section title={t('settings.keys')}>
                <ListCard>
                    <PreferenceToggleRow name="haptics" />
                    <PreferenceToggleRow name="clickSound" />
                </ListCard>
            </Section>
            <Section title={t('settings.cockpit')}>
                <ListCard>
                    <LinkRow
                        title={t('settings.layout')}
                        value={layoutOverride ? t(`unit.layoutNames.${layoutOverride}`) : t('settings.autoLayout')}
                        onPress={() => navigation.navigate('Layout')}
                    />
                    <ListRow
                        title={t('settings.cduCount')}
                        trailing={<SegmentedControl label={t('settings.cduCount')} options={cduCountOptions} value={cduCount} onChange={setCduCount} />}
                    />
                    <PreferenceToggleRow name="displayOnly" hasHint />
                    {displayOnly && <PreferenceToggleRow name="displayOnlyLineSelect" />}
                    <LinkRow title={t('aircraft.title')} onPress={() => navigation.navigate('Aircraft')} />
                </ListCard>
            </Section>
            <View style={styles.footer}>
                <Text variant="caption" color="textSecondary">
                    {t('settings.about', {version: services.device.appVersion})}
                </Text>
                <TextButton variant="caption" label={t('settings.licences')} onPress={() => navigation.navigate('Licences')} />
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: spacing.xs, marginVertical: -spacing.sm},
});
