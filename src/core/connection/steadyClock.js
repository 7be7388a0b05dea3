import {interval, map, share} from 'rxjs';

const TICK_INTERVAL_MS = 250;
const MAX_STEP_MS = 1000;

/**
 * A monotonic clock on top of `scheduler.now()`, which is a wall clock and can jump in both directions.
 * While `ticks$` has a subscriber, readings are at most one tick apart, so a negative or much larger step is a jump.
 * A jump counts as half a tick. So does a suspension of the app, which looks the same.
 */
export function createSteadyClock(scheduler) {
    let lastWallTimeMs = scheduler.now();
    let steadyTimeMs = 0;

    function getTimeMs() {
        const wallTimeMs = scheduler.now();
        const stepMs = wallTimeMs - lastWallTimeMs;
        lastWallTimeMs = wallTimeMs;
        steadyTimeMs += stepMs >= 0 && stepMs <= MAX_STEP_MS ? stepMs : TICK_INTERVAL_MS / 2;
        return steadyTimeMs;
    }

    return {getTimeMs, ticks$: interval(TICK_INTERVAL_MS, scheduler).pipe(map(getTimeMs), share())};
}
