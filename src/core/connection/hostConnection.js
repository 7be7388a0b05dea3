import {BehaviorSubject, catchError, defer, EMPTY, filter, finalize, ignoreElements, map, merge, repeat, takeUntil, tap, timer} from 'rxjs';
import {distinctUntilJsonChanged, isSameEndpoint} from 'core/equality';
import {PROTOCOL_VERSION} from 'core/protocol/constants';
import {canUseSockets} from './environment';
import {createSession} from './session';
import {createSimulatorState} from './simulatorState';
import {createStatusMachine} from './statusMachine';
import {createSteadyClock} from './steadyClock';
import {createTrafficMeter} from './trafficMeter';

const RETRY_INTERVAL_MS = 2000;

/**
 * The connection to one chosen host across sockets and addresses.
 *
 * @param discovery$ A BehaviorSubject of the results of `discoverHosts`.
 * @param subscriptions$ A BehaviorSubject of `[{position, unitType}]`.
 */
export function createHostConnection({udp, scheduler, target, discovery$, subscriptions$, onDroppedDatagram, onInputDiscarded}) {
    const clock = createSteadyClock(scheduler);
    const state = createSimulatorState();
    const statusMachine = createStatusMachine({scheduler, clock});
    const trafficMeter = createTrafficMeter();
    // The endpoint that the pilot chose, then the last one that answered.
    const endpoint$ = new BehaviorSubject({address: target.address, port: target.port});
    let installationId = target.installationId ?? null;
    let inputQueue = null;

    const getReportedInstallationId = () => state.description$.value?.installationId ?? null;

    function getAnnouncedEndpoints() {
        installationId ??= getReportedInstallationId();
        return discovery$.value.hosts.find(({id}) => id === installationId)?.endpoints ?? [];
    }

    /** Returns the endpoint to try after `endpoint`, which is the same one if the host has no other. */
    function getNextEndpoint(endpoint) {
        const announcedEndpoints = getAnnouncedEndpoints().filter((announced) => !isSameEndpoint(announced, endpoint$.value));
        const candidates = [endpoint$.value, ...announcedEndpoints];
        return candidates[(candidates.findIndex((candidate) => isSameEndpoint(candidate, endpoint)) + 1) % candidates.length];
    }

    /** Another plugin may have taken over the address. It counts as a reinstallation, unless the chosen one announces itself elsewhere. */
    function isOtherInstallation(endpoint) {
        const announcedEndpoints = getAnnouncedEndpoints();
        const isAnnouncedElsewhere = announcedEndpoints.length > 0 && !announcedEndpoints.some((announced) => isSameEndpoint(announced, endpoint));
        return isAnnouncedElsewhere && ![null, installationId].includes(getReportedInstallationId());
    }

    function shouldReplaceSocket({endpoint, openedAtMs, hasAnswered}) {
        if (hasAnswered && isOtherInstallation(endpoint)) {
            return true;
        }
        const status = statusMachine.status$.value;
        const isRetrying = status === 'stale' ? !isSameEndpoint(getNextEndpoint(endpoint), endpoint) : status !== 'connected';
        return isRetrying && Math.min(statusMachine.getSilenceMs(), clock.getTimeMs() - openedAtMs) >= RETRY_INTERVAL_MS;
    }

    function observeAnnouncements(endpoint) {
        return discovery$.pipe(
            map(({hosts}) => hosts.find(({endpoints}) => endpoints.some((announced) => isSameEndpoint(announced, endpoint)))?.description),
            filter(Boolean),
            distinctUntilJsonChanged(),
        );
    }

    /** Runs one session, and completes when its socket is to be replaced. */
    function runAttempt(attempt, engine) {
        const {endpoint} = attempt;
        const listener = {
            onPacket() {
                if (!attempt.hasAnswered) {
                    attempt.hasAnswered = true;
                    endpoint$.next(endpoint);
                }
                trafficMeter.recordPacket();
                statusMachine.recordPacket();
            },
            onFrame: statusMachine.recordFrame,
            onPong: trafficMeter.recordPong,
            onDroppedDatagram,
            onInputDiscarded,
        };
        const session = createSession({udp, scheduler, clock, endpoint, engine, subscriptions$, state, listener});
        inputQueue = session.inputQueue;
        return merge(session.run$, observeAnnouncements(endpoint).pipe(tap(session.handleAnnouncement))).pipe(
            finalize(() => {
                inputQueue = null;
            }),
            catchError(() => {
                attempt.hasSocketFailed = true;
                return timer(attempt.hasAnswered ? 0 : RETRY_INTERVAL_MS, scheduler);
            }),
            takeUntil(clock.ticks$.pipe(filter(() => shouldReplaceSocket(attempt)))),
        );
    }

    function runAttempts(engine) {
        let attempt = null;
        return defer(() => {
            if (attempt?.hasAnswered && isOtherInstallation(attempt.endpoint)) {
                statusMachine.resetStatus('connecting');
                state.clearFrames();
                state.setDescription(null);
            }
            const isEndpointReachable = attempt === null || (attempt.hasAnswered && attempt.hasSocketFailed);
            const endpoint = isEndpointReachable ? endpoint$.value : getNextEndpoint(attempt.endpoint);
            attempt = {endpoint, openedAtMs: clock.getTimeMs(), hasAnswered: false, hasSocketFailed: false};
            return runAttempt(attempt, engine);
        }).pipe(repeat());
    }

    return {
        status$: statusMachine.status$,
        endpoint$,
        description$: state.description$,
        frames$: state.frames$,
        dropFrames: state.dropFrames,
        /** Returns null while there is no socket. */
        getInputQueue: () => inputQueue,
        isSameHost: (other) => (other.installationId && installationId ? other.installationId === installationId : isSameEndpoint(other, endpoint$.value)),
        /** Keeps a socket open while subscribed, if `environment` allows one. Emits nothing. */
        runConnection({engine, environment}) {
            return defer(() => {
                statusMachine.resetStatus(environment.access === 'available' ? 'connecting' : 'lost');
                return canUseSockets(environment) ? merge(clock.ticks$, statusMachine.timeouts$, runAttempts(engine)) : EMPTY;
            }).pipe(ignoreElements());
        },
        /** Until the host has said or sent anything, the configured `engine` counts as the one in use. */
        takeStatistics(engine) {
            const description = state.description$.value;
            const isLegacyPlugin = description ? description.protocolVersion < PROTOCOL_VERSION : Object.keys(state.frames$.value).length > 0;
            return {...trafficMeter.takeSample(), silenceS: Math.floor(statusMachine.getSilenceMs() / 1000), engine: isLegacyPlugin ? 'legacy' : engine};
        },
    };
}
