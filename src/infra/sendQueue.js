export const SEND_TIMEOUT_MS = 1000;
export const MAX_QUEUED_DATAGRAM_COUNT = 256;

/**
 * Passes datagrams to `sendDatagram(datagram, onSent)` one at a time, which keeps them in order and bounds the native backlog.
 * A full queue drops its oldest datagram. `onTimeout` reports a send that never completed, after which nothing more is sent.
 */
export function createSendQueue({scheduler, sendDatagram, onTimeout}) {
    const datagrams = [];
    let timeout = null;
    let hasTimedOut = false;
    let onDrained = null;

    function handleTimeout() {
        hasTimedOut = true;
        datagrams.length = 0;
        onTimeout();
        sendNext();
    }

    function handleSent() {
        if (!hasTimedOut) {
            timeout.unsubscribe();
            sendNext();
        }
    }

    function sendNext() {
        if (datagrams.length === 0) {
            timeout = null;
            onDrained?.();
            return;
        }
        timeout = scheduler.schedule(handleTimeout, SEND_TIMEOUT_MS);
        sendDatagram(datagrams.shift(), handleSent);
    }

    return {
        enqueue(datagram) {
            if (hasTimedOut || onDrained) {
                return;
            }
            datagrams.push(datagram);
            if (datagrams.length > MAX_QUEUED_DATAGRAM_COUNT) {
                datagrams.shift();
            }
            if (!timeout) {
                sendNext();
            }
        },
        /** Refuses further datagrams, and calls `callback` once the queued ones have left or timed out. Later calls have no effect. */
        close(callback) {
            if (onDrained) {
                return;
            }
            onDrained = callback;
            if (!timeout) {
                callback();
            }
        },
    };
}
