export const layoutIds = ['modern', 'airbus'];

/** Returns a valid profile with `fields` overridden. */
export function createProfile(key, fields = {}) {
    return {
        key,
        displayName: `Aircraft ${key}`,
        developer: 'Laminar Research',
        supportLevel: 'supported',
        layoutId: 'modern',
        positions: ['pilot', 'copilot'],
        unitTypes: {pilot: 'fmc', copilot: 'fmc'},
        tierRequired: 'pro',
        ...fields,
    };
}
