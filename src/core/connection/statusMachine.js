import {BehaviorSubject, defer, EMPTY, first, repeat, switchMap, tap, timer} from 'rxjs';

const STALE_TIMEOUT_MS = 3000;
const LOST_TIMEOUT_MS = 10000;

const SILENCE_TRANSITIONS = {
    connecting: {silenceMs: LOST_TIMEOUT_MS, nextStatus: 'lost'},
    connected: {silenceMs: STALE_TIMEOUT_MS, nextStatus: 'stale'},
    stale: {silenceMs: LOST_TIMEOUT_MS, nextStatus: 'lost'},
};

// After `lost` the kept frame may be outdated, so only a new frame means `connected`.
const PACKET_TRANSITIONS = {stale: 'connected', lost: 'connecting'};

/** The status of the connection to one host. The silence transitions run while `timeouts$` has a subscriber. */
export function createStatusMachine({scheduler, clock}) {
    const status$ = new BehaviorSubject('connecting');
    let lastPacketAtMs = clock.getTimeMs();

    const getSilenceMs = () => clock.getTimeMs() - lastPacketAtMs;

    function setStatus(status) {
        if (status !== status$.value) {
            status$.next(status);
        }
    }

    // The timer is restarted when it expires instead of on every packet.
    function observeTransition({silenceMs, nextStatus}) {
        return defer(() => timer(silenceMs - getSilenceMs(), scheduler)).pipe(
            repeat(),
            first(() => getSilenceMs() >= silenceMs),
            tap(() => setStatus(nextStatus)),
        );
    }

    return {
        status$,
        timeouts$: status$.pipe(switchMap((status) => (status in SILENCE_TRANSITIONS ? observeTransition(SILENCE_TRANSITIONS[status]) : EMPTY))),
        getSilenceMs,
        resetStatus(status) {
            lastPacketAtMs = clock.getTimeMs();
            setStatus(status);
        },
        recordPacket() {
            lastPacketAtMs = clock.getTimeMs();
            setStatus(PACKET_TRANSITIONS[status$.value] ?? status$.value);
        },
        recordFrame: () => setStatus('connected'),
    };
}
