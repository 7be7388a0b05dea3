import uuid from 'react-native-uuid';
import {concat, map, of, switchMap, tap, timer} from 'rxjs';
import {createStore} from 'zustand';
import {markHostSeen, saveHost} from 'core/hosts/savedHosts';

const INPUT_FAILURE_DURATION_MS = 4000;
const LINK_FIELDS = ['access', 'discovery', 'status', 'endpoint', 'simulator', 'statistics'];

/** Returns the state that the unit shows: the link's status, unless the network itself is unusable. */
export function selectLinkState({access, status}) {
    return access === 'available' ? status : access;
}

/** Mirrors the simulator link into a store, and keeps the saved hosts up to date with what the link learns. */
export function createConnectionStore({services, link, hostsStore, triggerHaptic}, lifetime) {
    function rememberHost(simulator) {
        const {hosts, host} = saveHost(hostsStore.getState().hosts, simulator, () => uuid.v4());
        hostsStore.setState({hosts});
        store.setState({hostId: host.id});
        return host;
    }

    const store = createStore((set, get) => ({
        hostId: null,
        hasInputFailure: false,

        /** Saves `simulator`, which is a discovered host, a saved host or a typed endpoint, and connects to it. */
        connectHost(simulator) {
            link.disconnect();
            const savedHost = hostsStore.getState().hosts.find((host) => host === simulator);
            const {id, address, port, installationId} = savedHost ?? rememberHost(simulator);
            set({hostId: id});
            link.connect({address, port, installationId});
        },

        disconnectHost() {
            link.disconnect();
            set({hostId: null});
        },

        deleteHost(hostId) {
            if (hostId === get().hostId) {
                get().disconnectHost();
            }
            hostsStore.setState(({hosts}) => ({hosts: hosts.filter((host) => host.id !== hostId)}));
        },
    }));

    for (const field of LINK_FIELDS) {
        lifetime.add(link[`${field}$`].subscribe((value) => store.setState({[field]: value})));
    }

    const hasInputFailure$ = link.inputFailures$.pipe(
        tap(() => triggerHaptic('error')),
        switchMap(() => concat(of(true), timer(INPUT_FAILURE_DURATION_MS, services.scheduler).pipe(map(() => false)))),
    );
    lifetime.add(hasInputFailure$.subscribe((hasInputFailure) => store.setState({hasInputFailure})));

    store.subscribe(({status, endpoint, simulator}, previous) => {
        const hasChanged = status !== previous.status || endpoint !== previous.endpoint || simulator !== previous.simulator;
        if (hasChanged && status === 'connected' && endpoint !== null) {
            rememberHost({...simulator, ...endpoint});
        }
        if (hasChanged && [status, previous.status].includes('connected')) {
            hostsStore.setState(({hosts}) => ({hosts: markHostSeen(hosts, store.getState().hostId, services.scheduler.now())}));
        }
    });

    return store;
}
