import {BehaviorSubject, combineLatest, distinctUntilChanged, EMPTY, filter, interval, map, of, Subject, Subscription, switchMap} from 'rxjs';
import {distinctUntilJsonChanged, isJsonEqual, isSameEndpoint} from 'core/equality';
import {discoverHosts, EMPTY_DISCOVERY} from './discovery';
import {canUseSockets, observeEnvironment} from './environment';
import {createHostConnection} from './hostConnection';
import {NO_FRAMES} from './simulatorState';

const STATISTICS_INTERVAL_MS = 1000;

// A plugin describes itself only in reply to `sub`, so there is always at least one subscription.
const DEFAULT_SUBSCRIPTIONS = [{position: 'pilot', unitType: 'fmc'}];

const IDLE_STATISTICS = {latencyMs: null, latencyHistoryMs: [], packetsPerSecond: 0, silenceS: 0};

function toHostRow({id, description: {installationId, name, simVersion, aircraftKey}, endpoints: [{address, port}]}) {
    return {id, installationId, name, address, port, simVersion, aircraftKey};
}

function toSimulator({name, simVersion, installationId, pluginVersion, aircraftKey, usesDefaultFms, positions, unavailableKeyIds}) {
    return {name, simVersion, installationId, pluginVersion, aircraftKey, usesDefaultFms, positions, unavailableKeyIds};
}

/**
 * The app's whole interface to simulators: discovery, one connection, its frames and its input. Nothing touches the
 * network before the first `configure`. Every `$` member except `inputFailures$` emits its current value on
 * subscription, and afterwards only on a change.
 */
