import {MAX_ROW_COUNT, POSITIONS} from './constants';
import {decodeCduMessage, decodeInsMessage, joinParts} from './frames';
import {createHighWaterMark, ORDERING_TIMEOUT_MS} from './highWaterMark';

/** Incomplete frames kept for each position, so that the parts of consecutive frames may interleave. */
export const MAX_INCOMPLETE_FRAME_COUNT = 4;

function createPositionAssembler(onOversizedFrame) {
    const seqMark = createHighWaterMark();
    let incompleteFrames = [];

    function addPart(message, nowMs) {
        incompleteFrames = incompleteFrames.filter(({startedAtMs}) => nowMs - startedAtMs < ORDERING_TIMEOUT_MS);
        let entry = incompleteFrames.find(({seq, parts}) => seq === message.seq && parts.length === message.of);
        if (!entry) {
            entry = {seq: message.seq, parts: new Array(message.of).fill(null), startedAtMs: nowMs};
            incompleteFrames = [...incompleteFrames, entry].slice(-MAX_INCOMPLETE_FRAME_COUNT);
        }
        entry.parts[message.part - 1] = decodeCduMessage(message);
        if (entry.parts.includes(null)) {
            return null;
        }
        incompleteFrames = incompleteFrames.filter(({seq}) => seq > message.seq);
        const frame = joinParts(entry.parts);
        if (frame.rows.length > MAX_ROW_COUNT) {
            onOversizedFrame();
            return null;
        }
        return frame;
    }

    function addMessage(type, message, nowMs) {
        if (seqMark.isOutdated(message.seq, nowMs)) {
            return null;
        }
        const frame = type === 'ins' ? decodeInsMessage(message) : addPart(message, nowMs);
        if (frame) {
            seqMark.recordValue(message.seq, nowMs);
        }
        return frame;
    }

    return {addMessage, getIncompleteFrameCount: () => incompleteFrames.length};
}

/** Builds whole frames, in `seq` order for each position, from the valid `cdu` and `ins` messages of one generation. */
export function createFrameAssembler({onOversizedFrame}) {
    const assemblers = new Map(POSITIONS.map((position) => [position, createPositionAssembler(onOversizedFrame)]));

    return {
        /** Returns the frame that `message` completes, or null. */
        addMessage: (type, message, nowMs) => assemblers.get(message.pos).addMessage(type, message, nowMs),
        getIncompleteFrameCount: (position) => assemblers.get(position).getIncompleteFrameCount(),
    };
}
