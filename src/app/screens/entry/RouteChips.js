import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {mapTextToKeys} from 'core/entry/characterKeys';
import {parseRoute} from 'core/entry/route';
import {Button, StatusMessage, Text} from 'app/components';
import {useAppModel, useStoredRoute} from 'app/stores/hooks';
import {spacing} from 'app/theme';
import {Chip} from './Chip';
import {describeMissingCharacters} from './useTextEntry';

const LOOK_BY_CHIP_STATE = {untyped: {}, typed: {icon: 'check', color: 'success'}, untypable: {icon: 'alert-outline', color: 'warning'}};

/** The pasted route as chips. A tap types one item into the scratchpad and marks it. */
export function RouteChips({layout, entry}) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {routeStore} = useAppModel();
    const text = useStoredRoute((route) => route.text);
    const typedIndexes = useStoredRoute((route) => route.typedIndexes);
    const items = useMemo(
        () => parseRoute(text).map((item) => ({...item, missingCharacters: mapTextToKeys(item.identifier, layout).missingCharacters})),
        [text, layout],
    );
    const warning = describeMissingCharacters(t, [...new Set(items.flatMap((item) => item.missingCharacters))]);
    const openRouteSheet = () => navigation.navigate('Route');

    function typeItem(index) {
        if (entry.typeText(items[index].identifier)) {
            routeStore.setState((route) => ({typedIndexes: [...new Set([...route.typedIndexes, index])]}));
        }
    }

    if (items.length === 0) {
        return (
            <ScrollView contentContainerStyle={styles.empty}>
                <Text variant="secondary" color="textSecondary" style={styles.centred}>
                    {t('entry.routeEmpty')}
                </Text>
                <Button icon="content-paste" label={t('entry.pasteRoute')} onPress={openRouteSheet} />
            </ScrollView>
        );
    }
    return (
        <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
            {warning && <StatusMessage tone="warning" text={warning} />}
            <View style={styles.chips}>
                {items.map(({identifier, runway, missingCharacters}, index) => {
                    const typedState = typedIndexes.includes(index) ? 'typed' : 'untyped';
                    const chipState = missingCharacters.length === 0 ? typedState : 'untypable';
                    return (
                        <Chip
                            key={index}
                            testID={`route-chip-${index}`}
                            label={identifier}
                            note={runway}
                            spokenLabel={t(`entry.chipStates.${chipState}`, {identifier})}
                            onPress={() => typeItem(index)}
                            {...LOOK_BY_CHIP_STATE[chipState]}
                        />
                    );
                })}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {gap: spacing.sm},
    chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2},
    empty: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.lg},
    centred: {textAlign: 'center'},
});
