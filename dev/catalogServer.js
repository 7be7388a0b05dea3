// Runs the real catalog server on loopback, for `npm run dev`, the tests and the benchmark.
import {randomBytes} from 'node:crypto';
import path from 'node:path';
import {createDatabase, dropDatabase, getDatabaseUrl} from './catalog/database';
import {startGunicorn} from './catalog/gunicorn';
import {findServerPython, PrerequisiteError, runPython} from './catalog/python';

export const CATALOG_SERVER_PORT = 5180;

const BUNDLED_CATALOG_PATH = path.join(__dirname, '../src/core/catalog/catalog.json');

/** Creates and migrates the database of `databaseUrl`, and serves it without publishing anything. */
async function serveDatabase({pythonPath, databaseUrl, port, onRequest}) {
    const runFlask = (...args) => runPython(pythonPath, ['-m', 'flask', ...args], {DATABASE_URL: databaseUrl});
    await createDatabase(pythonPath, databaseUrl);
    await runFlask('db', 'upgrade');
    return {
        ...(await startGunicorn({pythonPath, databaseUrl, port, onRequest})),
        publishCatalog: (filePath) => runFlask('catalog', 'publish', path.resolve(filePath)),
        withdrawRevision: (revision) => runFlask('catalog', 'withdraw', String(revision)),
    };
}

/**
 * Starts a server that has the bundled catalog published.
 *
 * @param {object} [options]
 * @param {number} [options.port] 0, the default, selects any free port.
 * @param {string} [options.databaseName] A database to create if missing, and to keep. The default is a temporary one that `close` drops.
 * @param {boolean} [options.countsRequests] False turns off the access log, from which `requestCount` is taken.
 * @returns {Promise<{url: string, requestCount: number, publishCatalog: Function, withdrawRevision: Function, close: Function}>}
 *     `requestCount` rises just after each response, so poll for an increase.
 */
export async function startCatalogServer({port = 0, databaseName, countsRequests = true} = {}) {
    const pythonPath = await findServerPython();
    const databaseUrl = getDatabaseUrl(databaseName ?? `lineselect_temporary_${randomBytes(6).toString('hex')}`);
    let requestCount = 0;
    let server;

    async function close() {
        await server?.close();
        if (databaseName === undefined) {
            await dropDatabase(pythonPath, databaseUrl);
        }
    }

    try {
        server = await serveDatabase({pythonPath, databaseUrl, port, onRequest: countsRequests ? () => requestCount++ : undefined});
        await server.publishCatalog(BUNDLED_CATALOG_PATH);
    } catch (error) {
        // A cleanup failure, such as an unreachable database, must not hide the original error.
        await close().catch(() => {});
        throw error;
    }
    return {
        ...server,
        close,
        get requestCount() {
            return requestCount;
        },
    };
}

async function runDevelopmentServer() {
    let server;
    // During start-up, exiting stops gunicorn through the exit handler of `startGunicorn`.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, async () => {
            await server?.close();
            process.exit(0);
        });
    }

    const pythonPath = await findServerPython();
    server = await serveDatabase({pythonPath, databaseUrl: getDatabaseUrl(), port: CATALOG_SERVER_PORT, onRequest: console.log});
    try {
        console.log(await server.publishCatalog(BUNDLED_CATALOG_PATH));
    } catch (error) {
        console.error(`catalog.json was not published, so the server keeps what it had.\n${error.message}`);
    }
    console.log(`Catalog server: ${server.url}/api/v1/catalog`);
}

if (require.main === module) {
    runDevelopmentServer().catch((error) => {
        console.error(`${error.message}\nThe catalog server is not running. The app works without it, except for "Check for updates".`);
        process.exitCode = error instanceof PrerequisiteError ? 0 : 1;
    });
}
