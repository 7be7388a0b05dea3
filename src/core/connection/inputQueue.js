import {interval} from 'rxjs';
import {INPUT_TIMEOUT_MS} from 'core/protocol/constants';
import {createInputStream} from './inputStream';

// A dataref key takes two simulator frames, and X-Plane runs in real time down to 20 fps.
const TYPING_INTERVAL_MS = 100;

export const MAX_PENDING_COUNT = 128;

const isRelease = (input) => input.action === 'release';

/**
 * All input of one socket, in call order. Version 2 input is sent at once, and the plugin's acknowledgements pace it.
 * Version 1 has none, so a run of `typeKeys` waits in a backlog that is paced here, and later input waits behind it.
 *
 * @param isAcknowledged Returns true when input uses version 2.
 * @param sendText Returns false when there is no open socket.
 * @param onDiscard Called when keys or knob steps are dropped without an acknowledgement.
 */
export function createInputQueue({scheduler, clock, sendText, isAcknowledged, getStamp, onDiscard}) {
    const heldKeys = new Set();
    let stream = openStream();
    let backlog = [];
    let typingTimer = null;
    let lastLegacySeq = 0;

    function openStream() {
        return createInputStream({scheduler, clock, sendText, getStamp, onTimeout: discardInput});
    }

    function stopTyping() {
        typingTimer?.unsubscribe();
        typingTimer = null;
    }

    function discardInput(refusedInputs = []) {
        const discardedInputs = [...stream.close(), ...backlog, ...refusedInputs];
        stream = openStream();
        backlog = [];
        stopTyping();
        // The plugin releases a held key by itself, so a lost release costs the pilot nothing.
        if (!discardedInputs.every(isRelease)) {
            onDiscard();
        }
    }

    function sendLegacyInput(input) {
        lastLegacySeq = Math.max(lastLegacySeq + 1, Math.floor(scheduler.now()));
        if (!sendText(JSON.stringify({...input, action: undefined, seq: lastLegacySeq}))) {
            discardInput([input]);
        }
    }

    function sendInput(input) {
        if (isAcknowledged()) {
            stream.sendInput(input);
        } else if (!isRelease(input)) {
            sendLegacyInput(input);
        }
    }

    function sendNextTypedInput() {
        if (backlog.length === 0) {
            stopTyping();
        } else {
            sendInput(backlog.shift());
        }
    }

    function appendToBacklog(inputs) {
        backlog.push(...inputs);
        if (typingTimer === null) {
            typingTimer = interval(TYPING_INTERVAL_MS, scheduler).subscribe(sendNextTypedInput);
            sendNextTypedInput();
        }
    }

    function submitInputs(inputs, {isPaced = false} = {}) {
        const isFull = stream.getUnacknowledgedCount() + backlog.length + inputs.length > MAX_PENDING_COUNT;
        // An EXEC must not fire long after it was pressed.
        const wouldStartLate = backlog.length * TYPING_INTERVAL_MS > INPUT_TIMEOUT_MS;
        if (isFull || wouldStartLate) {
            discardInput(inputs);
        } else if (isPaced || backlog.length > 0) {
            appendToBacklog(inputs);
        } else {
            inputs.forEach(sendInput);
        }
    }

    const submitInput = (input) => submitInputs([input]);

    return {
        pressKey({position, keyId, isHoldable}) {
            const isHeld = isHoldable && isAcknowledged();
            if (isHeld) {
                heldKeys.add(`${position}/${keyId}`);
            }
            submitInput({t: 'key', pos: position, k: keyId, action: isHeld ? 'press' : undefined});
        },
        releaseKey({position, keyId}) {
            if (heldKeys.delete(`${position}/${keyId}`)) {
                submitInput({t: 'key', pos: position, k: keyId, action: 'release'});
            }
        },
        turnKnob: ({position, knobId, knobPosition, stepCount}) => submitInput({t: 'knob', pos: position, k: knobId, knobPosition, stepCount}),
        typeKeys({position, keyIds}) {
            const inputs = keyIds.map((keyId) => ({t: 'key', pos: position, k: keyId}));
            submitInputs(inputs, {isPaced: !isAcknowledged()});
        },
        handleAck: (ack) => stream.handleAck(ack),
        sendWaitingInput: () => stream.sendWaitingInput(),
        discardInput,
    };
}
