import {isJsonEqual} from 'core/equality';
import {encodeLines} from './cellEncoding';

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]/g;

/** A line break or tab in a row would shift the cells after it. */
function replaceControlCharacters(text) {
    return text.replace(CONTROL_CHARACTERS, ' ');
}

/** Converts a valid `cdu` message of either version to a frame. For a part, the frame holds only that part's rows. */
export function decodeCduMessage(message) {
    const {rows, styles, effects} = message.rows ? message : encodeLines(message.lines ?? []);
    return {
        kind: 'cdu',
        position: message.pos,
        seq: message.seq,
        isSupported: message.status !== 'unsupported',
        rows: rows.map(replaceControlCharacters),
        styles: styles ?? rows.map(() => ''),
        effects: effects ?? rows.map(() => ''),
        lamps: message.ann,
    };
}

/** Converts a valid `ins` message to a frame. */
export function decodeInsMessage(message) {
    return {
        kind: 'ins',
        position: message.pos,
        seq: message.seq,
        isSupported: message.status !== 'unsupported',
        left: replaceControlCharacters(message.left ?? ''),
        right: replaceControlCharacters(message.right ?? ''),
        wptDisplay: message.wptDisplay,
        lamps: message.lights,
        selector: message.selector ?? null,
        thumbwheel: message.thumbwheel ?? null,
        rows: message.rows?.map(replaceControlCharacters) ?? null,
    };
}

/** Concatenates the decoded parts of one CDU frame, given in part order. */
export function joinParts(parts) {
    return {
        ...parts[0],
        rows: parts.flatMap((part) => part.rows),
        styles: parts.flatMap((part) => part.styles),
        effects: parts.flatMap((part) => part.effects),
    };
}

/** Returns true if two frames differ at most in `seq`. */
export function hasSameContent(first, second) {
    return isJsonEqual({...first, seq: 0}, {...second, seq: 0});
}
