import {catchError, concat, defer, exhaustMap, filter, map, merge, of, race, switchMap, take, timer} from 'rxjs';

const MAX_RECORDING_MS = 30 * 60 * 1000;
const MIN_FREE_STORAGE_BYTES = 200 * 1000 * 1000;

const STORAGE_CHECK_INTERVAL_MS = 5000;

// A failed reading must not end a recording, so it counts as enough storage.
function checkIsStorageLow(device) {
    return defer(() => device.getFreeStorageBytes()).pipe(
        map((freeBytes) => freeBytes < MIN_FREE_STORAGE_BYTES),
        catchError(() => of(false)),
    );
}

function observeStopReason({screenRecorder, device, scheduler}, stopRequests$) {
    const lowStorage$ = timer(STORAGE_CHECK_INTERVAL_MS, STORAGE_CHECK_INTERVAL_MS, scheduler).pipe(
        exhaustMap(() => checkIsStorageLow(device)),
        filter(Boolean),
    );
    return race(
        stopRequests$.pipe(map(() => 'requested')),
        timer(MAX_RECORDING_MS, scheduler).pipe(map(() => 'timeLimit')),
        lowStorage$.pipe(map(() => 'lowStorage')),
        screenRecorder.interruptions$.pipe(map(() => 'interrupted')),
    ).pipe(take(1));
}

function finishRecording(screenRecorder, stopReason) {
    const result$ = defer(() => screenRecorder.stopRecording()).pipe(
        map((recording) => ({status: 'finished', stopReason, recording})),
        catchError(() => of({status: 'failed', failure: 'stopFailed'})),
    );
    return concat(of({status: 'stopping'}), result$);
}

function runRecording(services, options, stopRequests$) {
    const {screenRecorder, scheduler} = services;
    return defer(() => screenRecorder.startRecording(options)).pipe(
        switchMap(() => {
            const ending$ = observeStopReason(services, stopRequests$).pipe(switchMap((stopReason) => finishRecording(screenRecorder, stopReason)));
            return merge(ending$, of({status: 'recording', startedAtMs: scheduler.now()}));
        }),
        catchError((error) => of({status: 'failed', failure: error.code === 'denied' ? 'denied' : 'startFailed'})),
    );
}

/**
 * Records the screen once, with the recorder's `options`. Emits `starting`, `recording` (with `startedAtMs`) and
 * `stopping`, and completes after `finished` (with `stopReason` and `recording`) or `failed` (with `failure`).
 */
export function recordScreen(services, options, stopRequests$) {
    const run$ = checkIsStorageLow(services.device).pipe(
        switchMap((isStorageLow) => (isStorageLow ? of({status: 'failed', failure: 'lowStorage'}) : runRecording(services, options, stopRequests$))),
    );
    return concat(of({status: 'starting'}), run$);
}

/** Formats a duration as `mm:ss`. */
export function formatDuration(durationS) {
    const wholeSeconds = Math.max(Math.floor(durationS), 0);
    return [Math.floor(wholeSeconds / 60), wholeSeconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
