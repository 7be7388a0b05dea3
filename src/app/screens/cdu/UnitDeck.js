import {useCallback, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {getUnitBoxes} from 'core/cockpit/unitBoxes';
import {useAnimatedMotion} from 'app/hooks/animatedValues';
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

    const boxes = getUnitBoxes({width, height, unitCount: units.length, isTablet: services.device.isTablet, isLandscape, arrangement});
    const selectedIndex = units.findIndex((unit) => unit.position === selectedPosition);
    const isPaged = !boxes.isSideBySide && units.length > 1;
    const pageOffset = useAnimatedMotion(isPaged ? -selectedIndex : 0, 240);

    const unitProps = {width: boxes.unitWidth, height: boxes.unitHeight, arrangement};
    const getSlotStyle = (index) => [styles.slot, {left: boxes.left + index * boxes.stride, top: boxes.top, width: boxes.unitWidth, height: boxes.unitHeight}];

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
                <View key={index} collapsable={false} aria-hidden={isPaged && index !== selectedIndex} style={getSlotStyle(index)}>
                    <ConnectedUnit
                        unit={unit}
                        {...unitProps}
                        pageIndex={index}
                        pageCount={isPaged ? units.length : 1}
                        isSelected={boxes.isSideBySide && index === selectedIndex}
                        onSwipe={isPaged ? showAdjacentUnit : undefined}
                    />
                </View>
            ))}
            {isCameraShown && (
                <View style={[getSlotStyle(selectedIndex), styles.overlaySlot]}>
                    <CameraOverlay layout={units[selectedIndex].layout} {...unitProps} />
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
    slot: {position: 'absolute'},
    overlaySlot: {pointerEvents: 'box-none'},
});
