import {memo, useMemo} from 'react';
import {Animated, PixelRatio, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {LAYOUT_IDS} from 'core/layouts';
import {canDrawFrame, resolveDrawnLayout} from 'core/layouts/frameSupport';
import {computeUnitGeometry} from 'core/layouts/unitGeometry';
import {createGradientStyle, radii, useTheme} from 'app/theme';
import {DURATIONS_MS, interpolateFade, useChangeTransition} from './animation';
import {Bezel} from './Bezel';
import {CivaControls} from './civa/CivaControls';
import {Display} from './display/Display';
import {StatusBand} from './display/StatusBand';
import {KeyGroup} from './keys/KeyGroup';
import {Lamp} from './Lamp';
import {unitStyles} from './unitStyles';
import {FrameSourceContext} from './useFrame';

const MAX_DIMMER_OPACITY = 0.7;
const SELECTION_BAR_WIDTH = 48;

function getDisabledState() {
    return 'disabled';
}

/**
 * Draws any layout as a CDU or INS unit that fills `width` × `height`. Frames arrive through `frameStore`, whose state is
 * `{[position]: frame}`, and render only the parts that they change. The unit reports input and decides nothing about it:
 * `getKeyState(id)` says whether a key or knob is `enabled`, `locked` or `disabled`, and must change identity when its answers do.
 */
export const Unit = memo(function UnitView({
    ref,
    layout,
    position,
    width,
    height,
    arrangement = 'full',
    frameStore,
    linkState,
    hostName,
    hasInputFailure = false,
    brightness = 1,
    highlightsTaps = false,
    isSelected = false,
    pageIndex = 0,
    pageCount = 1,
    getKeyState,
    onKeyDown,
    onKeyUp,
    onKnobTurn,
    onBrightnessStep,
    onBezelLongPress,
    onSwipe,
    onShowAircraft,
}) {
    const {colors, unit} = useTheme();
    const drawnLayout = useStore(frameStore, (frames) => resolveDrawnLayout(layout, frames[position]));
    const isUnsupported = useStore(frameStore, (frames) => Boolean(frames[position]) && !canDrawFrame(drawnLayout, frames[position]));
    const frameSource = useMemo(() => ({frameStore, position, layout: drawnLayout}), [frameStore, position, drawnLayout]);
    const geometry = useMemo(
        () => computeUnitGeometry({layout: drawnLayout, width, height, arrangement, pixelRatio: PixelRatio.get()}),
        [drawnLayout, width, height, arrangement],
    );
    const layoutTransition = useChangeTransition(LAYOUT_IDS.indexOf(drawnLayout.id), DURATIONS_MS.layout);
    const layoutOpacity = useMemo(() => interpolateFade(layoutTransition), [layoutTransition]);
    const inputProps = {position, getKeyState: isUnsupported ? getDisabledState : getKeyState};
    const isGreen = layout.family === 'legacy' || layout.unitKind === 'ltn92';

    return (
        <View
            ref={ref}
            collapsable={false}
            testID={`unit-${position}`}
            style={[styles.panel, createGradientStyle(unit.panels[layout.palette]), {width, height, boxShadow: unit.panelShadow}]}>
            <FrameSourceContext value={frameSource}>
                <Animated.View style={[unitStyles.fill, {opacity: layoutOpacity}]}>
                    <Bezel
                        geometry={geometry}
                        position={position}
                        isIns={layout.family === 'ins'}
                        pageIndex={pageIndex}
                        pageCount={pageCount}
                        onLongPress={onBezelLongPress}
                        onSwipe={onSwipe}>
                        <Display
                            geometry={geometry}
                            position={position}
                            isGreen={isGreen}
                            linkState={linkState}
                            isUnsupported={isUnsupported}
                            onShowAircraft={onShowAircraft}
                        />
                        {geometry.lamps.map(({lamp, rect}) => (
                            <Lamp key={lamp.name} lamp={lamp} rect={rect} scale={geometry.scale} />
                        ))}
                    </Bezel>
                    {geometry.controls && (
                        <CivaControls key={position} geometry={geometry} isGreen={isGreen} linkState={linkState} onKnobTurn={onKnobTurn} {...inputProps} />
                    )}
                    {geometry.keyGroups.map((group) => (
                        <KeyGroup
                            key={`${drawnLayout.id}-${group.name}`}
                            group={group}
                            highlightsTaps={highlightsTaps}
                            onKeyDown={onKeyDown}
                            onKeyUp={onKeyUp}
                            onBrightnessStep={onBrightnessStep}
                            {...inputProps}
                        />
                    ))}
                </Animated.View>
            </FrameSourceContext>
            <StatusBand geometry={geometry} isGreen={isGreen} linkState={linkState} hostName={hostName} hasInputFailure={hasInputFailure} />
            {isSelected && <View testID={`selection-${position}`} style={[styles.selectionBar, {backgroundColor: colors.accent}]} />}
            {brightness < 1 && (
                <View
                    testID={`dimmer-${position}`}
                    style={[unitStyles.fill, unitStyles.overlay, {backgroundColor: unit.dimmer, opacity: MAX_DIMMER_OPACITY * (1 - brightness)}]}
                />
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    panel: {borderRadius: radii.card, overflow: 'hidden'},
    selectionBar: {
        position: 'absolute',
        pointerEvents: 'none',
        alignSelf: 'center',
        width: SELECTION_BAR_WIDTH,
        height: 3,
        borderBottomLeftRadius: 3,
        borderBottomRightRadius: 3,
    },
});
