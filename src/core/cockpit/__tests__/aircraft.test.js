import catalog from 'core/catalog/catalog.json';
import {detectAircraft, getDetectedLayout} from '../aircraft';

const detect = (simulator) => detectAircraft(catalog.profiles, simulator);

test('matches a catalog key', () => {
    expect(detect({aircraftKey: 'MD11'})).toMatchObject({detection: 'recognised', profile: {layoutId: 'md11'}, positions: ['pilot', 'copilot', 'engineer']});
});

test('narrows the positions to those that the plugin reports', () => {
    expect(detect({aircraftKey: 'A333', positions: ['pilot', 'copilot']}).positions).toEqual(['pilot', 'copilot']);
});

test('gives an unknown aircraft the generic layout and the default FMC tier', () => {
    expect(detect({aircraftKey: 'ICAO:DH8D'})).toMatchObject({detection: 'unrecognised', code: 'DH8D', profile: {layoutId: 'generic', tierRequired: 'free'}});
});

test('requires Pro for an unknown aircraft with its own FMS', () => {
    expect(detect({aircraftKey: 'A388_FUTURE', usesDefaultFms: false}).profile.tierRequired).toBe('pro');
});

test('is pending until the plugin names an aircraft', () => {
    expect(detect({})).toMatchObject({detection: 'pending', profile: {layoutId: 'generic'}});
});

test('draws an INS at an INS position of an aircraft that also has a CDU', () => {
    const profile = {layoutId: 'legacy', unitTypes: {pilot: 'fmc', engineer: 'ins_civa'}};

    expect(['pilot', 'engineer'].map((position) => getDetectedLayout(profile, position).id)).toEqual(['legacy', 'civa']);
});
