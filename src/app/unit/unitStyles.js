import {StyleSheet} from 'react-native';
import {applyOpacity, fonts} from 'app/theme';

const GLOW_RADIUS = 5;

/** Returns the style of text that glows in its own `color`; with an `opacity` of 0 it has no shadow to draw. */
export function createGlowStyle(color, opacity) {
    return opacity > 0
        ? {color, textShadowColor: applyOpacity(color, opacity), textShadowRadius: GLOW_RADIUS, textShadowOffset: {width: 0, height: 0}}
        : {color};
}

export const unitStyles = StyleSheet.create({
    absolute: {position: 'absolute'},
    overlay: {position: 'absolute', pointerEvents: 'none'},
    fill: {position: 'absolute', left: 0, top: 0, right: 0, bottom: 0},
    centered: {alignItems: 'center', justifyContent: 'center'},
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
    lock: {position: 'absolute', pointerEvents: 'none', opacity: 0.5},
    legend: {fontFamily: fonts.legend, includeFontPadding: false, textAlign: 'center', userSelect: 'none'},
});

/** Dims the legend of a key or knob, by its state. */
export const stateStyles = StyleSheet.create({
    enabled: {},
    locked: {opacity: 0.55},
    disabled: {opacity: 0.3},
});
