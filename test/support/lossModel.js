const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 4;

/** Returns a function of uniform numbers in [0, 1) from the MINSTD generator. `seed` is a non-negative integer. */
export function createRandom(seed) {
    let state = (seed % (MODULUS - 1)) + 1;
    function getRandom() {
        state = (state * MULTIPLIER) % MODULUS;
        return (state - 1) / (MODULUS - 1);
    }
    // The first outputs of a small seed are close to 0.
    Array.from({length: WARM_UP_COUNT}, getRandom);
    return getRandom;
}

export const BAD_WIFI = {lossRate: 0.2, duplicateRate: 0.1, jitterMs: 30};

/** Returns a function that gives the delay in ms of each copy of the next datagram: none if it is lost, two if it is duplicated. */
export function createLossModel({lossRate, duplicateRate, jitterMs, seed}) {
    const getRandom = createRandom(seed);
    return function getDelaysMs() {
        if (getRandom() < lossRate) {
            return [];
        }
        return Array.from({length: getRandom() < duplicateRate ? 2 : 1}, () => getRandom() * jitterMs);
    };
}
