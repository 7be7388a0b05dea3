import catalog from 'core/catalog/catalog.json';
import {createCduUnit} from './cduUnit';
import {createCivaUnit} from './civaUnit';
import {createLtn92Unit} from './ltn92Unit';
import {getPageSet} from './pageSets';

const UNKNOWN_PROFILE = {layoutId: 'generic', unitTypes: {pilot: 'fmc', copilot: 'fmc'}, tierRequired: 'free', supportLevel: 'supported'};

export const CATALOG_PROFILES = catalog.profiles;

function createUnsupportedUnit(unitType) {
    return {getFrame: () => ({kind: unitType?.startsWith('ins') ? 'ins' : 'cdu', isSupported: false})};
}

function createUnit(profile, position) {
    const unitType = profile.unitTypes[position];
    if (!unitType || profile.supportLevel === 'unsupported') {
        return createUnsupportedUnit(unitType);
    }
    if (unitType === 'ins_civa') {
        return createCivaUnit();
    }
    return unitType === 'ins_ltn92' ? createLtn92Unit() : createCduUnit(getPageSet(profile.layoutId));
}

/** Simulates the units of a catalog aircraft. Any other `aircraftKey` gets the default FMS. */
export function createAircraft(aircraftKey) {
    const profile = CATALOG_PROFILES.find(({key}) => key === aircraftKey) ?? UNKNOWN_PROFILE;
    const units = {};
    return {
        key: aircraftKey,
        usesDefaultFms: profile.tierRequired === 'free',
        positions: Object.keys(profile.unitTypes),
        /** A unit has `getFrame`, and those of `pressKey`, `releaseKey` and `turnKnob` that apply to it. */
        getUnit: (position) => (units[position] ??= createUnit(profile, position)),
    };
}
