import {Subscription} from 'rxjs';

const START_TIME_MS = Date.UTC(2030, 0, 1);
const MICROTASK_DEPTH = 4;

async function flushMicrotasks() {
    for (let depth = 0; depth < MICROTASK_DEPTH; depth++) {
        await null;
    }
}

/**
 * An rxjs scheduler on a virtual clock. Unlike rxjs's `VirtualTimeScheduler`, it lets promises settle between timers,
 * has a wall clock that can jump, and does not retain the past executions of an interval.
 */
export function createVirtualScheduler() {
    const queue = [];
    let elapsedMs = 0;

    function schedule(work, delayMs, state) {
        let entry = null;
        const dequeueEntry = () => queue.includes(entry) && queue.splice(queue.indexOf(entry), 1);
        const action = new Subscription(dequeueEntry);
        action.schedule = (nextState, nextDelayMs = 0) => {
            if (!action.closed) {
                dequeueEntry();
                entry = {dueMs: elapsedMs + Math.max(0, nextDelayMs), run: () => work.call(action, nextState)};
                queue.splice(queue.findLastIndex(({dueMs}) => dueMs <= entry.dueMs) + 1, 0, entry);
            }
            return action;
        };
        return action.schedule(state, delayMs);
    }

    return {
        schedule,
        now: () => START_TIME_MS + elapsedMs,
        getPendingCount: () => queue.length,
        /** Runs every timer that is due within `durationMs`. */
        async advanceTime(durationMs) {
            const endMs = elapsedMs + durationMs;
            await flushMicrotasks();
            while (queue.length > 0 && queue[0].dueMs <= endMs) {
                const entry = queue.shift();
                elapsedMs = entry.dueMs;
                entry.run();
                await flushMicrotasks();
            }
            elapsedMs = endMs;
        },
        /** Returns a scheduler with the same timers whose `now()` can be shifted independently. */
        createDeviceScheduler() {
            let offsetMs = 0;
            return {schedule, now: () => START_TIME_MS + elapsedMs + offsetMs, shiftWallClock: (shiftMs) => (offsetMs += shiftMs)};
        },
    };
}
