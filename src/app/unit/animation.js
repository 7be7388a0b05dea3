import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';

export const DURATIONS_MS = {keyUp: 90, tapHighlight: 600, lampOn: 60, lampOff: 140, dim: 250, recover: 120, detent: 110, position: 240, layout: 200};

/** Animates `value` to `toValue` off the JavaScript thread, and returns the function that stops it. */
export function startAnimation(value, toValue, duration, onEnd) {
    const animation = Animated.timing(value, {toValue, duration, easing: Easing.out(Easing.quad), useNativeDriver: true});
    animation.start(onEnd);
    return () => animation.stop();
}

export function useAnimatedValue(initialValue) {
    return useState(() => new Animated.Value(initialValue))[0];
}

/** Returns an animated value that starts at `target` and follows each change of it within `durationMs`. */
export function useAnimatedTarget(target, durationMs) {
    const value = useAnimatedValue(target);
    const previousTarget = useRef(target);
    useEffect(() => {
        if (previousTarget.current !== target) {
            previousTarget.current = target;
            startAnimation(value, target, durationMs);
        }
    }, [value, target, durationMs]);
    return value;
}

/** Returns an animated value that rests at 0. When `index` changes, it jumps to the sign of the change and returns within `durationMs`. */
export function useChangeTransition(index, durationMs) {
    const value = useAnimatedValue(0);
    const previousIndex = useRef(index);
    useLayoutEffect(() => {
        if (previousIndex.current !== index) {
            value.setValue(Math.sign(index - previousIndex.current));
            previousIndex.current = index;
            startAnimation(value, 0, durationMs);
        }
    }, [value, index, durationMs]);
    return value;
}

/** Returns the opacity for a transition value: 1 at rest and 0 at either extreme. */
export function interpolateFade(transition) {
    return transition.interpolate({inputRange: [-1, 0, 1], outputRange: [0, 1, 0]});
}
