import {loadBundledCatalog, parseCatalog} from '../catalog';
import bundledCatalog from '../catalog.json';
import {createProfile, layoutIds} from './catalogFixtures';

const validProfile = createProfile('B738');

test('loads every profile of the bundled catalog', () => {
    expect(loadBundledCatalog({layoutIds: bundledCatalog.profiles.map(({layoutId}) => layoutId)})).toEqual(bundledCatalog);
});

test('ignores unknown fields at every level', () => {
    const profile = {...validProfile, engineCount: 2, unitTypes: {...validProfile.unitTypes, defaultUnit: 'fmc'}};

    expect(parseCatalog({revision: 2, notes: 'new', profiles: [profile]}, {layoutIds})).toEqual({revision: 2, profiles: [validProfile]});
});

test.each([
    ['an unknown layout', {layoutId: 'concorde'}],
    ['an unknown unit type', {unitTypes: {pilot: 'fmc', copilot: 'gps'}}],
    ['an unknown position', {positions: ['pilot', 'observer'], unitTypes: {pilot: 'fmc', observer: 'fmc'}}],
    ['an unknown tier', {tierRequired: 'airline'}],
    ['an unknown support level', {supportLevel: 'beta'}],
    ['a missing field', {displayName: undefined}],
    ['a position without a unit', {unitTypes: {pilot: 'fmc'}}],
    ['a unit without a position', {positions: ['pilot']}],
    ['a repeated position', {positions: ['pilot', 'pilot']}],
    ['no pilot position', {positions: ['copilot'], unitTypes: {copilot: 'fmc'}}],
])('skips only the profile with %s', (_, fields) => {
    expect(parseCatalog({revision: 2, profiles: [createProfile('NEW', fields), validProfile]}, {layoutIds}).profiles).toEqual([validProfile]);
});

test.each([
    ['null', null, 'at the root'],
    ['a revision that is text', {revision: '2', profiles: [validProfile]}, 'at revision'],
    ['a fractional revision', {revision: 1.5, profiles: [validProfile]}, 'at revision'],
    ['no profiles', {revision: 2}, 'at profiles'],
    ['an entry that is not a profile', {revision: 2, profiles: [validProfile, 7]}, 'at profiles.1'],
    ['a repeated key', {revision: 2, profiles: [validProfile, validProfile]}, 'repeats the key B738'],
    ['no usable profile', {revision: 2, profiles: [{key: 'B738'}]}, 'no usable profile'],
])('throws for %s', (_, value, expectedMessage) => {
    expect(() => parseCatalog(value, {layoutIds})).toThrow(expectedMessage);
});
