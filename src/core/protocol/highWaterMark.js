/** How long a `seq` or `generation` is remembered without being confirmed by a message. */
export const ORDERING_TIMEOUT_MS = 3000;

/**
 * Tracks the highest value of a counter in order to reject reordered messages.
 * The mark expires, so that a sender whose counter restarted is not rejected forever.
 */
export function createHighWaterMark() {
    let highestValue = -Infinity;
    let recordedAtMs = -Infinity;

    return {
        isOutdated: (value, nowMs) => value < highestValue && nowMs - recordedAtMs < ORDERING_TIMEOUT_MS,
        recordValue(value, nowMs) {
            highestValue = value;
            recordedAtMs = nowMs;
        },
    };
}
