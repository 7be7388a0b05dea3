import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReduceMotion} from './useReduceMotion';

/**
 * Returns an `Animated.Value` that eases to `toValue` whenever it changes.
 * A value that moves something (`isMotion`) changes at once under Reduce Motion.
 */
export function useTransitionValue(toValue, {durationMs, initialValue = toValue, isMotion = false}) {
    const [value] = useState(() => new Animated.Value(initialValue));
    const duration = useReduceMotion() && isMotion ? 0 : durationMs;

    useEffect(() => {
        const animation = Animated.timing(value, {toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true});
        animation.start();
        return () => animation.stop();
    }, [value, toValue, duration]);

    return value;
}
