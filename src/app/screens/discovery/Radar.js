import {useEffect} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {getPolarPoint} from 'core/layouts/rect';
import {Icon} from 'app/components';
import {useAnimatedValue} from 'app/hooks/animatedValues';
import {useReduceMotion} from 'app/hooks/useReduceMotion';
import {useTheme} from 'app/theme';

const VIEW_BOX = '-104 -104 208 208';
const OUTER_RADIUS = 100;
const MIDDLE_RADIUS = 74;
const INNER_RADIUS = 48;
const TURN_DURATION_MS = 2400;
// Successive dots are a golden angle apart, which spreads any number of them evenly.
const DOT_SPACING_DEGREES = 137.5;

function getPoint(radius, degrees) {
    const {x, y} = getPolarPoint({x: 0, y: 0}, radius, degrees);
    return [x, y];
}

const TICKS_PATH = Array.from({length: 36}, (_, index) => {
    const tickLength = index % 3 === 0 ? 9 : 5;
    return `M${getPoint(OUTER_RADIUS, index * 10)}L${getPoint(OUTER_RADIUS - tickLength, index * 10)}`;
}).join('');
const ARC_PATH = `M${getPoint(OUTER_RADIUS, 0)}A${OUTER_RADIUS},${OUTER_RADIUS} 0 0 1 ${getPoint(OUTER_RADIUS, 60)}`;

function useRotation() {
    const progress = useAnimatedValue(0);
    const isReduceMotionEnabled = useReduceMotion();

    useEffect(() => {
        if (isReduceMotionEnabled) {
            return undefined;
        }
        const animation = Animated.loop(Animated.timing(progress, {toValue: 1, duration: TURN_DURATION_MS, easing: Easing.linear, useNativeDriver: true}));
        animation.start();
        return () => animation.stop();
    }, [progress, isReduceMotionEnabled]);

    return progress.interpolate({inputRange: [0, 1], outputRange: ['0deg', '360deg']});
}

/** The search animation, with one dot for each simulator found. */
export function Radar({size, dotCount}) {
    const {colors} = useTheme();
    const rotate = useRotation();

    return (
        <View aria-hidden style={[styles.radar, {width: size, height: size}]}>
            <Svg style={StyleSheet.absoluteFill} width={size} height={size} viewBox={VIEW_BOX}>
                <G fill={colors.accent} fillOpacity={0.035} stroke={colors.accent}>
                    <Circle r={OUTER_RADIUS} strokeOpacity={0.2} />
                    <Circle r={MIDDLE_RADIUS} strokeOpacity={0.3} />
                    <Circle r={INNER_RADIUS} strokeOpacity={0.45} />
                    <Path d={TICKS_PATH} strokeOpacity={0.4} />
                </G>
                {Array.from({length: dotCount}, (_, index) => {
                    const [cx, cy] = getPoint(MIDDLE_RADIUS, 50 + index * DOT_SPACING_DEGREES);
                    return <Circle key={index} cx={cx} cy={cy} r={6} fill={colors.success} stroke={colors.success} strokeOpacity={0.2} strokeWidth={12} />;
                })}
            </Svg>
            <Animated.View style={[StyleSheet.absoluteFill, {transform: [{rotate}]}]}>
                <Svg width={size} height={size} viewBox={VIEW_BOX}>
                    <Path d={ARC_PATH} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
                </Svg>
            </Animated.View>
            <View style={styles.heading}>
                <Icon name="airplane" size={Math.round(20 + size / 16)} color="accent" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    radar: {alignItems: 'center', justifyContent: 'center'},
    // The icon points to the top right.
    heading: {transform: [{rotate: '-45deg'}]},
});
