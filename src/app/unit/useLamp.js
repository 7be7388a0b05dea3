import {useAnimatedTarget} from 'app/hooks/animatedValues';
import {DURATIONS_MS} from './animation';
import {useFrame} from './useFrame';

/** Returns `isLit` for the lamp `name` of the unit's frame, and the animated `opacity` of its light. */
export function useLamp(name) {
    const isLit = useFrame((frame) => Boolean(frame?.lamps[name]));
    const opacity = useAnimatedTarget(isLit ? 1 : 0, isLit ? DURATIONS_MS.lampOn : DURATIONS_MS.lampOff);
    return {isLit, opacity};
}
