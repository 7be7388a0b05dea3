import {getLayout} from 'core/layouts';
import {getDetectedLayout} from './aircraft';

/**
 * Returns the selected position and the units to show: the lower of `cduCount` and the aircraft's position count, always
 * including the selected one. `fitsAircraft` is false when the override is a CDU and the unit an INS, or the reverse.
 */
export function selectUnits(aircraft, {lastPosition, cduCount, layoutOverride}) {
    const {profile, positions} = aircraft;
    const selectedIndex = Math.max(positions.indexOf(lastPosition), 0);
    const startIndex = Math.max(selectedIndex - cduCount + 1, 0);

    const units = positions.slice(startIndex, startIndex + cduCount).map((position) => {
        const detectedLayout = getDetectedLayout(profile, position);
        const layout = layoutOverride ? getLayout(layoutOverride) : detectedLayout;
        const fitsAircraft = (layout.family === 'ins') === (detectedLayout.family === 'ins');
        return {position, unitType: profile.unitTypes[position], layout, fitsAircraft};
    });
    return {selectedPosition: positions[selectedIndex], units};
}

/** Returns the position after `position`, wrapping around. */
export function getNextPosition(positions, position) {
    return positions[(positions.indexOf(position) + 1) % positions.length];
}
