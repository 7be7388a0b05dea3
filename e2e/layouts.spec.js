import catalog from 'core/catalog/catalog.json';
import {getLayout, LAYOUT_IDS} from 'core/layouts';
import {expect, test} from './support/fixtures';
import {DEVICES} from './support/previewApp';

const MAX_LINE_SELECT_OFFSET = 2;
const TOLERANCE = 0.5;

/** Runs in the page. Returns a description of each key that leaves the safe area or whose legend is wider than the key. */
function findKeyFaults({width, height, insets: {top = 0, right = 0, bottom = 0, left = 0}, tolerance}) {
    const contains = (outer, inner) =>
        inner.left >= outer.left - tolerance &&
        inner.right <= outer.right + tolerance &&
        inner.top >= outer.top - tolerance &&
        inner.bottom <= outer.bottom + tolerance;
    return [...document.querySelectorAll('[data-testid^="key-pilot-"]')].flatMap((key) => {
        const keyRect = key.getBoundingClientRect();
        const legend = document.createRange();
        legend.selectNodeContents(key);
        const legendRect = legend.getBoundingClientRect();
        return [
            !contains({left, top, right: width - right, bottom: height - bottom}, keyRect) && `${key.dataset.testid} is outside the safe area`,
            legendRect.width > keyRect.width + tolerance && `${key.dataset.testid} is narrower than its legend`,
        ].filter(Boolean);
    });
}

async function getLineSelectOffsets(app) {
    const offsets = [];
    for (const number of [1, 2, 3, 4, 5, 6]) {
        const row = await app.getCenter(app.page.getByLabel(`ROW ${2 * number}`, {exact: true}));
        for (const side of ['L', 'R']) {
            offsets.push(Math.abs((await app.getCenter(app.getKey(`${side}${number}`))).y - row.y));
        }
    }
    return offsets;
}

for (const layoutId of LAYOUT_IDS) {
    test(`${layoutId} fits every screen size`, async ({app, page, startFakePlugin}) => {
        const layout = getLayout(layoutId);
        const plugin = await startFakePlugin({aircraftKey: catalog.profiles.find((profile) => profile.layoutId === layoutId).key});
        await app.openConnected({hostPort: plugin.port});
        if (layout.unitKind === 'cdu') {
            const rows = Array.from({length: layout.screenRows}, (_, index) => `ROW ${index}`);
            plugin.setFrame('pilot', {rows, styles: rows.map(() => ''), effects: rows.map(() => '')});
        }

        for (const [deviceName, device] of Object.entries(DEVICES)) {
            await test.step(deviceName, async () => {
                await app.setDevice(device);
                await expect(async () => {
                    const deckBox = await page.getByTestId('unit-deck').boundingBox();
                    expect((await page.getByTestId('unit-pilot').boundingBox()).height).toBe(Math.floor(deckBox.height));
                    expect(await page.evaluate(findKeyFaults, {...device, tolerance: TOLERANCE})).toEqual([]);
                }).toPass({timeout: 15000});
                await expect(page.locator('[data-testid^="key-pilot-"]')).toHaveCount(layout.keys.length);
                await expect(app.getDisplay()).toBeInViewport({ratio: 1});
                if (layout.unitKind === 'cdu') {
                    expect(Math.max(...(await getLineSelectOffsets(app)))).toBeLessThanOrEqual(MAX_LINE_SELECT_OFFSET);
                }
            });
        }
    });
}
