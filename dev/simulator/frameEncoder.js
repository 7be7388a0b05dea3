import {decodeStyle} from 'core/protocol/cellEncoding';
import {MAX_PAYLOAD_BYTES} from 'core/protocol/constants';
import {COLUMN_COUNT} from './pageMarkup';

function encodeRowParts(header, frame, rowsPerPart) {
    const partCount = Math.max(1, Math.ceil(frame.rows.length / rowsPerPart));
    return Array.from({length: partCount}, (_, partIndex) => {
        const slicePart = (values) => frame.rows.map((row, rowIndex) => values?.[rowIndex] ?? '').slice(partIndex * rowsPerPart, (partIndex + 1) * rowsPerPart);
        const effects = slicePart(frame.effects);
        return JSON.stringify({
            ...header,
            ...(partCount > 1 && {part: partIndex + 1, of: partCount}),
            rows: slicePart(frame.rows),
            styles: slicePart(frame.styles),
            effects: effects.some(Boolean) ? effects : undefined,
        });
    });
}

function encodeVersion2(header, frame) {
    for (let partCount = 1; ; partCount++) {
        const rowsPerPart = Math.max(1, Math.ceil(frame.rows.length / partCount));
        const texts = encodeRowParts(header, frame, rowsPerPart);
        if (rowsPerPart === 1 || texts.every((text) => Buffer.byteLength(text) <= MAX_PAYLOAD_BYTES)) {
            return texts;
        }
    }
}

/** Converts version 2 `rows` and `styles` to version 1 `lines` of `columnCount` cells each. */
export function decodeRows({rows, styles}, columnCount) {
    return rows.map((row, rowIndex) => {
        const characters = Array.from(row);
        return Array.from({length: columnCount}, (_, columnIndex) => ({
            ch: characters[columnIndex] ?? ' ',
            ...decodeStyle(styles[rowIndex][columnIndex] ?? '0'),
        }));
    });
}

function encodeVersion1(header, frame) {
    const lines = decodeRows({rows: frame.rows, styles: frame.rows.map((row, rowIndex) => frame.styles?.[rowIndex] ?? '')}, COLUMN_COUNT);
    return lines.map((cells, rowIndex) => JSON.stringify({...header, part: rowIndex + 1, of: lines.length, lines: [cells]}));
}

/** Returns the datagrams that carry `frame`, which has the shape of the app's frames. `specFieldsOnly` omits every added field. */
export function encodeFrame(frame, {protocolVersion, generation, specFieldsOnly = false}) {
    const header = {t: frame.kind, pos: frame.position, seq: frame.seq, generation: specFieldsOnly ? undefined : generation};
    if (frame.isSupported === false) {
        return specFieldsOnly ? [] : [JSON.stringify({...header, status: 'unsupported'})];
    }
    if (frame.kind === 'ins') {
        const {left, right, wptDisplay, lamps, selector, thumbwheel, rows} = frame;
        return [JSON.stringify({...header, left, right, wptDisplay, lights: lamps, ...(!specFieldsOnly && {selector, thumbwheel, rows})})];
    }
    return (protocolVersion >= 2 ? encodeVersion2 : encodeVersion1)({...header, ann: frame.lamps}, frame);
}
