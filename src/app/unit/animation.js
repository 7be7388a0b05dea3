import {useLayoutEffect, useRef} from 'react';
import {startAnimation, useAnimatedValue} from 'app/hooks/animatedValues';

export const DURATIONS_MS = {keyUp: 90, tapHighlight: 600, lampOn: 60, lampOff: 140, dim: 250, recover: 120, detent: 110, position: 240, layout: 200};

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
