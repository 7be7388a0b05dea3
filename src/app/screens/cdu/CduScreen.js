import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {useBackButton} from 'app/hooks/useBackButton';
import {useIsKeyboardVisible} from 'app/hooks/useIsKeyboardVisible';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {EntryPanel} from 'app/screens/entry/EntryPanel';
import {selectSelectedUnit} from 'app/stores/cockpitStore';
import {selectLinkState} from 'app/stores/connectionStore';
import {useCockpit, useConnection, usePreferences} from 'app/stores/hooks';
import {Banner} from './Banner';
import {DisplayOnlyView} from './DisplayOnlyView';
import {TopStrip} from './TopStrip';
import {UnitDeck} from './UnitDeck';
import {useBanner} from './useBanner';

/** Speaks link changes and lost input, once however many units show them. */
function LinkAnnouncer() {
    const {t} = useTranslation();
    const linkState = useConnection(selectLinkState);
    const hasInputFailure = useConnection((connection) => connection.hasInputFailure);
    useAnnouncement(t(`common.linkStates.${linkState}`));
    useAnnouncement(hasInputFailure ? t('unit.status.inputFailure.title') : null);
    return null;
}

function CockpitView({isShown, tabBar}) {
    const {isShort, isPhoneLandscape} = useWindowClass();
    const banner = useBanner();
    const unit = useCockpit(selectSelectedUnit);
    const [isEntryRequested, setIsEntryRequested] = useState(false);
    const hasScratchpad = unit.layout.unitKind === 'cdu';
    const isEntryOpen = isEntryRequested && hasScratchpad;
    const toggleEntry = useCallback(() => setIsEntryRequested((isRequested) => !isRequested), []);
    useBackButton(isShown && isEntryOpen, toggleEntry);
    const isBannerInStrip = isShort || isEntryOpen;
    // Above the on-screen keyboard of a phone in landscape, the display needs all the remaining height.
    const isStripHidden = useIsKeyboardVisible() && isEntryOpen && isPhoneLandscape;

    return (
        <>
            {!isStripHidden && (
                <TopStrip
                    banner={isBannerInStrip ? banner : null}
                    isEntryOpen={isEntryOpen}
                    onToggleEntry={hasScratchpad ? toggleEntry : undefined}
                    tabBar={tabBar}
                />
            )}
            {banner && !isBannerInStrip && <Banner key={banner.title} banner={banner} />}
            <View style={[styles.body, isPhoneLandscape && styles.landscapeBody]}>
                <UnitDeck arrangement={isEntryOpen ? 'lineSelect' : 'full'} />
                {isEntryOpen && isShown && <EntryPanel unit={unit} onClose={isStripHidden ? toggleEntry : undefined} />}
            </View>
        </>
    );
}

/** The CDU tab while a simulator is chosen. `isShown` is false behind another tab. */
export function CduScreen({isShown, tabBar}) {
    const isDisplayOnly = usePreferences((preferences) => preferences.displayOnly);
    return (
        <>
            <LinkAnnouncer />
            {isDisplayOnly ? <DisplayOnlyView isShown={isShown} /> : <CockpitView isShown={isShown} tabBar={tabBar} />}
        </>
    );
}

const styles = StyleSheet.create({
    body: {flex: 1},
    landscapeBody: {flexDirection: 'row'},
});
