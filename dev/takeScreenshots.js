// Writes the pictures of the README and the user guide to docs/images, from the preview and the fake plugin.
import path from 'node:path';
import {chromium} from '@playwright/test';
import {getChromiumLaunchOptions} from '../e2e/support/chromium';
import {createPreviewApp, DEVICES} from '../e2e/support/previewApp';
import {findFreeUdpPort} from '../test/support/freePort';
import {buildPreview, serveBuiltPreview} from './preview';
import {startFakePlugin} from './simulator/startFakePlugin';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/images');
const SETTLE_MS = 3000;
const PHONE = {width: 390, height: 770, insets: {}};

async function pasteRoute({page, getButton}) {
    await page.getByTestId('entry-toggle').tap();
    await page.getByRole('radio', {name: 'Route'}).tap();
    await getButton('Paste route').tap();
    await page.getByTestId('route-input').fill('KSFO/28L SSTIK5 SUSEY DCT EBAYE/N0450F350 J501 BURGL IRNMN2 KLAX/24R');
    await getButton('Use route').tap();
    await page.getByTestId('route-chip-2').tap();
}

async function typeOnKeyboard({page}) {
    await page.getByTestId('entry-toggle').tap();
    await page.getByTestId('entry-input').pressSequentially('ksea');
}

const PICTURES = {
    boeing: {aircraftKey: 'B738_ZIBO'},
    airbus: {aircraftKey: 'A320_TOLISS'},
    civa: {aircraftKey: 'CIVA'},
    triple: {aircraftKey: 'MD11', device: {...DEVICES.tablet, insets: {}}, preferences: {cduCount: 3}},
    connection: {prepare: ({page}) => page.getByTestId('tab-connection').tap()},
    settings: {prepare: ({page}) => page.getByTestId('tab-settings').tap()},
    keyboard: {prepare: typeOnKeyboard},
    route: {prepare: pasteRoute},
    'display-only': {preferences: {displayOnly: true}},
    menu: {prepare: (app) => app.openUnitMenu()},
};

async function takeScreenshots() {
    await buildPreview();
    const preview = await serveBuiltPreview();
    const browser = await chromium.launch(getChromiumLaunchOptions());
    for (const [name, {aircraftKey, prepare, ...options}] of Object.entries(PICTURES)) {
        const plugin = await startFakePlugin({aircraftKey, discoveryPort: await findFreeUdpPort()});
        const page = await browser.newPage({hasTouch: true, deviceScaleFactor: 2});
        const app = await createPreviewApp({page, previewUrl: preview.url});
        await app.openConnected({hostPort: plugin.port, device: PHONE, ...options});
        await prepare?.(app);
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.jpg`), quality: 85});
        await page.close();
        await plugin.close();
    }
    await browser.close();
    await preview.close();
}

takeScreenshots();
