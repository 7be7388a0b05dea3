import * as v from 'valibot';
import {COLORS} from './cellEncoding';
import {MAX_COLUMN_COUNT, MAX_ROW_COUNT, POSITIONS, SELECTOR_POSITIONS} from './constants';

const MAX_DATAGRAM_LENGTH = 65507;
const MAX_LAMP_COUNT = 32;
const MAX_KEY_ID_COUNT = 512;
const MAX_INS_FIELD_LENGTH = 8;

const createIntegerSchema = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const createListSchema = (itemSchema, maxLength) => v.pipe(v.array(itemSchema), v.maxLength(maxLength));

// A string's length is an upper bound of its code point count, so the common case needs no iteration.
const fitsCellCount = (text, maxCellCount) => text.length <= maxCellCount || Array.from(text).length <= maxCellCount;

const createCellsSchema = (maxCellCount) =>
    v.pipe(
        v.string(),
        v.check((text) => fitsCellCount(text, maxCellCount)),
    );

// One check of the list costs less than a pipe for each row.
const createRowsSchema = (isValidRow) => v.pipe(createListSchema(v.string(), MAX_ROW_COUNT), v.everyItem(isValidRow));

function createDigitRowsSchema(digitRange) {
    const pattern = new RegExp(`^[${digitRange}]{0,${MAX_COLUMN_COUNT}}$`);
    return createRowsSchema((row) => pattern.test(row));
}

export const portSchema = createIntegerSchema(1, 65535);

const counterSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const timeSchema = v.pipe(v.number(), v.finite());
const nameSchema = v.pipe(v.string(), v.maxLength(255));
const rowsSchema = createRowsSchema((row) => fitsCellCount(row, MAX_COLUMN_COUNT));
const lampsSchema = v.nullish(v.pipe(v.record(nameSchema, v.boolean()), v.maxEntries(MAX_LAMP_COUNT)), {});

const cellSchema = v.object({
    ch: v.pipe(createCellsSchema(1), v.nonEmpty()),
    size: v.optional(v.picklist(['L', 'S']), 'L'),
    color: v.optional(v.picklist(COLORS), 'white'),
    inverse: v.optional(v.boolean(), false),
});

const frameEntries = {
    pos: v.picklist(POSITIONS),
    seq: counterSchema,
    generation: v.nullish(counterSchema),
    status: v.nullish(nameSchema),
};

function hasCells({rows, lines, status}) {
    return Boolean(rows || lines) || status === 'unsupported';
}

function hasParallelArrays({rows, styles, effects}) {
    return [styles, effects].every((digitRows) => !rows || !digitRows || digitRows.length === rows.length);
}

const SCHEMA_BY_TYPE = new Map(
    Object.entries({
        hello: v.object({
            name: nameSchema,
            sim: counterSchema,
            acf: v.nullish(nameSchema),
            port: portSchema,
            protocolVersion: v.nullish(counterSchema),
            pluginVersion: v.nullish(nameSchema),
            installationId: v.nullish(nameSchema),
            generation: v.nullish(counterSchema),
            pluginTimeMs: v.nullish(timeSchema),
            usesDefaultFms: v.nullish(v.boolean()),
            positions: v.nullish(createListSchema(nameSchema, MAX_ROW_COUNT)),
            unavailableKeyIds: v.nullish(createListSchema(nameSchema, MAX_KEY_ID_COUNT)),
        }),
        cdu: v.pipe(
            v.object({
                ...frameEntries,
                lines: v.nullish(createListSchema(createListSchema(cellSchema, MAX_COLUMN_COUNT), MAX_ROW_COUNT)),
                rows: v.nullish(rowsSchema),
                styles: v.nullish(createDigitRowsSchema('0-9a-v')),
                effects: v.nullish(createDigitRowsSchema('0-3')),
                ann: lampsSchema,
                part: v.nullish(createIntegerSchema(1, MAX_ROW_COUNT), 1),
                of: v.nullish(createIntegerSchema(1, MAX_ROW_COUNT), 1),
            }),
            v.check((message) => message.part <= message.of && hasCells(message) && hasParallelArrays(message)),
        ),
        ins: v.pipe(
            v.object({
                ...frameEntries,
                left: v.nullish(createCellsSchema(MAX_INS_FIELD_LENGTH)),
                right: v.nullish(createCellsSchema(MAX_INS_FIELD_LENGTH)),
                wptDisplay: v.nullish(createIntegerSchema(0, 99), 0),
                lights: lampsSchema,
                selector: v.nullish(v.picklist(SELECTOR_POSITIONS)),
                thumbwheel: v.nullish(createIntegerSchema(0, 9)),
                rows: v.nullish(rowsSchema),
            }),
            v.check((message) => hasCells(message) || (typeof message.left === 'string' && typeof message.right === 'string')),
        ),
        keepalive: v.object({}),
        acf: v.object({acf: nameSchema, generation: v.nullish(counterSchema)}),
        ack: v.object({streamId: nameSchema, seq: counterSchema}),
        pong: v.object({sentAtMs: timeSchema}),
    }),
);

/** Returns the JSON object in `text`, or null for any other content. */
export function parseJsonObject(text) {
    try {
        const value = JSON.parse(text);
        return typeof value === 'object' && !Array.isArray(value) ? value : null;
    } catch {
        return null;
    }
}

/**
 * Validates one datagram from a plugin. Never throws.
 *
 * @returns {{outcome: 'valid', type: string, message: object} | {outcome: 'unknownType' | 'invalid' | 'notJsonObject'}}
 */
export function parseDatagram(text) {
    const object = text.length <= MAX_DATAGRAM_LENGTH ? parseJsonObject(text) : null;
    if (object === null) {
        return {outcome: 'notJsonObject'};
    }
    const schema = SCHEMA_BY_TYPE.get(object.t);
    if (!schema) {
        return {outcome: typeof object.t === 'string' ? 'unknownType' : 'invalid'};
    }
    const result = v.safeParse(schema, object, {abortEarly: true});
    return result.success ? {outcome: 'valid', type: object.t, message: result.output} : {outcome: 'invalid'};
}

/** Returns true for a `parseDatagram` result that counts as a dropped datagram. An unknown type is ignored without being counted. */
export function isMalformed({outcome}) {
    return outcome === 'invalid' || outcome === 'notJsonObject';
}

/** Returns what a valid `hello` says about its simulator, with the defaults of absent fields. */
export function describeSimulator(hello) {
    return {
        name: hello.name,
        simVersion: hello.sim,
        installationId: hello.installationId || null,
        pluginVersion: hello.pluginVersion ?? null,
        protocolVersion: hello.protocolVersion ?? 1,
        aircraftKey: hello.acf || null,
        usesDefaultFms: hello.usesDefaultFms ?? true,
        positions: hello.positions ? POSITIONS.filter((position) => hello.positions.includes(position)) : null,
        unavailableKeyIds: hello.unavailableKeyIds ?? [],
    };
}
