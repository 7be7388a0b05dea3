import * as v from 'valibot';
import {createRecordSchema} from 'core/storage/storedDocument';
import {TIERS} from './tiers';

const OFFLINE_GRACE_MS = 30 * 24 * 60 * 60 * 1000;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

// `ageMs` is the time since `verifiedAt`, as counted up to the clock reading `agedAt`.
const entitlementSchema = v.object({
    tier: v.picklist(TIERS),
    source: v.picklist(['purchase', 'promo', 'restore']),
    verifiedAt: timestampSchema,
    agedAt: timestampSchema,
    ageMs: v.pipe(v.number(), v.minValue(0)),
});

export const storedEntitlementSchema = createRecordSchema({entitlement: v.fallback(entitlementSchema, null)});

/** Returns the record of a `tier` that the store confirmed at `timeMs`. */
export function createEntitlement({tier, source, timeMs}) {
    const timestamp = new Date(timeMs).toISOString();
    return {tier, source, verifiedAt: timestamp, agedAt: timestamp, ageMs: 0};
}

/** Adds the time since the last clock reading to the age. The age never falls, so setting the clock back gains nothing. */
export function ageEntitlement(entitlement, timeMs) {
    const elapsedMs = Math.max(timeMs - Date.parse(entitlement.agedAt), 0);
    return {...entitlement, agedAt: new Date(timeMs).toISOString(), ageMs: entitlement.ageMs + elapsedMs};
}

/** Returns true if `entitlement` is a paid tier that has gone unconfirmed for longer than the grace period. */
export function isEntitlementExpired(entitlement) {
    return entitlement !== null && entitlement.tier !== 'free' && entitlement.ageMs > OFFLINE_GRACE_MS;
}

export function getEffectiveTier(entitlement) {
    return entitlement === null || isEntitlementExpired(entitlement) ? 'free' : entitlement.tier;
}
