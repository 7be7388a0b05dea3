import {test as baseTest, expect} from '@playwright/test';
import {serveBuiltPreview} from '../../dev/preview';
import {startFakePlugin} from '../../dev/simulator/startFakePlugin';
import {findFreeUdpPort} from '../../test/support/freePort';
import {startRealPlugin} from '../../test/support/realPlugin';
import {createPreviewApp} from './previewApp';

export {expect};

/** Returns a fixture that starts plugins which announce themselves to the test's app, and closes them afterwards. */
function createPluginFixture(startPlugin) {
    return async ({listenPort}, provide) => {
        const plugins = [];
        await provide(async (options) => {
            plugins.push(await startPlugin({discoveryPort: listenPort, ...options}));
            return plugins.at(-1);
        });
        await Promise.all(plugins.map((plugin) => plugin.close()));
    };
}

// Playwright reads a fixture's dependencies from its destructured first parameter, which may therefore be empty.
export const test = baseTest.extend({
    catalogServerUrl: undefined,
    listenPort: async ({}, provide) => provide(await findFreeUdpPort()),
    startFakePlugin: createPluginFixture(startFakePlugin),
    startRealPlugin: createPluginFixture(startRealPlugin),

    /** The app, not yet opened. An uncaught error in the page fails the test. */
    app: async ({page, listenPort, catalogServerUrl}, provide) => {
        const preview = await serveBuiltPreview({catalogServerUrl});
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        await provide(await createPreviewApp({page, previewUrl: preview.url, listenPort}));
        await page.close();
        await preview.close();
        expect(pageErrors).toEqual([]);
    },
});
