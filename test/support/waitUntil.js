import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Resolves with the first truthy result of `getResult`. The long default timeout only matters when a test fails. */
export async function waitUntil(getResult, {timeoutMs = 20000} = {}) {
    const deadlineMs = performance.now() + timeoutMs;
    for (;;) {
        const result = getResult();
        if (result) {
            return result;
        }
        if (performance.now() > deadlineMs) {
            throw new Error(`Condition not met within ${timeoutMs} ms: ${getResult}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}
