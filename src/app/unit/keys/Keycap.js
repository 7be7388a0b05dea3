import {useCallback, useLayoutEffect} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {startAnimation, useAnimatedValue} from 'app/hooks/animatedValues';
import {applyOpacity, createGradientStyle, radii, useTheme} from 'app/theme';
import {DURATIONS_MS} from '../animation';
import {unitStyles} from '../unitStyles';

const TRAVEL = 1.5;
const RING_OPACITY = 0.6;
const HIGHLIGHT_FILL_OPACITY = 0.55;

/** The pressed look. It exists only from touch down until it has faded, so a key at rest needs no animated view. */
function PressOverlay({press, borderRadius, highlightsTaps, onFaded}) {
    const {colors, unit} = useTheme();
    const opacity = useAnimatedValue(1);
    useLayoutEffect(() => {
        opacity.setValue(1);
        if (!press.isDown) {
            return startAnimation(opacity, 0, highlightsTaps ? DURATIONS_MS.tapHighlight : DURATIONS_MS.keyUp, ({finished}) => finished && onFaded(press));
        }
    }, [press, opacity, highlightsTaps, onFaded]);

    const lookStyle = highlightsTaps
        ? {backgroundColor: applyOpacity(colors.accent, HIGHLIGHT_FILL_OPACITY), boxShadow: `0 0 0 2px ${colors.accent}, 0 0 12px 3px ${colors.accent}`}
        : {...createGradientStyle(unit.pressedKeycap), boxShadow: `0 0 0 1.5px ${applyOpacity(colors.accent, RING_OPACITY)}`};
    return <Animated.View testID={highlightsTaps ? 'tap-highlight' : 'pressed-key'} style={[unitStyles.fill, lookStyle, {borderRadius, opacity}]} />;
}

/** The cap of `cell`, with `children` as its legend. A press renders this component alone. */
export function Keycap({cell, scale, gradient, pressStore, highlightsTaps, children}) {
    const {unit} = useTheme();
    const {key, capRect} = cell;
    const press = useStore(pressStore, (presses) => presses[key.id]);
    const clearPress = useCallback(
        (fadedPress) => pressStore.setState((presses) => (presses[key.id] === fadedPress ? {[key.id]: null} : presses)),
        [pressStore, key.id],
    );
    const borderRadius = key.shape === 'round' ? capRect.width / 2 : Math.min(radii.keycap * scale + capRect.height / 40, capRect.height / 4);
    return (
        <View
            collapsable={false}
            style={[
                unitStyles.absolute,
                unitStyles.centered,
                capRect,
                createGradientStyle(gradient ?? (key.shape === 'function' ? unit.functionKeycap : unit.keycap)),
                {borderRadius},
                press?.isDown ? styles.down : {boxShadow: unit.keycapShadow},
            ]}>
            {press && <PressOverlay press={press} borderRadius={borderRadius} highlightsTaps={highlightsTaps} onFaded={clearPress} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    down: {transform: [{translateY: TRAVEL}]},
});
