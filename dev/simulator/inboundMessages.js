import * as v from 'valibot';
import {MAX_PAYLOAD_BYTES, POSITIONS} from 'core/protocol/constants';
import {parseJsonObject} from 'core/protocol/messages';

const inputEntries = {
    pos: v.picklist(POSITIONS),
    k: v.pipe(v.string(), v.regex(/^[A-Z0-9_]{1,32}$/)),
    seq: v.optional(v.pipe(v.number(), v.safeInteger())),
    streamId: v.optional(v.string()),
    generation: v.optional(v.number()),
    pressedAtMs: v.optional(v.number()),
};

const messageSchema = v.variant('t', [
    v.looseObject({t: v.literal('sub'), pos: v.picklist(POSITIONS), protocolVersion: v.optional(v.number())}),
    v.looseObject({t: v.literal('key'), ...inputEntries, action: v.optional(v.picklist(['press', 'release']))}),
    v.looseObject({t: v.literal('knob'), ...inputEntries, knobPosition: v.string()}),
    v.looseObject({t: v.literal('ping'), sentAtMs: v.number()}),
]);

/** Returns the message of an app in `text`, or null if it is malformed, oversized or of an unknown type. */
export function parseAppDatagram(text) {
    const object = Buffer.byteLength(text) <= MAX_PAYLOAD_BYTES ? parseJsonObject(text) : null;
    return v.is(messageSchema, object) ? object : null;
}
