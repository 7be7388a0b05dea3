import {Subscription} from 'rxjs';
import {createStore} from 'zustand';
import {createSimulatorLink} from 'core/connection/simulatorLink';
import {storedRouteSchema} from 'core/entry/route';
import {savedHostsSchema} from 'core/hosts/savedHosts';
import {preferencesSchema} from 'core/storage/preferences';
import {storedEntitlementSchema} from 'core/tiers/entitlement';
import {applyPreferences} from './applyPreferences';
import {createCatalogStore, storedCatalogSchema} from './catalogStore';
import {createCockpitStore} from './cockpitStore';
import {createConnectionStore} from './connectionStore';
import {createMediaStore} from './mediaStore';
import {openPersistedStore} from './persistedStore';
import {createTierStore} from './tierStore';
import {createToastStore} from './toastStore';

// The keys are the names under which releases have stored data: never rename one.
const SCHEMA_BY_STORAGE_KEY = {
    preferences: preferencesSchema,
    hosts: savedHostsSchema,
    entitlement: storedEntitlementSchema,
    catalog: storedCatalogSchema,
    route: storedRouteSchema,
};

async function openPersistedStores(storage, onWriteError) {
    const entries = Object.entries(SCHEMA_BY_STORAGE_KEY);
    const documents = await Promise.all(entries.map(([key, schema]) => openPersistedStore({storage, key, schema, onWriteError})));
    return {
        stores: Object.fromEntries(entries.map(([key], index) => [key, documents[index].store])),
        hasNewerFormat: documents.some(({isNewerFormat}) => isNewerFormat),
    };
}

/** Loads the stored data, creates every store and connects to the default simulator. `dispose` stops all of it. */
export async function createAppModel(services) {
    const lifetime = new Subscription();
    const toastStore = createToastStore(services, lifetime);
    const {showToast} = toastStore.getState();
    const {stores, hasNewerFormat} = await openPersistedStores(services.storage, () => showToast('common.saveFailed'));
    const {preferences: preferencesStore, hosts: hostsStore} = stores;

    function triggerHaptic(feedbackType) {
        if (preferencesStore.getState().haptics) {
            services.haptics.trigger(feedbackType);
        }
    }

    const link = createSimulatorLink(services);
    lifetime.add(() => link.dispose());
    applyPreferences({services, link, preferencesStore});

    // Frames have a store of their own, so that a frame notifies only the display rows and lamps.
    const frameStore = createStore(() => ({}));
    lifetime.add(link.frames$.subscribe((frames) => frameStore.setState(frames, true)));

    const connectionStore = createConnectionStore({services, link, hostsStore, triggerHaptic}, lifetime);
    const catalogStore = createCatalogStore({services, downloadStore: stores.catalog});
    const cockpitStore = createCockpitStore({link, connectionStore, hostsStore, catalogStore, preferencesStore, toastStore});
    const tierStore = createTierStore({services, entitlementStore: stores.entitlement}, lifetime);
    const mediaStore = createMediaStore({services, preferencesStore, toastStore}, lifetime);

    const defaultHost = hostsStore.getState().hosts.find((host) => host.isDefault);
    if (defaultHost) {
        connectionStore.getState().connectHost(defaultHost);
    }
    if (hasNewerFormat) {
        showToast('common.newerFormat');
    }

    return {
        services,
        link,
        hasNewerFormat,
        triggerHaptic,
        catalogStore,
        cockpitStore,
        connectionStore,
        frameStore,
        hostsStore,
        mediaStore,
        preferencesStore,
        routeStore: stores.route,
        tierStore,
        toastStore,
        dispose: () => lifetime.unsubscribe(),
    };
}
