import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCompetingGestures, useLongPressGesture, usePanGesture} from 'react-native-gesture-handler';
import {createCenteredRect, getCenter} from 'core/layouts/rect';
import {POSITIONS} from 'core/protocol/constants';
import {createBackgroundStyle, radii, useTheme} from 'app/theme';
import {GestureArea} from './GestureArea';
import {Caption} from './Legend';
import {unitStyles} from './unitStyles';

const LONG_PRESS_MS = 450;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
/** A flick counts as if the finger had travelled on for this long. */
const SWIPE_PROJECTION_S = 0.1;
const SCREW_SIZE = 12;
const SCREW_ANGLES = [35, 160];
const PAGE_DOT_SIZE = 5;
const INACTIVE_DOT_OPACITY = 0.35;

function Screw({center, angle, scale}) {
    const {unit} = useTheme();
    const slot = `linear-gradient(${angle}deg, ${unit.screw} 43%, ${unit.groove} 45%, ${unit.groove} 55%, ${unit.screw} 57%)`;
    const rect = createCenteredRect(center, SCREW_SIZE * scale, SCREW_SIZE * scale);
    return <View style={[styles.screw, rect, createBackgroundStyle(slot), {borderColor: unit.groove}]} />;
}

function PageDots({pageIndex, pageCount, scale}) {
    const {unit} = useTheme();
    const size = Math.round(PAGE_DOT_SIZE * scale);
    const dotStyle = {width: size, height: size, borderRadius: size, marginLeft: 0.8 * size, backgroundColor: unit.legend};
    return (
        <View testID="page-dots" style={[unitStyles.row, {marginLeft: 0.6 * size}]}>
            {Array.from({length: pageCount}, (_, index) => (
                <View key={index} style={[dotStyle, index !== pageIndex && styles.inactiveDot]} />
            ))}
        </View>
    );
}

/** The position's name. For screen readers it stands for the whole bezel, and its action opens the menu of the long press. */
function Nameplate({geometry, position, isIns, pageIndex, pageCount, onLongPress}) {
    const {t} = useTranslation();
    const nameplateRef = useRef(null);
    const positionName = t(`unit.positions.${position}`);
    const name = isIns ? t('unit.insName', {number: POSITIONS.indexOf(position) + 1, position: positionName}) : positionName;

    function openMenu() {
        nameplateRef.current.measureInWindow((left, top, width, height) => onLongPress(position, getCenter({left, top, width, height})));
    }

    return (
        <View
            ref={nameplateRef}
            accessible
            role="button"
            aria-label={t(pageCount > 1 ? 'unit.bezel.pagedLabel' : 'unit.bezel.label', {name, number: pageIndex + 1, count: pageCount})}
            accessibilityActions={['activate', 'longpress'].map((actionName) => ({name: actionName, label: t('unit.bezel.menu')}))}
            onAccessibilityAction={openMenu}
            onAccessibilityTap={openMenu}
            testID={`bezel-${position}`}
            style={[unitStyles.absolute, unitStyles.row, geometry.nameplate, geometry.isNameplateLeftAligned && styles.leftAligned]}>
            <Caption scale={geometry.scale}>{name}</Caption>
            {pageCount > 1 && <PageDots pageIndex={pageIndex} pageCount={pageCount} scale={geometry.scale} />}
        </View>
    );
}

/**
 * The display block, which takes the long press and the swipe. The key groups are its siblings and lie above it, so a finger belongs
 * either to the keys or to these gestures, and neither can cancel the other.
 */
export function Bezel({geometry, position, onLongPress, onSwipe, children, ...nameplateProps}) {
    const longPress = useLongPressGesture({
        testID: `longPress-${position}`,
        minDuration: LONG_PRESS_MS,
        onActivate: ({absoluteX, absoluteY}) => onLongPress(position, {x: absoluteX, y: absoluteY}),
    });
    const swipe = usePanGesture({
        testID: `swipe-${position}`,
        enabled: Boolean(onSwipe),
        activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
        failOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
        onDeactivate: ({translationX, velocityX, canceled}) => {
            const distance = translationX + velocityX * SWIPE_PROJECTION_S;
            if (!canceled && Math.abs(distance) >= SWIPE_DISTANCE) {
                onSwipe(position, distance < 0 ? 1 : -1);
            }
        },
    });
    const gesture = useCompetingGestures(longPress, swipe);

    return (
        <GestureArea gesture={gesture} rect={geometry.bezel}>
            {geometry.screws.map((center, index) => (
                <Screw key={index} center={center} angle={SCREW_ANGLES[index]} scale={geometry.scale} />
            ))}
            {children}
            <Nameplate geometry={geometry} position={position} onLongPress={onLongPress} {...nameplateProps} />
        </GestureArea>
    );
}

const styles = StyleSheet.create({
    screw: {position: 'absolute', borderRadius: radii.pill, borderWidth: 1},
    inactiveDot: {opacity: INACTIVE_DOT_OPACITY},
    leftAligned: {justifyContent: 'flex-start'},
});
