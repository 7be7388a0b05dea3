import {useMemo} from 'react';
import {Animated} from 'react-native';
import {POSITIONS} from 'core/protocol/constants';
import {useAnimatedTarget} from 'app/hooks/animatedValues';
import {useReduceMotion} from 'app/hooks/useReduceMotion';
import {DURATIONS_MS, interpolateFade, useChangeTransition} from '../animation';
import {unitStyles} from '../unitStyles';

const FRAME_OPACITIES = {connected: 1, connecting: 0.45, stale: 0.45, lost: 0.35, noNetwork: 0.35, permissionDenied: 0.35};
const SLIDE_DISTANCE = 40;

/** Dims the frame while the link is down, and slides it in when the unit changes its position. */
export function FrameLayer({position, linkState, children}) {
    const reducesMotion = useReduceMotion();
    const linkOpacity = useAnimatedTarget(FRAME_OPACITIES[linkState], linkState === 'connected' ? DURATIONS_MS.recover : DURATIONS_MS.dim);
    const transition = useChangeTransition(POSITIONS.indexOf(position), DURATIONS_MS.position);
    const animatedStyle = useMemo(
        () => ({
            opacity: Animated.multiply(linkOpacity, interpolateFade(transition)),
            transform: [{translateX: Animated.multiply(transition, reducesMotion ? 0 : SLIDE_DISTANCE)}],
        }),
        [linkOpacity, transition, reducesMotion],
    );
    return <Animated.View style={[unitStyles.fill, animatedStyle]}>{children}</Animated.View>;
}
