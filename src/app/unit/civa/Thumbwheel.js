import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import {clamp} from 'core/layouts/rect';
import {snapToDetent} from 'core/layouts/selectorGeometry';
import {createBackgroundStyle, radii, useTheme} from 'app/theme';
import {GestureArea} from '../GestureArea';
import {Legend, LegendIcon} from '../Legend';
import {stateStyles, unitStyles} from '../unitStyles';
import {useFrame} from '../useFrame';
import {POINTER_ONLY_PROPS, useKnob} from './useKnob';

const DIGITS = [...'0123456789'];
const DRAG_ACTIVATION_DISTANCE = 6;
const DRUM_WIDTH_SHARE = 0.62;
const RIDGE_COUNT = 14;

/** The ridges of a wheel seen from its edge: evenly spaced in angle, so they crowd towards the top and the bottom. */
function createRidgePath(left, width, height) {
    const getY = (index) => (height / 2) * (1 - Math.cos((Math.PI * (index + 1)) / (RIDGE_COUNT + 1)));
    return Array.from({length: RIDGE_COUNT}, (_, index) => `M${left} ${getY(index)}h${width}`).join('') + `M${left} 0v${height}`;
}

/** The CIVA's waypoint thumbwheel. Drag it, or tap the digit above or below. */
export function Thumbwheel({rect, scale, ...inputProps}) {
    const {t} = useTranslation();
    const {unit} = useTheme();
    const {position} = inputProps;
    const knob = useKnob({
        ...inputProps,
        name: t('unit.civa.thumbwheel'),
        knobId: 'THUMBWHEEL',
        knobPositions: DIGITS,
        initialIndex: 0,
        reportedIndex: useFrame((frame) => frame?.thumbwheel ?? null),
    });
    const pitch = rect.height / 3;
    const drumWidth = DRUM_WIDTH_SHARE * rect.width;

    const drag = useRef({isActive: false});
    const gesture = usePanGesture({
        testID: `drag-${position}-THUMBWHEEL`,
        minDistance: DRAG_ACTIVATION_DISTANCE,
        maxPointers: 1,
        onBegin: () => {
            const index = knob.beginDrag();
            drag.current = {isActive: false, index, fingerIndex: index};
        },
        onUpdate: ({changeY}) => {
            const fingerIndex = clamp(drag.current.fingerIndex - changeY / pitch, 0, DIGITS.length - 1);
            drag.current = {isActive: true, index: snapToDetent(fingerIndex, drag.current.index), fingerIndex};
            knob.turnTo(drag.current.index);
        },
        onFinalize: knob.endDrag,
    });

    function tapNeighbor(stepCount) {
        // A drag that ends where it started is not also a tap.
        if (!drag.current.isActive) {
            knob.selectIndex(knob.index + stepCount);
        }
    }

    const shading = `linear-gradient(180deg, ${unit.lampBackground}, ${unit.knob[0]}, ${unit.lampBackground})`;
    const translateY = knob.animatedIndex.interpolate({inputRange: [0, 1], outputRange: [pitch, 0]});
    const digitSize = Math.min(0.85 * pitch, 0.7 * drumWidth);
    return (
        <GestureArea gesture={gesture} rect={rect} aria-valuetext={DIGITS[knob.index]} {...knob.viewProps}>
            <View style={[unitStyles.fill, styles.well, createBackgroundStyle(shading), {borderRadius: radii.glass * scale, boxShadow: unit.glassShadow}]}>
                <Svg width={rect.width} height={rect.height}>
                    <Path d={createRidgePath(drumWidth, rect.width - drumWidth, rect.height)} fill="none" stroke={unit.groove} strokeWidth={2.5 * scale} />
                </Svg>
                <Animated.View style={[styles.drum, stateStyles[knob.state], {width: drumWidth, transform: [{translateY}]}]}>
                    {DIGITS.map((digit, index) => (
                        <View key={digit} style={[unitStyles.centered, {height: pitch}]}>
                            <Legend size={index === knob.index ? digitSize : 0.66 * digitSize} style={index !== knob.index && styles.neighbor}>
                                {digit}
                            </Legend>
                        </View>
                    ))}
                </Animated.View>
            </View>
            <Pressable {...POINTER_ONLY_PROPS} testID={`knob-${position}-THUMBWHEEL-previous`} onPress={() => tapNeighbor(-1)} style={styles.upperTarget} />
            <Pressable {...POINTER_ONLY_PROPS} testID={`knob-${position}-THUMBWHEEL-next`} onPress={() => tapNeighbor(1)} style={styles.lowerTarget} />
            {knob.state === 'locked' && <LegendIcon name="lock" size={10 * scale} style={[unitStyles.lock, {left: 4 * scale, top: 4 * scale}]} />}
        </GestureArea>
    );
}

const styles = StyleSheet.create({
    well: {overflow: 'hidden'},
    drum: {position: 'absolute', left: 0, top: 0},
    neighbor: {opacity: 0.4},
    upperTarget: {position: 'absolute', left: 0, right: 0, top: 0, height: '45%'},
    lowerTarget: {position: 'absolute', left: 0, right: 0, bottom: 0, height: '45%'},
});
