import {useCallback, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {getUnitBoxes} from 'core/cockpit/unitBoxes';
import {useTransitionValue} from 'app/hooks/useTransitionValue';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {CameraOverlay} from 'app/screens/media/CameraOverlay';
import {useAppModel, useCockpit, useMedia} from 'app/stores/hooks';
import {ConnectedUnit} from './ConnectedUnit';

function UnitRow({width, height, arrangement}) {
    const {services, preferencesStore} = useAppModel();
    const {isLandscape} = useWindowClass();
    const units = useCockpit((cockpit) => cockpit.units);
    const selectedPosition = useCockpit((cockpit) => cockpit.selectedPosition);
    const isCameraShown = useMedia((media) => media.isCameraShown);

    const boxes = getUnitBoxes({width, height, unitCount: units.length, isTablet: services.device.isTablet, isLandscape, hasKeypad: arrangement === 'full'});
    const selectedIndex = units.findIndex((unit) => unit.position === selectedPosition);
    const isPaged = !boxes.isSideBySide && units.length > 1;
    const pageOffset = useTransitionValue(isPaged ? -selectedIndex : 0, {durationMs: 240, isMotion: true});

    const showAdjacentUnit = useCallback(
        (position, direction) => {
            const adjacentUnit = units[units.findIndex((unit) => unit.position === position) + direction];
            if (adjacentUnit) {
                preferencesStore.setState({lastPosition: adjacentUnit.position});
            }
        },
        [units, preferencesStore],
    );

    return (
        <Animated.View
            style={{height, width: boxes.left + boxes.stride * units.length, transform: [{translateX: Animated.multiply(pageOffset, boxes.stride)}]}}>
            {units.map((unit, index) => (
                <View key={unit.position} aria-hidden={isPaged && index !== selectedIndex} style={[styles.slot, {left: boxes.left + index * boxes.stride}]}>
                    <ConnectedUnit
                        unit={unit}
                        width={boxes.unitWidth}
                        height={height}
                        arrangement={arrangement}
                        pageIndex={index}
                        pageCount={isPaged ? units.length : 1}
                        isSelected={boxes.isSideBySide && index === selectedIndex}
                        onSwipe={isPaged ? showAdjacentUnit : undefined}
                    />
                </View>
            ))}
            {isCameraShown && (
                <View style={[styles.slot, styles.overlaySlot, {left: boxes.left + selectedIndex * boxes.stride, width: boxes.unitWidth, height}]}>
                    <CameraOverlay layout={units[selectedIndex].layout} width={boxes.unitWidth} height={height} arrangement={arrangement} />
                </View>
            )}
        </Animated.View>
    );
}

/** Fills its space with the units: side by side on a tablet in landscape, and otherwise as pages to swipe between. */
export function UnitDeck({arrangement}) {
    const [size, setSize] = useState(null);

    function handleLayout({nativeEvent: {layout}}) {
        // The size is zero while another tab hides the deck.
        if (layout.width > 0 && layout.height > 0) {
            setSize({width: layout.width, height: Math.floor(layout.height)});
        }
    }

    return (
        <View testID="unit-deck" style={styles.deck} onLayout={handleLayout}>
            {size && <UnitRow {...size} arrangement={arrangement} />}
        </View>
    );
}

const styles = StyleSheet.create({
    deck: {flex: 1, overflow: 'hidden'},
    slot: {position: 'absolute', top: 0},
    overlaySlot: {pointerEvents: 'box-none'},
});
