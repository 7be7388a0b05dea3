import * as v from 'valibot';
import {DEFAULT_PLUGIN_PORT} from 'core/protocol/constants';
import {portSchema} from 'core/protocol/messages';

const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
// Whitespace, and the zero-width and direction marks that pasted text can carry.
const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e]+/g;
// Dot, comma, and their ideographic forms.
const OCTET_SEPARATOR = /[.,\u3001\u3002\uff61]/;
const FIRST_MULTICAST_OCTET = 224;

function normalizeText(text) {
    return text
        .replace(FULL_WIDTH_CHARACTERS, (character) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
        .replace(INVISIBLE_CHARACTERS, ' ');
}

const decimalSchema = v.pipe(v.string(), v.trim(), v.digits(), v.transform(Number));
const portTextSchema = v.pipe(decimalSchema, portSchema);

/** Excludes 0.0.0.0/8, multicast, the reserved range with 255.255.255.255, and the broadcast address of a 192.168.x.0/24 home network. */
function isUnicastAddress([first, second, , last]) {
    return first > 0 && first < FIRST_MULTICAST_OCTET && !(first === 192 && second === 168 && last === 255);
}

const addressTextSchema = v.pipe(
    v.string(),
    v.transform((text) => text.split(OCTET_SEPARATOR)),
    v.strictTuple(new Array(4).fill(v.pipe(decimalSchema, v.maxValue(255)))),
    v.check(isUnicastAddress),
    v.transform((octets) => octets.join('.')),
);

function parseOrNull(schema, text) {
    const result = v.safeParse(schema, text, {abortEarly: true});
    return result.success ? result.output : null;
}

/** Returns the port (1 to 65535) in typed `text`, or null. */
export function parsePort(text) {
    return parseOrNull(portTextSchema, normalizeText(text));
}

/**
 * Parses a typed or pasted IPv4 address. Leading zeros are decimal. A `:port` suffix of `addressText` overrides `portText`,
 * and a blank `portText` selects the plugin's default port.
 */
export function parseManualAddress({addressText, portText}) {
    const [hostText, ...portSuffixes] = normalizeText(addressText).split(':');
    const suffixPort = portSuffixes.length === 1 ? parsePort(portSuffixes[0]) : null;
    const address = portSuffixes.length === 0 || suffixPort !== null ? parseOrNull(addressTextSchema, hostText) : null;
    const port = suffixPort ?? (portText.trim() === '' ? DEFAULT_PLUGIN_PORT : parsePort(portText));
    return {
        endpoint: address !== null && port !== null ? {address, port} : null,
        isAddressValid: address !== null,
        isPortValid: port !== null,
    };
}
