import {INPUT_TIMEOUT_MS} from 'core/protocol/constants';

const MAX_HISTORY_SIZE = 256;
const HOLD_TIMEOUT_MS = 3000;

function setBounded(map, key, value) {
    map.delete(key);
    map.set(key, value);
    if (map.size > MAX_HISTORY_SIZE) {
        map.delete(map.keys().next().value);
    }
}

/** The plugin's side of both input protocols for one `aircraft`. `onExecute` receives each input after the unit has taken it. */
export function createInputReceiver({scheduler, aircraft, onExecute}) {
    const acceptedSeqByStreamId = new Map();
    const recentLegacyInputs = new Map();
    const holdByPosition = new Map();

    function releaseHeldKey(position) {
        const hold = holdByPosition.get(position);
        if (hold) {
            holdByPosition.delete(position);
            hold.timer.unsubscribe();
            aircraft.getUnit(position).releaseKey?.(hold.keyId, scheduler.now() - hold.pressedAtMs);
            onExecute({position, keyId: hold.keyId, action: 'release'});
        }
    }

    function executeInput({t, pos: position, k: keyId, action, knobPosition}) {
        releaseHeldKey(position);
        const unit = aircraft.getUnit(position);
        if (t === 'knob') {
            unit.turnKnob?.(keyId, knobPosition);
            onExecute({position, keyId, knobPosition});
        } else if (action !== 'release') {
            if (action === 'press') {
                holdByPosition.set(position, {keyId, pressedAtMs: scheduler.now(), timer: scheduler.schedule(() => releaseHeldKey(position), HOLD_TIMEOUT_MS)});
            }
            unit.pressKey?.(keyId);
            onExecute({position, keyId, ...(action && {action})});
        }
    }

    return {
        receiveLegacyInput(message, clientId) {
            const inputId = `${clientId}/${message.seq}`;
            if (message.seq === undefined || !recentLegacyInputs.has(inputId)) {
                setBounded(recentLegacyInputs, inputId, true);
                executeInput({...message, action: undefined});
            }
        },
        /** Returns the highest `seq` of the message's stream that has been accepted in order. */
        receiveStreamInput(message, generation) {
            const acceptedSeq = acceptedSeqByStreamId.get(message.streamId) ?? 0;
            const isExpired = scheduler.now() - message.pressedAtMs > INPUT_TIMEOUT_MS;
            if (message.seq !== acceptedSeq + 1 || isExpired || (message.generation ?? generation) !== generation) {
                return acceptedSeq;
            }
            setBounded(acceptedSeqByStreamId, message.streamId, message.seq);
            executeInput(message);
            return message.seq;
        },
        releaseHeldKeys: () => [...holdByPosition.keys()].forEach(releaseHeldKey),
    };
}
