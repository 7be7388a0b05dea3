// Generated from server/openapi.json by scripts/generateApiSchemas.mjs. Do not edit.
import * as v from 'valibot';

export const unitTypesSchema = v.object({
    pilot: v.picklist(['fmc', 'mcdu', 'ins_civa', 'ins_ltn92']),
    copilot: v.optional(v.picklist(['fmc', 'mcdu', 'ins_civa', 'ins_ltn92'])),
    engineer: v.optional(v.picklist(['fmc', 'mcdu', 'ins_civa', 'ins_ltn92'])),
});

export const aircraftProfileSchema = v.object({
    key: v.pipe(v.string(), v.minLength(1), v.maxLength(64), v.regex(/^[A-Z0-9_]+$/)),
    displayName: v.pipe(v.string(), v.minLength(1), v.maxLength(64)),
    developer: v.pipe(v.string(), v.minLength(1), v.maxLength(64)),
    supportLevel: v.picklist(['supported', 'experimental', 'unsupported']),
    layoutId: v.pipe(v.string(), v.minLength(1), v.maxLength(64), v.regex(/^[a-z][A-Za-z0-9]*$/)),
    positions: v.pipe(v.array(v.picklist(['pilot', 'copilot', 'engineer'])), v.minLength(1)),
    unitTypes: unitTypesSchema,
    tierRequired: v.picklist(['free', 'plus', 'pro']),
});

export const catalogSchema = v.object({
    revision: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(2147483647)),
    profiles: v.pipe(v.array(aircraftProfileSchema), v.minLength(1)),
});

export const errorSchema = v.strictObject({
    code: v.optional(v.pipe(v.number(), v.integer())),
    status: v.optional(v.string()),
    message: v.optional(v.string()),
    errors: v.optional(v.record(v.string(), v.unknown())),
});
