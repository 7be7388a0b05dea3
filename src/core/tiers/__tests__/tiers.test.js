import catalog from 'core/catalog/catalog.json';
import {getLayout} from 'core/layouts';
import {isKeyUnlocked} from '../tiers';

const DEFAULT_FMC_KEYS = ['B738', 'MD82', 'B744', 'C750', 'A333'];
const FREE_KEY_IDS = ['L1', 'L2', 'L3', 'L4', 'L5', 'L6', 'R1', 'R2', 'R3', 'R4', 'R5', 'R6', 'CLR', 'MENU'];

describe.each(catalog.profiles)('$key', (profile) => {
    const {keys, knobs} = getLayout(profile.layoutId);
    const allIds = [...keys.map(({id}) => id), ...knobs];
    const isDefaultFmc = DEFAULT_FMC_KEYS.includes(profile.key);

    test.each([
        ['free', isDefaultFmc ? FREE_KEY_IDS : []],
        ['plus', isDefaultFmc ? allIds : []],
        ['pro', allIds],
    ])('unlocks the expected keys on the %s tier', (tier, expectedIds) => {
        expect(new Set(allIds.filter((keyId) => isKeyUnlocked({tier, profile, keyId})))).toEqual(new Set(expectedIds));
    });
});
