import {parseCatalog} from './catalog';

/** @typedef {import('./catalog').Catalog} Catalog */

/** The higher revision wins, but a bundled profile stays when `downloaded` has no usable profile with its key. */
function mergeCatalogs(bundled, downloaded) {
    if (downloaded.revision <= bundled.revision) {
        return bundled;
    }
    const profilesByKey = new Map([...bundled.profiles, ...downloaded.profiles].map((profile) => [profile.key, profile]));
    return {revision: downloaded.revision, profiles: [...profilesByKey.values()]};
}

function countAddedAircraft(previous, next) {
    const previousKeys = new Set(previous.profiles.map(({key}) => key));
    return next.profiles.filter(({key}) => !previousKeys.has(key)).length;
}

/**
 * Returns the catalog to use at launch. Corrupt stored text yields the bundled catalog.
 *
 * @param {{bundled: Catalog, storedText: string | null, layoutIds: Iterable<string>}} options `storedText` comes from `applyCatalogDownload`.
 * @returns {Catalog}
 */
export function restoreCatalog({bundled, storedText, layoutIds}) {
    if (storedText === null) {
        return bundled;
    }
    try {
        return mergeCatalogs(bundled, parseCatalog(JSON.parse(storedText), {layoutIds}));
    } catch {
        return bundled;
    }
}

/**
 * Returns the catalog to use after `CatalogApi.fetchCatalog` resolved with `download`. Throws if `download` is invalid.
 * A download replaces the previous one even if its revision is lower, which is how a withdrawal reaches the app.
 * `storedText` is the unfiltered download, so that a later app version can use the profiles that this one skips.
 *
 * @param {{bundled: Catalog, current: Catalog, download: unknown, layoutIds: Iterable<string>}} options
 * @returns {{catalog: Catalog, storedText: string, addedCount: number}}
 */
export function applyCatalogDownload({bundled, current, download, layoutIds}) {
    const catalog = mergeCatalogs(bundled, parseCatalog(download, {layoutIds}));
    return {catalog, storedText: JSON.stringify(download), addedCount: countAddedAircraft(current, catalog)};
}
