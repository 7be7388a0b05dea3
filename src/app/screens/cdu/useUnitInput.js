import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {getKeyState} from 'core/cockpit/keyState';
import {selectLinkState} from 'app/stores/connectionStore';
import {useAppModel, useCockpit, useConnection, useTier} from 'app/stores/hooks';

const NO_KEY_IDS = [];

/**
 * The one path from the screen to the simulator for `unit`: keys, knobs and typed text all pass the same key state check.
 * A locked key opens the Store and sends nothing. The result changes only when a key's state can have changed.
 */
export function useUnitInput({position, fitsAircraft}) {
    const {link, services, triggerHaptic, preferencesStore, frameStore} = useAppModel();
    const navigation = useNavigation();
    const linkState = useConnection(selectLinkState);
    const unavailableKeyIds = useConnection(({simulator}) => simulator?.unavailableKeyIds ?? NO_KEY_IDS);
    const profile = useCockpit(({aircraft}) => aircraft.profile);
    const tier = useTier((state) => state.tier);
    const isTierConfirmed = useTier((state) => state.isTierConfirmed);
    const isUnitUsable = useStore(frameStore, (frames) => frames[position]?.isSupported !== false) && fitsAircraft;

    return useMemo(() => {
        const conditions = {linkState, isUnitUsable, unavailableKeyIds, profile, tier, isTierConfirmed};
        const getUnitKeyState = (keyId) => getKeyState(conditions, keyId);

        /** Calls `sendInput` only if all of `keyIds` are enabled. Returns their worst state. */
        function submitInput(keyIds, feedbackType, sendInput) {
            const keyStates = keyIds.map(getUnitKeyState);
            const worstState = ['disabled', 'locked'].find((state) => keyStates.includes(state)) ?? 'enabled';
            if (worstState === 'locked') {
                navigation.navigate('Store');
            }
            if (worstState === 'enabled') {
                triggerHaptic(feedbackType);
                sendInput();
                if (preferencesStore.getState().clickSound) {
                    services.keyClick.play();
                }
            }
            return worstState;
        }

        return {
            getKeyState: getUnitKeyState,
            pressKey: (key) => submitInput([key.id], 'key', () => link.pressKey({position, keyId: key.id, isHoldable: key.isHoldable})),
            releaseKey: (key) => link.releaseKey({position, keyId: key.id}),
            turnKnob: (step) => submitInput([step.knobId], 'detent', () => link.turnKnob({position, ...step})),
            typeKeys: (keyIds) => submitInput(keyIds, 'key', () => link.typeKeys({position, keyIds})),
        };
    }, [linkState, isUnitUsable, unavailableKeyIds, profile, tier, isTierConfirmed, position, link, services, triggerHaptic, preferencesStore, navigation]);
}
