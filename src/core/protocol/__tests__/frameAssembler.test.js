import fc from 'fast-check';
import {encodeFrame} from '../../../../dev/simulator/frameEncoder';
import {MAX_PAYLOAD_BYTES} from '../constants';
import {createFrameAssembler, MAX_INCOMPLETE_FRAME_COUNT} from '../frameAssembler';
import {parseDatagram} from '../messages';

function setUpAssembler() {
    const onOversizedFrame = jest.fn();
    const assembler = createFrameAssembler({onOversizedFrame});
    function addText(text, nowMs = 0) {
        const {type, message} = parseDatagram(text);
        return assembler.addMessage(type, message, nowMs);
    }
    const addPart = (fields, nowMs) => addText(JSON.stringify({t: 'cdu', pos: 'pilot', seq: 1, rows: ['A'], ...fields}), nowMs);
    return {assembler, onOversizedFrame, addText, addPart};
}

test('returns a frame only when its last part arrives, with the rows in part order', () => {
    const {addPart} = setUpAssembler();
    expect(addPart({part: 2, of: 2, rows: ['B'], effects: ['1']})).toBeNull();
    expect(addPart({part: 2, of: 2, rows: ['B'], effects: ['1']})).toBeNull();
    expect(addPart({part: 1, of: 2})).toMatchObject({rows: ['A', 'B'], styles: ['', ''], effects: ['', '1']});
});

test('drops a lower seq of the same position only', () => {
    const {addPart} = setUpAssembler();
    addPart({seq: 5});
    expect(addPart({seq: 4})).toBeNull();
    expect(addPart({seq: 4, pos: 'copilot'})).toMatchObject({seq: 4});
});

test('accepts a lower seq 3 s after the last frame at or above the highest', () => {
    const {addPart} = setUpAssembler();
    addPart({seq: 5}, 0);
    addPart({seq: 5}, 1000);
    expect(addPart({seq: 0}, 3999)).toBeNull();
    expect(addPart({seq: 0}, 4000)).toMatchObject({seq: 0});
});

test('an incomplete frame does not block an older complete one', () => {
    const {addPart} = setUpAssembler();
    addPart({seq: 6, part: 1, of: 2});
    expect(addPart({seq: 5})).toMatchObject({seq: 5});
});

test('does not join parts that arrive 3 s apart', () => {
    const {addPart} = setUpAssembler();
    addPart({part: 1, of: 2}, 0);
    expect(addPart({part: 2, of: 2}, 3000)).toBeNull();
});

test('refuses parts that add up to more than 16 rows', () => {
    const {addPart, onOversizedFrame} = setUpAssembler();
    const rows = new Array(9).fill('A');
    addPart({part: 1, of: 2, rows});
    expect(addPart({part: 2, of: 2, rows})).toBeNull();
    expect(onOversizedFrame).toHaveBeenCalledTimes(1);
});

test('bounds the number of incomplete frames', () => {
    const {assembler, addPart} = setUpAssembler();
    for (let seq = 0; seq < 100; seq++) {
        addPart({seq, part: 1, of: 2});
    }
    expect(assembler.getIncompleteFrameCount('pilot')).toBe(MAX_INCOMPLETE_FRAME_COUNT);
});

describe('properties', () => {
    const createRowsArbitrary = (characters) =>
        fc.array(fc.string({unit: fc.constantFrom(...characters), minLength: 24, maxLength: 24}), {minLength: 14, maxLength: 14});
    const screenArbitrary = fc.record({rows: createRowsArbitrary('A1°☐←⬡'), styles: createRowsArbitrary('0369egu')});
    const versionArbitrary = fc.constantFrom(1, 2);
    const encodeScreen = (screen, seq, protocolVersion) =>
        encodeFrame({kind: 'cdu', position: 'pilot', seq, lamps: {exec: true}, ...screen}, {protocolVersion, generation: 1});

    test('a version 2 part fits one Ethernet frame', () => {
        fc.assert(
            fc.property(screenArbitrary, createRowsArbitrary('0123'), (screen, effects) => {
                const sizes = encodeScreen({...screen, effects}, 1, 2).map((text) => Buffer.byteLength(text));
                expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTES);
            }),
            {seed: 2},
        );
    });

    test('any loss, duplication and order yields only whole sent screens, in rising order, and a resend repairs it', () => {
        fc.assert(
            fc.property(
                fc.array(screenArbitrary, {minLength: 1, maxLength: 3}),
                versionArbitrary,
                fc.array(fc.nat(), {maxLength: 150, size: 'max'}),
                (screens, version, picks) => {
                    const {addText} = setUpAssembler();
                    const textsByScreen = screens.map((screen, seq) => encodeScreen(screen, seq, version));
                    const allTexts = textsByScreen.flat();
                    const receivedTexts = [...picks.map((pick) => allTexts[pick % allTexts.length]), ...textsByScreen.at(-1)];

                    const frames = receivedTexts.map((text) => addText(text)).filter(Boolean);

                    const seqs = frames.map(({seq}) => seq);
                    frames.forEach((frame) => expect(frame).toMatchObject({...screens[frame.seq]}));
                    expect(seqs).toEqual([...seqs].sort());
                    expect(seqs.at(-1)).toBe(screens.length - 1);
                },
            ),
            {seed: 3, numRuns: 60},
        );
    });
});
