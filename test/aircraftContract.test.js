// The catalog, the layouts and the plugin's profiles are three data sets that must describe the same aircraft.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {loadBundledCatalog} from 'core/catalog/catalog';
import catalog from 'core/catalog/catalog.json';
import {getDetectedLayout} from 'core/cockpit/aircraft';
import {getLayout, LAYOUT_IDS} from 'core/layouts';

const pluginData = JSON.parse(execFileSync('python3', [path.join(__dirname, '../plugin/dev/describe_profiles.py')], {encoding: 'utf8'}));

// Keys of the real unit for which no source names a command. The plugin reports them, and the app draws them disabled.
const UNBOUND_KEY_IDS = {CL650: ['MSG']};

const getInputIds = ({keys, knobs}) => [...keys.map(({id}) => id), ...knobs];

test('the app can use every profile of the bundled catalog', () => {
    expect(loadBundledCatalog({layoutIds: LAYOUT_IDS})).toEqual(catalog);
});

test('the plugin has a profile for exactly the aircraft of the catalog', () => {
    expect(Object.keys(pluginData.aircraft).sort()).toEqual(catalog.profiles.map(({key}) => key).sort());
});

test('the plugin knows exactly the keys of the layouts, so it can report any of them as unavailable', () => {
    expect(new Set(pluginData.keyIds)).toEqual(new Set(LAYOUT_IDS.map(getLayout).flatMap(getInputIds)));
});

test('docs/aircraft.md lists every aircraft', () => {
    const page = fs.readFileSync(path.join(__dirname, '../docs/aircraft.md'), 'utf8');

    expect(catalog.profiles.map(({key}) => key).filter((key) => !page.includes(`\`${key}\``))).toEqual([]);
});

describe.each(catalog.profiles)('$key', (profile) => {
    const units = Object.entries(pluginData.aircraft[profile.key].positions);
    const supportedUnits = units.filter(([, unit]) => unit.isSupported);

    test('has the same unit at each position', () => {
        expect(Object.fromEntries(units.map(([position, unit]) => [position, unit.unitType]))).toEqual(profile.unitTypes);
    });

    test('is readable unless the catalog says otherwise', () => {
        expect(supportedUnits).toHaveLength(profile.supportLevel === 'unsupported' ? 0 : units.length);
    });

    test.each(units)('binds each key of the %s unit, and has no binding without a key', (position, unit) => {
        const inputIds = unit.isSupported ? getInputIds(getDetectedLayout(profile, position)) : [];

        expect(Object.keys(unit.bindings).sort()).toEqual(inputIds.filter((id) => !UNBOUND_KEY_IDS[profile.key]?.includes(id)).sort());
    });

    test('shares no command between two keys', () => {
        const targets = units.flatMap(([, unit]) => Object.values(unit.bindings));

        expect(new Set(targets).size).toBe(targets.length);
    });
});
