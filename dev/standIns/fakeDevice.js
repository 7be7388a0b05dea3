import {BehaviorSubject, distinctUntilChanged} from 'rxjs';
import {ServiceError} from 'core/ports/services';
import {version} from '../../package.json';

/**
 * The network, lifecycle, storage, feedback and device ports. `backingStore` has `getItem` and `setItem`, as `localStorage` does.
 * Assign to the returned `state` to choose their behaviour: `localNetworkPermission`, `freeStorageBytes`, `isTablet`,
 * `isReadFailing` and `isWriteFailing`. The other fields record what the app did.
 */
export function createFakeDevice({backingStore, ...initialState}) {
    const state = {
        localNetworkPermission: 'granted',
        freeStorageBytes: 32e9,
        isTablet: false,
        isReadFailing: false,
        isWriteFailing: false,
        hapticTypes: [],
        clickCount: 0,
        isKeptAwake: false,
        openSettingsCount: 0,
        ...initialState,
    };
    const networkStatus$ = new BehaviorSubject({isAvailable: true, networkId: 'wifi'});
    const isForeground$ = new BehaviorSubject(true);

    function checkStorage(isFailing) {
        if (isFailing) {
            throw new ServiceError('failed', 'The storage is set to fail.');
        }
    }

    const ports = {
        isForeground$: isForeground$.pipe(distinctUntilChanged()),
        network: {status$: networkStatus$, requestLocalNetworkPermission: async () => state.localNetworkPermission},
        storage: {
            async getItem(key) {
                checkStorage(state.isReadFailing);
                return backingStore.getItem(key);
            },
            async setItem(key, value) {
                checkStorage(state.isWriteFailing);
                backingStore.setItem(key, value);
            },
        },
        haptics: {trigger: (feedbackType) => state.hapticTypes.push(feedbackType)},
        keyClick: {preload() {}, play: () => (state.clickCount += 1)},
        device: {
            get isTablet() {
                return state.isTablet;
            },
            appVersion: version,
            getFreeStorageBytes: async () => state.freeStorageBytes,
            setKeepAwake: (isEnabled) => (state.isKeptAwake = isEnabled),
            openSettings: async () => (state.openSettingsCount += 1),
        },
    };

    return {
        ports,
        state,
        setForeground: (isForeground) => isForeground$.next(isForeground),
        /** `networkId` null turns Wi-Fi off. */
        setNetwork: (networkId) => networkStatus$.next({isAvailable: networkId !== null, networkId}),
    };
}
