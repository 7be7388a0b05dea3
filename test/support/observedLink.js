import {asyncScheduler, BehaviorSubject} from 'rxjs';
import {createSimulatorLink} from 'core/connection/simulatorLink';

const STATE_NAMES = ['access', 'discovery', 'status', 'endpoint', 'simulator', 'frames', 'statistics'];

/**
 * Creates a simulator link on controllable device services. `current` holds the latest value of each of its streams,
 * named without the `$`, and `inputFailureCount`.
 */
export function createObservedLink({udp, scheduler = asyncScheduler}) {
    const device = {
        isForeground$: new BehaviorSubject(true),
        networkStatus$: new BehaviorSubject({isAvailable: true, networkId: 'wifi-1'}),
        requestPermission: async () => 'granted',
    };
    const link = createSimulatorLink({
        udp,
        scheduler,
        isForeground$: device.isForeground$,
        network: {status$: device.networkStatus$, requestLocalNetworkPermission: () => device.requestPermission()},
    });
    const current = {inputFailureCount: 0};
    STATE_NAMES.forEach((name) => link[`${name}$`].subscribe((value) => (current[name] = value)));
    link.inputFailures$.subscribe(() => (current.inputFailureCount += 1));
    return {link, device, current};
}

/** Returns a live array of the values that `values$` emits after this call, without its current value. */
export function recordChanges(values$) {
    const values = [];
    values$.subscribe((value) => values.push(value));
    values.length = 0;
    return values;
}

/** Returns the scratchpad of a 14-row CDU frame, without the brackets that the default FMS draws around it. */
export function getScratchpad(frame) {
    return frame?.rows[13].replace(/[[\]]/g, '').trim();
}
