import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, ListCard, ListRow, Page, Subscreen, Text} from 'app/components';
import {spacing} from 'app/theme';
import licences from './licences.json';

/** The open-source notices. `licences.json` is written by `npm run generate`. */
export function LicencesScreen() {
    const {t} = useTranslation();
    const [expandedName, setExpandedName] = useState(null);

    return (
        <Subscreen title={t('settings.licences')}>
            <Page>
                <Text variant="secondary" color="textSecondary">
                    {t('settings.licencesIntroduction')}
                </Text>
                <ListCard>
                    {licences.components.map(({name, licence, textIndex}) => {
                        const isExpanded = name === expandedName;
                        return (
                            <View key={name}>
                                <ListRow
                                    title={name}
                                    subtitle={licence}
                                    aria-expanded={isExpanded}
                                    trailing={textIndex !== null && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
                                    onPress={textIndex === null ? undefined : () => setExpandedName(isExpanded ? null : name)}
                                />
                                {isExpanded && (
                                    <Text variant="caption" color="textSecondary" selectable style={styles.licenceText}>
                                        {licences.texts[textIndex]}
                                    </Text>
                                )}
                            </View>
                        );
                    })}
                </ListCard>
            </Page>
        </Subscreen>
    );
}

const styles = StyleSheet.create({
    licenceText: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
