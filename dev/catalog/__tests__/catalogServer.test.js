import {spawnSync} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {asyncScheduler} from 'rxjs';
import {loadBundledCatalog} from 'core/catalog/catalog';
import bundledCatalog from 'core/catalog/catalog.json';
import {applyCatalogDownload} from 'core/catalog/catalogUpdate';
import {createCatalogApi} from 'infra/catalogApi';
import {startCatalogServer} from '../../catalogServer';

let scratchDirectory;

beforeAll(async () => {
    scratchDirectory = await mkdtemp(path.join(tmpdir(), 'lineselect-catalog-'));
});

afterAll(() => rm(scratchDirectory, {recursive: true}));

describe('the app against the real server', () => {
    const layoutIds = bundledCatalog.profiles.map(({layoutId}) => layoutId);
    const bundled = loadBundledCatalog({layoutIds});
    let server;
    let catalogApi;

    beforeAll(async () => {
        server = await startCatalogServer();
        catalogApi = createCatalogApi({baseUrl: server.url, scheduler: asyncScheduler});
    });

    afterAll(() => server?.close());

    async function checkForUpdates(current) {
        return applyCatalogDownload({bundled, current, download: await catalogApi.fetchCatalog(), layoutIds});
    }

    test('downloads the bundled catalog in one request', async () => {
        expect(server.requestCount).toBe(0);
        expect(await catalogApi.fetchCatalog()).toEqual(bundledCatalog);
        while (server.requestCount === 0) {
            await sleep(10);
        }
        expect(server.requestCount).toBe(1);
    });

    test('gains an aircraft with a new revision and loses it with the withdrawal', async () => {
        const revision = bundled.revision + 1;
        const filePath = path.join(scratchDirectory, 'catalog.json');
        await writeFile(filePath, JSON.stringify({revision, profiles: [...bundled.profiles, {...bundled.profiles[0], key: 'NEW_AIRCRAFT'}]}));

        await server.publishCatalog(filePath);
        const update = await checkForUpdates(bundled);
        await server.withdrawRevision(revision);

        expect(update).toMatchObject({catalog: {revision}, addedCount: 1});
        expect((await checkForUpdates(update.catalog)).catalog).toEqual(bundled);
    });
});

describe('the development command', () => {
    function runCommand(environment) {
        const options = {cwd: path.join(__dirname, '../../..'), env: {...process.env, ...environment}, encoding: 'utf8', timeout: 80000};
        return spawnSync(process.execPath, ['-r', './scripts/registerBabel.js', 'dev/catalogServer.js'], options);
    }

    test('says what to do and exits with 0 when PostgreSQL is unreachable', () => {
        expect(runCommand({DATABASE_URL: `postgresql:///catalog?host=${scratchDirectory}`})).toMatchObject({
            status: 0,
            stderr: expect.stringContaining('Start PostgreSQL'),
        });
    });

    test('says what to do and exits with 0 when Poetry is missing', () => {
        expect(runCommand({PATH: scratchDirectory})).toMatchObject({status: 0, stderr: expect.stringContaining('poetry -C server install')});
    });
});
