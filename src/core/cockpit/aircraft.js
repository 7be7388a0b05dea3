import {GENERIC_LAYOUT_ID, getLayout} from 'core/layouts';
import {POSITIONS} from 'core/protocol/constants';

const UNKNOWN_AIRCRAFT_PREFIX = 'ICAO:';
const DEFAULT_FMS_POSITIONS = ['pilot', 'copilot'];
const LAYOUT_ID_BY_INS_TYPE = {ins_civa: 'civa', ins_ltn92: 'ltn92'};

function createGenericProfile({aircraftKey, usesDefaultFms, positions}) {
    const knownPositions = positions ?? DEFAULT_FMS_POSITIONS;
    return {
        key: aircraftKey,
        layoutId: GENERIC_LAYOUT_ID,
        positions: knownPositions,
        unitTypes: Object.fromEntries(knownPositions.map((position) => [position, 'fmc'])),
        tierRequired: usesDefaultFms ? 'free' : 'pro',
    };
}

/**
 * Matches what the plugin reports against the catalog's `profiles`.
 * `detection` is `recognised`, `unrecognised` (shown as `code`), or `pending` while the plugin has named no aircraft.
 */
export function detectAircraft(profiles, {aircraftKey = null, usesDefaultFms = true, positions = null}) {
    const catalogProfile = profiles.find((profile) => profile.key === aircraftKey);
    const profile = catalogProfile ?? createGenericProfile({aircraftKey, usesDefaultFms, positions});
    const availablePositions = POSITIONS.filter((position) => profile.positions.includes(position) && (positions?.includes(position) ?? true));
    const unmatchedDetection = aircraftKey === null ? 'pending' : 'unrecognised';

    return {
        detection: catalogProfile ? 'recognised' : unmatchedDetection,
        profile,
        code: aircraftKey === null ? null : getAircraftCode(aircraftKey),
        positions: availablePositions.length > 0 ? availablePositions : profile.positions,
    };
}

/** Returns the part of an aircraft key that means something to a pilot: `DH8D` for `ICAO:DH8D`. */
function getAircraftCode(aircraftKey) {
    return aircraftKey.startsWith(UNKNOWN_AIRCRAFT_PREFIX) ? aircraftKey.slice(UNKNOWN_AIRCRAFT_PREFIX.length) : aircraftKey;
}

/** Returns the layout of the unit at `position`, before any override. */
export function getDetectedLayout(profile, position) {
    const insLayoutId = LAYOUT_ID_BY_INS_TYPE[profile.unitTypes[position]];
    if (insLayoutId) {
        return getLayout(insLayoutId);
    }
    const layout = getLayout(profile.layoutId);
    return layout.unitKind === 'cdu' ? layout : getLayout(GENERIC_LAYOUT_ID);
}
