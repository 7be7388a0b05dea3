import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import Svg, {Circle, Path} from 'react-native-svg';
import {createCenteredRect, getPolarPoint} from 'core/layouts/rect';
import {computeSelectorGeometry, createSelectorDrag, getDetentAngle} from 'core/layouts/selectorGeometry';
import {SELECTOR_POSITIONS} from 'core/protocol/constants';
import {createBackgroundStyle, createGradientStyle, opacities, radii, useTheme} from 'app/theme';
import {GestureArea} from '../GestureArea';
import {Legend, LegendIcon} from '../Legend';
import {stateStyles, unitStyles} from '../unitStyles';
import {useFrame} from '../useFrame';
import {CaptionRow} from './CivaField';
import {POINTER_ONLY_PROPS, useKnob} from './useKnob';

const KNURL_COUNT = 48;
const DRAG_ACTIVATION_DISTANCE = 4;
const POINTER_ROTATION = {inputRange: [0, 1], outputRange: [`${getDetentAngle(0)}deg`, `${getDetentAngle(1)}deg`]};

function createTickPath({center, radius, scale}, index) {
    const [inner, outer] = [6, 15].map((distance) => getPolarPoint(center, radius + distance * scale, getDetentAngle(index)));
    return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

function KnobBody({radius, knob}) {
    const {unit} = useTheme();
    const knurlRadius = 0.89 * radius;
    const knurlPitch = (2 * Math.PI * knurlRadius) / KNURL_COUNT;
    const center = {x: radius, y: radius};
    const gripStyle = {borderRadius: 0.24 * radius, boxShadow: unit.keycapShadow};
    const grip = `linear-gradient(90deg, ${unit.knob[0]}, ${unit.knob[1]})`;
    return (
        <View style={[unitStyles.fill, styles.round, createGradientStyle(unit.keycap), {boxShadow: unit.keycapShadow}]}>
            <Animated.View style={[unitStyles.fill, {transform: [{rotate: knob.animatedIndex.interpolate(POINTER_ROTATION)}]}]}>
                <Svg width={2 * radius} height={2 * radius}>
                    <Circle
                        cx={radius}
                        cy={radius}
                        r={knurlRadius}
                        fill="none"
                        stroke={unit.groove}
                        strokeWidth={0.1 * radius}
                        strokeDasharray={[0.35 * knurlPitch, 0.65 * knurlPitch]}
                    />
                    <Circle cx={radius} cy={radius} r={0.78 * radius} fill={unit.recess} stroke={unit.groove} />
                </Svg>
                <View style={[styles.grip, createCenteredRect(center, 0.58 * radius, 1.9 * radius), gripStyle, createBackgroundStyle(grip)]}>
                    <View
                        style={[
                            styles.round,
                            {width: 0.08 * radius, height: 0.7 * radius, marginTop: 0.1 * radius, backgroundColor: unit.legend},
                            stateStyles[knob.state],
                        ]}
                    />
                </View>
            </Animated.View>
        </View>
    );
}

/** The CIVA's rotary data selector. Drag the knob, or tap a label. */
export function DataSelector({rect, captionScale, ...inputProps}) {
    const {t} = useTranslation();
    const {unit} = useTheme();
    const {position} = inputProps;
    const geometry = computeSelectorGeometry(rect);
    const {scale, center, radius} = geometry;
    const name = t('unit.civa.selector');
    const knob = useKnob({
        ...inputProps,
        name,
        knobId: 'SELECTOR',
        knobPositions: SELECTOR_POSITIONS,
        initialIndex: SELECTOR_POSITIONS.indexOf('POS'),
        reportedIndex: useFrame((frame) => (frame?.selector ? SELECTOR_POSITIONS.indexOf(frame.selector) : null)),
    });

    const getDragIndex = useRef(null);
    const getOffset = ({x, y}) => ({x: x - radius, y: y - radius});
    const gesture = usePanGesture({
        testID: `drag-${position}-SELECTOR`,
        minDistance: DRAG_ACTIVATION_DISTANCE,
        maxPointers: 1,
        onBegin: (event) => {
            getDragIndex.current = createSelectorDrag({startIndex: knob.beginDrag(), startOffset: getOffset(event), deadRadius: 0.35 * radius});
        },
        onUpdate: (event) => knob.turnTo(getDragIndex.current(getOffset(event))),
        onFinalize: knob.endDrag,
    });

    const tickProps = {strokeLinecap: 'round', fill: 'none'};
    return (
        <View style={[unitStyles.absolute, rect]}>
            <View style={[unitStyles.overlay, stateStyles[knob.state]]}>
                <Svg width={rect.width} height={rect.height}>
                    <Path
                        d={SELECTOR_POSITIONS.map((_, index) => createTickPath(geometry, index)).join('')}
                        stroke={unit.legend}
                        strokeOpacity={0.7}
                        strokeWidth={1.5 * scale}
                        {...tickProps}
                    />
                    <Path d={createTickPath(geometry, knob.index)} stroke={unit.segment} strokeWidth={3 * scale} {...tickProps} />
                </Svg>
            </View>
            <CaptionRow rect={{left: 0, top: rect.height - 2 * scale, width: 2 * center.x}} scale={captionScale} texts={[name]} />
            {SELECTOR_POSITIONS.map((label, index) => (
                <Pressable
                    key={label}
                    {...POINTER_ONLY_PROPS}
                    testID={`knob-${position}-SELECTOR-${label}`}
                    onPress={() => knob.selectIndex(index)}
                    style={({pressed}) => [
                        styles.label,
                        geometry.labelRects[index],
                        getDetentAngle(index) < 0 && styles.leftLabel,
                        pressed && knob.state !== 'disabled' && styles.pressed,
                    ]}>
                    <Legend size={13.5 * scale} color={index === knob.index ? unit.segment : unit.legend} style={stateStyles[knob.state]}>
                        {label}
                    </Legend>
                </Pressable>
            ))}
            <GestureArea
                gesture={gesture}
                rect={createCenteredRect(center, 2 * radius, 2 * radius)}
                aria-valuetext={t(`unit.civa.selectorNames.${SELECTOR_POSITIONS[knob.index]}`)}
                {...knob.viewProps}>
                <KnobBody radius={radius} knob={knob} />
            </GestureArea>
            {knob.state === 'locked' && <LegendIcon name="lock" size={12 * scale} style={[unitStyles.lock, {right: 8 * scale, top: 8 * scale}]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    round: {borderRadius: radii.pill},
    grip: {position: 'absolute', alignItems: 'center'},
    label: {position: 'absolute', flexDirection: 'row', alignItems: 'center'},
    leftLabel: {justifyContent: 'flex-end'},
    pressed: {opacity: opacities.pressed},
});
