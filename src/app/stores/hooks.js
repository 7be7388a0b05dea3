import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const AppModelContext = createContext(null);

/** Returns the result of `createAppModel`: the services, the link and the stores. It never changes, so it causes no render. */
export function useAppModel() {
    return useContext(AppModelContext);
}

function createStoreHook(storeName) {
    return function useModelStore(selector) {
        return useStore(useAppModel()[storeName], selector);
    };
}

export const useCatalog = createStoreHook('catalogStore');
export const useCockpit = createStoreHook('cockpitStore');
export const useConnection = createStoreHook('connectionStore');
export const useHosts = createStoreHook('hostsStore');
export const useMedia = createStoreHook('mediaStore');
export const usePreferences = createStoreHook('preferencesStore');
export const useStoredRoute = createStoreHook('routeStore');
export const useTier = createStoreHook('tierStore');
export const useToast = createStoreHook('toastStore');

/** Returns a stored preference and its setter, like `useState`. */
export function usePreference(name) {
    const {preferencesStore} = useAppModel();
    return [usePreferences((preferences) => preferences[name]), (value) => preferencesStore.setState({[name]: value})];
}

/** Returns the saved record of the chosen simulator, or undefined while none is chosen. */
export function useCurrentHost() {
    const hostId = useConnection((connection) => connection.hostId);
    return useHosts(({hosts}) => hosts.find((host) => host.id === hostId));
}
