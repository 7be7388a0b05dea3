import {useEffect, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReduceMotion} from './useReduceMotion';

/** Animates `value` to `toValue` off the JavaScript thread, and returns the function that stops it. */
export function startAnimation(value, toValue, duration, onEnd) {
    const animation = Animated.timing(value, {toValue, duration, easing: Easing.out(Easing.quad), useNativeDriver: true});
    animation.start(onEnd);
    return () => animation.stop();
}

export function useAnimatedValue(initialValue) {
    return useState(() => new Animated.Value(initialValue))[0];
}

/** Returns an animated value that starts at `initialValue` and follows `target` within `durationMs`. */
export function useAnimatedTarget(target, durationMs, initialValue = target) {
    const value = useAnimatedValue(initialValue);
    const previousTarget = useRef(initialValue);
    useEffect(() => {
        if (previousTarget.current !== target) {
            previousTarget.current = target;
            startAnimation(value, target, durationMs);
        }
    }, [value, target, durationMs]);
    return value;
}

/** As `useAnimatedTarget`, for a value that moves something: under Reduce Motion it changes at once. */
export function useAnimatedMotion(target, durationMs) {
    return useAnimatedTarget(target, useReduceMotion() ? 0 : durationMs);
}

/** Returns an opacity that rises from 0 to 1 after mounting. */
export function useFadeIn(durationMs) {
    return useAnimatedTarget(1, durationMs, 0);
}
