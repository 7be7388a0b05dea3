import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {matchesQuery} from 'core/cockpit/aircraftSearch';
import {getFullAccessTier} from 'core/tiers/tiers';
import {Badge, Card, ListCard, ListRow, Page, Section, Subscreen, Text, TextField} from 'app/components';
import {useAppModel, useCatalog, useConnection} from 'app/stores/hooks';
import {joinDetails} from 'app/strings/joinDetails';
import {CatalogUpdateCard} from './CatalogUpdateCard';

const SECTION_IDS = ['loaded', 'plus', 'pro'];
const COLOR_BY_SUPPORT_LEVEL = {experimental: 'warning', unsupported: 'textSecondary'};

function describeUnits(t, {positions, unitTypes}) {
    const types = positions.map((position) => unitTypes[position]);
    return [...new Set(types)]
        .map((type) => t('aircraft.units', {unitCount: types.filter((other) => other === type).length, unit: t(`aircraft.unitTypes.${type}`)}))
        .join(', ');
}

function AircraftRow({profile}) {
    const {t} = useTranslation();
    const {displayName, developer, supportLevel} = profile;
    const tier = getFullAccessTier(profile);

    return (
        <ListRow
            accessible
            testID={`aircraft-${profile.key}`}
            title={displayName}
            badges={supportLevel !== 'supported' && <Badge label={t(`aircraft.supportLevels.${supportLevel}`)} color={COLOR_BY_SUPPORT_LEVEL[supportLevel]} />}
            subtitle={joinDetails(developer, describeUnits(t, profile), supportLevel === 'supported' && t('aircraft.supportLevels.supported'))}
            trailing={supportLevel !== 'unsupported' && <Badge label={t(`common.tiers.${tier}`)} color={tier === 'pro' ? 'accent' : 'success'} />}
        />
    );
}

/** The aircraft catalog, with the loaded aircraft first. */
export function AircraftScreen() {
    const {t} = useTranslation();
    const {catalogApi} = useAppModel().services;
    const profiles = useCatalog(({catalog}) => catalog.profiles);
    const loadedKey = useConnection(({simulator}) => simulator?.aircraftKey);
    const [query, setQuery] = useState('');

    const matches = profiles.filter((profile) => matchesQuery(query, [profile.displayName, profile.developer, profile.key, describeUnits(t, profile)]));
    const getSectionId = (profile) => (profile.key === loadedKey ? 'loaded' : getFullAccessTier(profile));
    const sections = SECTION_IDS.map((id) => ({id, members: matches.filter((profile) => getSectionId(profile) === id)})).filter(
        ({members}) => members.length > 0,
    );

    return (
        <Subscreen title={t('aircraft.title')}>
            <Page keyboardDismissMode="on-drag">
                <TextField
                    label={t('aircraft.search')}
                    placeholder={t('aircraft.searchPlaceholder')}
                    value={query}
                    onChangeText={setQuery}
                    maxLength={60}
                    returnKeyType="search"
                />
                {matches.length === 0 && (
                    <Card>
                        <Text>{t('aircraft.noMatch', {query: query.trim()})}</Text>
                        <Text variant="secondary" color="textSecondary">
                            {t('aircraft.noMatchHint')}
                        </Text>
                    </Card>
                )}
                {catalogApi && (query.trim() === '' || matches.length === 0) && <CatalogUpdateCard />}
                {sections.map(({id, members}) => (
                    <Section key={id} title={t(`aircraft.sections.${id}`)}>
                        <ListCard>
                            {members.map((profile) => (
                                <AircraftRow key={profile.key} profile={profile} />
                            ))}
                        </ListCard>
                    </Section>
                ))}
            </Page>
        </Subscreen>
    );
}
