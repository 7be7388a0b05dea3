// Serves the app in a browser, with the UDP relay and a proxy to the catalog server.
import path from 'node:path';
import {CATALOG_SERVER_PORT} from './catalogServer';
import {attachUdpRelay} from './udpRelay';

const configFile = path.join(__dirname, '../vite.config.mjs');
const DEVELOPMENT_CATALOG_URL = `http://127.0.0.1:${CATALOG_SERVER_PORT}`;

/** Writes the production build of the preview to `build/web`. */
export async function buildPreview() {
    const {build} = await import('vite');
    await build({configFile, logLevel: 'warn'});
}

/** Serves the production build on a free loopback port. */
export async function serveBuiltPreview({catalogServerUrl} = {}) {
    const {preview} = await import('vite');
    const server = await preview({configFile, logLevel: 'warn', preview: {port: 0, proxy: catalogServerUrl && {'/api': catalogServerUrl}}});
    attachUdpRelay(server.httpServer);
    return {url: server.resolvedUrls.local[0], close: () => server.close()};
}

async function serveDevelopmentPreview() {
    const {createServer} = await import('vite');
    const server = await createServer({configFile, clearScreen: false, server: {proxy: {'/api': DEVELOPMENT_CATALOG_URL}}});
    attachUdpRelay(server.httpServer);
    await server.listen();
    console.log(`Preview: ${server.resolvedUrls.local[0]} (add ?tier=free or ?tier=plus)`);
}

if (require.main === module) {
    serveDevelopmentPreview().catch((error) => {
        console.error(error.message);
        process.exit(1);
    });
}
