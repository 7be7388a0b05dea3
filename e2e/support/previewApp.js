import {STORAGE_FORMAT_VERSION} from 'core/storage/storedDocument';

/** Safe-area insets of current devices, by window size. */
export const DEVICES = {
    smallPhone: {width: 320, height: 568, insets: {top: 20}},
    phone: {width: 390, height: 844, insets: {top: 47, bottom: 34}},
    phoneLandscape: {width: 844, height: 390, insets: {left: 47, right: 47, bottom: 21}},
    tablet: {width: 1180, height: 820, insets: {top: 24, bottom: 20}},
    tabletPortrait: {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
    largeTablet: {width: 1366, height: 1024, insets: {top: 24, bottom: 20}},
};

function seedStorage(documents) {
    Object.entries(documents).forEach(([key, text]) => localStorage.getItem(key) === null && localStorage.setItem(key, text));
}

/** Drives the preview in `page` as a pilot does. The app listens for simulators on `listenPort`. */
export async function createPreviewApp({page, previewUrl, listenPort}) {
    const devTools = await page.context().newCDPSession(page);
    const getKey = (keyId, position = 'pilot') => page.getByTestId(`key-${position}-${keyId}`);

    async function getCenter(locator) {
        const {x, y, width, height} = await locator.boundingBox();
        return {x: x + width / 2, y: y + height / 2};
    }

    /** Sends a raw touch event. `touchPoints` lists every finger that is down, except for `touchEnd`, where it lists those that lift. */
    const dispatchTouch = (type, touchPoints = []) => devTools.send('Input.dispatchTouchEvent', {type, touchPoints});

    const app = {
        page,
        devTools,
        getKey,
        getCenter,
        dispatchTouch,
        getDisplay: (position = 'pilot') => page.getByTestId(`display-${position}`),
        /** Returns the button whose name starts with the words `name`. */
        getButton: (name) => page.getByRole('button', {name: new RegExp(`^${name}\\b`)}),
        status: page.getByTestId('strip-status'),

        /** Opens the app. With `hostPort`, it starts with a saved default simulator on that loopback port. */
        async open({tier = 'pro', device = DEVICES.phone, preferences, hostPort} = {}) {
            const hosts = hostPort ? [{id: 'saved-host', name: 'SIM-PC', reportedName: 'SIM-PC', address: '127.0.0.1', port: hostPort, isDefault: true}] : [];
            const documents = Object.entries({preferences: {listenPort, ...preferences}, hosts: {hosts}});
            await page.addInitScript(
                seedStorage,
                Object.fromEntries(documents.map(([key, data]) => [key, JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, data})])),
            );
            await app.setDevice(device);
            await page.goto(`${previewUrl}?tier=${tier}`);
        },

        /** Opens the app and waits until it shows the first frame of the plugin on `hostPort`, with the tier confirmed. */
        async openConnected(options) {
            await app.open(options);
            await page.waitForFunction(
                () => localStorage.getItem('entitlement')?.includes('verifiedAt') && localStorage.getItem('hosts').includes('"lastSeen":"'),
            );
        },

        async setDevice({width, height, insets}) {
            await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
            await page.setViewportSize({width, height});
        },

        async tapKeys(keyIds, position) {
            for (const keyId of keyIds) {
                const {x, y} = await getCenter(getKey(keyId, position));
                await page.touchscreen.tap(x, y);
            }
        },

        async dragBetween(points) {
            await dispatchTouch('touchStart', [points[0]]);
            for (const point of points.slice(1)) {
                await dispatchTouch('touchMove', [point]);
                await page.evaluate(() => new Promise(requestAnimationFrame));
            }
            await dispatchTouch('touchEnd');
        },

        async openUnitMenu(position = 'pilot') {
            await dispatchTouch('touchStart', [await getCenter(page.getByTestId(`bezel-${position}`))]);
            await page.getByTestId('unit-menu').waitFor();
            await dispatchTouch('touchCancel');
        },

        async chooseMenuItem(name, position) {
            await app.openUnitMenu(position);
            await page.getByRole('menuitem', {name}).click();
        },

        /** Assigns `fields` to the state of the `billing`, `device` or `media` stand-in. */
        setStandInState: (name, fields) => page.evaluate(([key, values]) => Object.assign(window.standIns[key].state, values), [name, fields]),
        getStandInState: (name) => page.evaluate((key) => window.standIns[key].state, name),
    };
    return app;
}
