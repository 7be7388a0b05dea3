import {applyCatalogDownload, restoreCatalog} from '../catalogUpdate';
import {createProfile, layoutIds} from './catalogFixtures';

const bundled = {revision: 3, profiles: [createProfile('B738'), createProfile('A333')]};

function createDownload(revision, ...addedProfiles) {
    return {revision, profiles: [...bundled.profiles, ...addedProfiles]};
}

function applyDownload(download, current = bundled) {
    return applyCatalogDownload({bundled, current, download, layoutIds});
}

describe('applyCatalogDownload', () => {
    test('uses a revision above the bundled one', () => {
        const download = createDownload(4, createProfile('MD11'), createProfile('B744'));

        expect(applyDownload(download)).toMatchObject({catalog: download, addedCount: 2});
    });

    test.each([2, 3])('keeps the bundled catalog when the download has revision %i', (revision) => {
        expect(applyDownload(createDownload(revision, createProfile('MD11')))).toMatchObject({catalog: bundled, addedCount: 0});
    });

    test('counts only the aircraft that the current catalog lacks', () => {
        const current = createDownload(4, createProfile('MD11'));

        expect(applyDownload(createDownload(5, createProfile('MD11'), createProfile('B744')), current).addedCount).toBe(1);
    });

    test('does not count a skipped profile', () => {
        expect(applyDownload(createDownload(4, createProfile('CONC', {layoutId: 'concorde'}))).addedCount).toBe(0);
    });

    test('replaces a bundled profile with the downloaded one', () => {
        const profiles = [createProfile('B738'), createProfile('A333', {layoutId: 'airbus'})];

        expect(applyDownload({revision: 4, profiles}).catalog.profiles).toEqual(profiles);
    });

    test.each([
        ['skipped', [createProfile('B738', {layoutId: 'concorde'})]],
        ['absent', []],
    ])('keeps a bundled profile whose downloaded version is %s', (_, profiles) => {
        expect(applyDownload({revision: 4, profiles: [...profiles, createProfile('A333')]}).catalog.profiles).toEqual(bundled.profiles);
    });

    test('rolls back when the server has withdrawn the current revision', () => {
        const download = createDownload(4, createProfile('MD11'));

        expect(applyDownload(download, createDownload(5, createProfile('B744'))).catalog).toEqual(download);
    });

    test('throws for an invalid download', () => {
        expect(() => applyDownload({revision: 4})).toThrow('Invalid catalog');
    });
});

describe('restoreCatalog', () => {
    const download = createDownload(4, createProfile('MD11'), createProfile('CONC', {layoutId: 'concorde'}));
    const {catalog, storedText} = applyDownload(download);

    test('restores the catalog of the last download', () => {
        expect(restoreCatalog({bundled, storedText, layoutIds})).toEqual(catalog);
    });

    test('uses a skipped profile once the app has its layout', () => {
        expect(restoreCatalog({bundled, storedText, layoutIds: [...layoutIds, 'concorde']})).toEqual(download);
    });

    test('prefers a newer bundled catalog', () => {
        const newerBundled = createDownload(5);

        expect(restoreCatalog({bundled: newerBundled, storedText, layoutIds})).toBe(newerBundled);
    });

    test.each([null, '', '{"revision":', '{"revision":9,"profiles":[]}'])('uses the bundled catalog when the stored text is %p', (text) => {
        expect(restoreCatalog({bundled, storedText: text, layoutIds})).toBe(bundled);
    });
});
