import {INPUT_TIMEOUT_MS} from 'core/protocol/constants';

const STREAM_ID_LENGTH = 8;
// The plugin answers once per simulator frame, so the first timeout allows for one frame and a round trip.
const FIRST_RETRANSMIT_DELAY_MS = 35;
const RETRANSMIT_INTERVAL_MS = 25;
// Only the oldest inputs are sent again: the plugin cannot execute later ones before them.
const RETRANSMIT_WINDOW_SIZE = 8;

function createStreamId() {
    return Array.from({length: STREAM_ID_LENGTH}, () => Math.floor(Math.random() * 36).toString(36)).join('');
}

/**
 * One version 2 input stream: numbers each input and sends it until it is acknowledged.
 *
 * @param getStamp Maps the local time of a press to `{generation, pressedAtMs}`, or to null while the plugin's clock is
 *     unknown. Input then waits for `sendWaitingInput`. An input is stamped once, so a retransmission never looks newer.
 * @param onTimeout Called when the oldest unacknowledged input reaches `INPUT_TIMEOUT_MS`. The caller closes the stream.
 */
export function createInputStream({scheduler, clock, sendText, getStamp, onTimeout}) {
    const streamId = createStreamId();
    let nextSeq = 1;
    let entries = [];
    let retransmitTimer = null;

    function sendEntry(entry) {
        if (entry.text === null) {
            const stamp = getStamp(entry.pressedAtMs);
            if (stamp === null) {
                return;
            }
            entry.text = JSON.stringify({...entry.input, seq: entry.seq, streamId, ...stamp});
        }
        sendText(entry.text);
    }

    function scheduleRetransmission(delayMs) {
        retransmitTimer = scheduler.schedule(retransmitEntries, delayMs);
    }

    function cancelRetransmission() {
        retransmitTimer?.unsubscribe();
        retransmitTimer = null;
    }

    function retransmitEntries() {
        const remainingMs = entries[0].pressedAtMs + INPUT_TIMEOUT_MS - clock.getTimeMs();
        if (remainingMs <= 0) {
            onTimeout();
            return;
        }
        scheduleRetransmission(Math.min(RETRANSMIT_INTERVAL_MS, remainingMs));
        entries.slice(0, RETRANSMIT_WINDOW_SIZE).forEach(sendEntry);
    }

    return {
        sendInput(input) {
            const entry = {input, seq: nextSeq++, pressedAtMs: clock.getTimeMs(), text: null};
            entries.push(entry);
            sendEntry(entry);
            if (retransmitTimer === null && entries.length > 0) {
                scheduleRetransmission(FIRST_RETRANSMIT_DELAY_MS);
            }
        },
        sendWaitingInput: () => entries.filter(({text}) => text === null).forEach(sendEntry),
        handleAck(ack) {
            if (ack.streamId === streamId && ack.seq < nextSeq) {
                entries = entries.filter(({seq}) => seq > ack.seq);
            }
            if (entries.length === 0) {
                cancelRetransmission();
            }
        },
        getUnacknowledgedCount: () => entries.length,
        /** Returns the inputs that were not acknowledged. */
        close() {
            cancelRetransmission();
            return entries.splice(0).map(({input}) => input);
        },
    };
}
