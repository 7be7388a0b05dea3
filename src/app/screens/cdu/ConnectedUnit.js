import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {stepBrightness} from 'core/storage/preferences';
import {selectLinkState} from 'app/stores/connectionStore';
import {useAppModel, useConnection, useCurrentHost, useMedia, usePreferences} from 'app/stores/hooks';
import {Unit} from 'app/unit';
import {useUnitInput} from './useUnitInput';

/** Draws `unit`, an entry of the cockpit store, with its frames and input. Remaining props go to `Unit`. */
export function ConnectedUnit({unit, ...unitProps}) {
    const {frameStore, preferencesStore, mediaStore} = useAppModel();
    const navigation = useNavigation();
    const input = useUnitInput(unit);
    const linkState = useConnection(selectLinkState);
    const hasInputFailure = useConnection((connection) => connection.hasInputFailure);
    const hostName = useCurrentHost()?.name;
    const brightness = usePreferences((preferences) => preferences.brightness);
    const showsTaps = usePreferences(({recording}) => recording.showTaps);
    const isRecording = useMedia(({recordingStatus}) => recordingStatus === 'recording');

    const handlers = useMemo(
        () => ({
            onKeyDown: (position, key) => input.pressKey(key),
            onKeyUp: (position, key) => input.releaseKey(key),
            onKnobTurn: (position, step) => input.turnKnob(step),
            onBrightnessStep: (stepCount) => preferencesStore.setState((preferences) => ({brightness: stepBrightness(preferences.brightness, stepCount)})),
            onBezelLongPress: (position, anchor) => navigation.navigate('UnitMenu', {position, anchor}),
            onShowAircraft: () => navigation.navigate('Aircraft'),
        }),
        [input, navigation, preferencesStore],
    );

    return (
        <Unit
            ref={mediaStore.getState().getUnitRef(unit.position)}
            layout={unit.layout}
            position={unit.position}
            frameStore={frameStore}
            linkState={linkState}
            hostName={hostName}
            hasInputFailure={hasInputFailure}
            getKeyState={input.getKeyState}
            brightness={brightness}
            highlightsTaps={isRecording && showsTaps}
            {...handlers}
            {...unitProps}
        />
    );
}
