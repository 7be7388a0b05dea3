import {View} from 'react-native';
import {createBackgroundStyle, radii, useTheme} from 'app/theme';
import {unitStyles} from '../unitStyles';

/** Returns the corner radius of the glass. A green text display is a CRT, whose corners are rounder. */
export function getGlassRadius(geometry, isGreen) {
    return (isGreen && geometry.grid ? radii.legacyGlass : radii.glass) * geometry.scale;
}

/** Returns the colour behind the characters or segments. */
export function getGlassColor(unit, geometry, isGreen) {
    if (isGreen) {
        return unit.legacyDisplayBackground;
    }
    return geometry.grid ? unit.displayBackground : unit.segmentBackground;
}

/** An empty display window at `rect`, set into the panel. */
export function Glass({rect, geometry, isGreen}) {
    const {unit} = useTheme();
    const glassStyle = {borderRadius: getGlassRadius(geometry, isGreen), backgroundColor: getGlassColor(unit, geometry, isGreen), boxShadow: unit.glassShadow};
    return <View style={[unitStyles.absolute, rect, glassStyle, createBackgroundStyle(unit.displayReflection)]} />;
}