export function createSimulatorLink({udp, network, isForeground$, scheduler}) {
    const configuration$ = new BehaviorSubject(null);
    const environment$ = new BehaviorSubject(null);
    const host$ = new BehaviorSubject(null);
    const subscriptions$ = new BehaviorSubject(DEFAULT_SUBSCRIPTIONS);
    const discovery$ = new BehaviorSubject(EMPTY_DISCOVERY);
    const statistics$ = new BehaviorSubject({...IDLE_STATISTICS, engine: 'modern', droppedDatagramCount: 0});
    const inputFailures$ = new Subject();
    const lifetime = new Subscription();
    let droppedDatagramCount = 0;

    function onDroppedDatagram() {
        droppedDatagramCount += 1;
    }

    function onInputDiscarded() {
        inputFailures$.next();
    }

    function selectSetting(name) {
        return configuration$.pipe(
            map((configuration) => configuration[name]),
            distinctUntilChanged(),
        );
    }

    function selectFromHost(name, idleValue) {
        return host$.pipe(
            switchMap((host) => host?.[name] ?? of(idleValue)),
            distinctUntilChanged(),
        );
    }

    function takeStatistics() {
        const {engine} = configuration$.value;
        return {...(host$.value?.takeStatistics(engine) ?? {...IDLE_STATISTICS, engine}), droppedDatagramCount};
    }

    function startLink() {
        const knownEnvironment$ = environment$.pipe(filter(Boolean));
        const discoveryResults$ = combineLatest([selectSetting('listenPort'), knownEnvironment$]).pipe(
            switchMap(([listenPort, environment]) =>
                canUseSockets(environment) ? discoverHosts({udp, scheduler, listenPort, onDroppedDatagram}) : of(EMPTY_DISCOVERY),
            ),
        );
        const connections$ = combineLatest([host$, selectSetting('engine'), knownEnvironment$]).pipe(
            switchMap(([host, engine, environment]) => host?.runConnection({engine, environment}) ?? EMPTY),
        );
        const statisticsSamples$ = knownEnvironment$.pipe(
            switchMap(({isForeground}) => (isForeground ? interval(STATISTICS_INTERVAL_MS, scheduler) : EMPTY)),
            map(takeStatistics),
        );
        statistics$.next(takeStatistics());
        lifetime.add(
            observeEnvironment({network, isForeground$})
                .pipe(distinctUntilJsonChanged())
                .subscribe((environment) => environment$.next(environment)),
        );
        lifetime.add(discoveryResults$.subscribe((result) => discovery$.next(result)));
        lifetime.add(connections$.subscribe());
        lifetime.add(statisticsSamples$.subscribe((statistics) => statistics$.next(statistics)));
    }

    /** Returns the input queue, or reports an input failure and returns null when there is no socket. */
    function requireInputQueue() {
        const inputQueue = host$.value?.getInputQueue() ?? null;
        if (inputQueue === null) {
            onInputDiscarded();
        }
        return inputQueue;
    }

    return {
        /** `{engine: 'modern' | 'legacy', listenPort}`. A change reconnects or rebinds at once. */
        configure({engine, listenPort}) {
            const isFirstCall = configuration$.value === null;
            configuration$.next({engine, listenPort});
            if (isFirstCall) {
                startLink();
            }
        },
        /** `{address, port, installationId}`. Choosing the current host again keeps its frames, and a working connection. */
        connect(target) {
            const host = host$.value;
            if (!host?.isSameHost(target)) {
                host$.next(createHostConnection({udp, scheduler, target, discovery$, subscriptions$, onDroppedDatagram, onInputDiscarded}));
            } else if (host.status$.value === 'lost' || (host.status$.value !== 'connected' && !isSameEndpoint(target, host.endpoint$.value))) {
                host.endpoint$.next({address: target.address, port: target.port});
                host$.next(host);
            }
        },
        disconnect: () => host$.next(null),
        dispose: () => lifetime.unsubscribe(),
        /** `[{position, unitType}]`: the units on screen. */
        setSubscriptions(subscriptions) {
            const nextSubscriptions = subscriptions.length > 0 ? subscriptions : DEFAULT_SUBSCRIPTIONS;
            if (!isJsonEqual(nextSubscriptions, subscriptions$.value)) {
                // A frame kept from an earlier subscription may be minutes old, and would pass for the current screen.
                const currentPositions = subscriptions$.value.map(({position}) => position);
                host$.value?.dropFrames(nextSubscriptions.map(({position}) => position).filter((position) => !currentPositions.includes(position)));
                subscriptions$.next(nextSubscriptions);
            }
        },
        /** `{position, keyId, isHoldable}`. A holdable key stays down until `releaseKey`, except in the legacy engine. */
        pressKey: (key) => requireInputQueue()?.pressKey(key),
        /** `{position, keyId}`. Does nothing for a key that is not held. */
        releaseKey: (key) => host$.value?.getInputQueue()?.releaseKey(key),
        /** `{position, knobId, knobPosition, stepCount}`, once for each detent. */
        turnKnob: (step) => requireInputQueue()?.turnKnob(step),
        /** `{position, keyIds}`: a run of taps, in order with all other input. */
        typeKeys: (run) => requireInputQueue()?.typeKeys(run),

        /** 'available' | 'noNetwork' | 'permissionDenied' */
        access$: environment$.pipe(
            map((environment) => environment?.access ?? 'available'),
            distinctUntilChanged(),
        ),
        /** `{hosts, error: null | 'portInUse' | 'failed'}` */
        discovery$: discovery$.pipe(
            map(({hosts, error}) => ({hosts: hosts.map(toHostRow), error})),
            distinctUntilJsonChanged(),
        ),
        /** 'idle' | 'connecting' | 'connected' | 'stale' | 'lost' */
        status$: selectFromHost('status$', 'idle'),
        /** Null, or the chosen `{address, port}` until another address of the same installation answers. */
        endpoint$: selectFromHost('endpoint$', null).pipe(distinctUntilJsonChanged()),
        /** Null, or what the host has said about itself and its aircraft. */
        simulator$: selectFromHost('description$', null).pipe(
            map((description) => description && toSimulator(description)),
            distinctUntilJsonChanged(),
        ),
        /** `{[position]: frame}`. Emptied by an aircraft change and by leaving the host, never by silence. */
        frames$: selectFromHost('frames$', NO_FRAMES),
        statistics$: statistics$.pipe(distinctUntilJsonChanged()),
        /** Emits when pressed keys were dropped without an acknowledgement. */
        inputFailures$: inputFailures$.asObservable(),
    };
}
