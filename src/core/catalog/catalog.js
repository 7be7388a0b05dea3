import * as v from 'valibot';
import {aircraftProfileSchema, catalogSchema} from './apiSchemas';
import bundledCatalog from './catalog.json';

/**
 * @typedef {import('valibot').InferOutput<typeof aircraftProfileSchema>} AircraftProfile
 * @typedef {{revision: number, profiles: AircraftProfile[]}} Catalog
 */

// Profiles are validated one at a time, so that one written for a later app version does not invalidate the others.
const envelopeSchema = v.object({...catalogSchema.entries, profiles: v.array(v.looseObject({key: v.string()}))});

/** The server checks this too, but OpenAPI cannot express it. */
function hasOneUnitPerPosition({positions, unitTypes}) {
    const unitPositions = Object.keys(unitTypes);
    return positions.length === unitPositions.length && unitPositions.every((position) => positions.includes(position));
}

/**
 * Validates a catalog. Drops unknown fields, and profiles that this app version cannot use.
 * Throws if `value` is not a catalog, repeats a key or has no usable profile.
 *
 * @param {unknown} value
 * @param {{layoutIds: Iterable<string>}} options The layouts that this app version has.
 * @returns {Catalog}
 */
export function parseCatalog(value, {layoutIds}) {
    const envelope = v.safeParse(envelopeSchema, value, {abortEarly: true});
    if (!envelope.success) {
        const [issue] = envelope.issues;
        throw new Error(`Invalid catalog at ${v.getDotPath(issue) ?? 'the root'}: ${issue.message}`);
    }

    const {revision, profiles: candidates} = envelope.output;
    const knownLayoutIds = new Set(layoutIds);
    const profilesByKey = new Map();
    for (const candidate of candidates) {
        const {success, output: profile} = v.safeParse(aircraftProfileSchema, candidate);
        if (!success || !knownLayoutIds.has(profile.layoutId) || !hasOneUnitPerPosition(profile)) {
            continue;
        }
        if (profilesByKey.has(profile.key)) {
            throw new Error(`Catalog revision ${revision} repeats the key ${profile.key}`);
        }
        profilesByKey.set(profile.key, profile);
    }
    if (profilesByKey.size === 0) {
        throw new Error(`Catalog revision ${revision} has no usable profile`);
    }
    return {revision, profiles: [...profilesByKey.values()]};
}

/** Returns the catalog that ships with the app. */
export function loadBundledCatalog({layoutIds}) {
    return parseCatalog(bundledCatalog, {layoutIds});
}
