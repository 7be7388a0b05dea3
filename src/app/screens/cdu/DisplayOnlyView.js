import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from 'app/components';
import {useBackButton} from 'app/hooks/useBackButton';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {RecordingPill} from 'app/screens/media/RecordingPill';
import {useAppModel, usePreferences} from 'app/stores/hooks';
import {spacing} from 'app/theme';
import {UnitDeck} from './UnitDeck';

/** The display at its largest. The exit button takes its room from the screen's long side, where the display has some to spare. */
export function DisplayOnlyView({isShown}) {
    const {t} = useTranslation();
    const {preferencesStore} = useAppModel();
    const {isLandscape} = useWindowClass();
    const hasLineSelectKeys = usePreferences((preferences) => preferences.displayOnlyLineSelect);
    const exitDisplayOnly = useCallback(() => preferencesStore.setState({displayOnly: false}), [preferencesStore]);
    useBackButton(isShown, exitDisplayOnly);

    return (
        <View style={[styles.view, isLandscape && styles.landscapeView]}>
            <UnitDeck arrangement={hasLineSelectKeys ? 'lineSelect' : 'display'} />
            <View style={[styles.controls, !isLandscape && styles.portraitControls]}>
                <TextButton
                    testID="exit-display-only"
                    label={t(isLandscape ? 'cdu.exit' : 'cdu.menu.exitDisplayOnly')}
                    spokenLabel={t('cdu.menu.exitDisplayOnly')}
                    onPress={exitDisplayOnly}
                />
                <RecordingPill />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    view: {flex: 1},
    landscapeView: {flexDirection: 'row'},
    controls: {alignItems: 'center', gap: spacing.md},
    portraitControls: {flexDirection: 'row', justifyContent: 'center'},
});
