import * as v from 'valibot';
import {createStore} from 'zustand';
import {loadBundledCatalog} from 'core/catalog/catalog';
import {applyCatalogDownload, restoreCatalog} from 'core/catalog/catalogUpdate';
import {LAYOUT_IDS} from 'core/layouts';
import {createRecordSchema} from 'core/storage/storedDocument';

export const storedCatalogSchema = createRecordSchema({storedText: v.fallback(v.string(), null)});

/** Holds the aircraft catalog in use. `checkForUpdates` is the app's only call to the catalog server. */
export function createCatalogStore({services, downloadStore}) {
    const bundled = loadBundledCatalog({layoutIds: LAYOUT_IDS});

    return createStore((set, get) => ({
        catalog: restoreCatalog({bundled, storedText: downloadStore.getState().storedText, layoutIds: LAYOUT_IDS}),

        /** Resolves with `{outcome, addedCount}`. `outcome` is `added`, `updated`, `upToDate`, `offline` or `serverError`. */
        async checkForUpdates() {
            try {
                const download = await services.catalogApi.fetchCatalog();
                const current = get().catalog;
                const {catalog, storedText, addedCount} = applyCatalogDownload({bundled, current, download, layoutIds: LAYOUT_IDS});
                downloadStore.setState({storedText});
                set({catalog});
                const outcomeWithoutAdditions = catalog.revision === current.revision ? 'upToDate' : 'updated';
                return {outcome: addedCount > 0 ? 'added' : outcomeWithoutAdditions, addedCount};
            } catch (error) {
                return {outcome: error.code === 'unreachable' ? 'offline' : 'serverError', addedCount: 0};
            }
        },
    }));
}
