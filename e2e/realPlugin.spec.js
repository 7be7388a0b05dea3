// The whole chain: the app, real UDP sockets, and the unmodified plugin on the fake X-Plane host.
import {startLossyProxy} from '../test/support/lossyProxy';
import {expect, test} from './support/fixtures';

const WAYPOINTS = `SSTIK PORTE SUSEY EBAYE BURGL AVE ROM DERBB REYES PIRUE FIM SYMON SADDE BAYST SMO LAX OSHNN PEVEE HOLTZ DOTSS
    CLEEE PKE DRK INW GUP ABQ TCC PNH IRW FSM LIT MEM MSL GQO ODF SPA GSO LYH GVE OTT`.split(/\s+/);

const getCommandNames = (plugin) => plugin.commands.map(({name}) => name);
const getTypingCommands = (text) => [...text].map((character) => `sim/FMS/key_${character}`);

test('shows a LEGS page, and the host records KSEA, L1 and EXEC in order', async ({app, page, startRealPlugin}) => {
    const plugin = await startRealPlugin();
    await app.open();
    await page.getByTestId('host-row').tap();
    await expect(app.getDisplay()).toContainText('LEGS');
    await expect(app.getKey('K')).toBeEnabled();

    await app.tapKeys([...'KSEA']);
    await expect(app.getDisplay()).toContainText('KSEA');
    await app.tapKeys(['L1']);
    await expect(app.getKey('EXEC')).toHaveAccessibleName('Execute, light on');
    await app.tapKeys(['EXEC']);
    await expect(app.getKey('EXEC')).toHaveAccessibleName('Execute, light off');

    expect(getCommandNames(plugin)).toEqual([...getTypingCommands('KSEA'), 'sim/FMS/ls_1l', 'sim/FMS/exec']);
});

test('holds CLR from touch down to lift', async ({app, startRealPlugin}) => {
    const plugin = await startRealPlugin();
    await app.openConnected({hostPort: plugin.port});
    const getPhases = () => plugin.commands.map(({name, phase}) => `${name} ${phase}`);

    await app.dispatchTouch('touchStart', [await app.getCenter(app.getKey('CLR'))]);
    await expect.poll(getPhases).toEqual(['sim/FMS/key_clear begin']);
    await app.dispatchTouch('touchEnd');

    await expect.poll(getPhases).toEqual(['sim/FMS/key_clear begin', 'sim/FMS/key_clear end']);
});

test('types a double letter on an aircraft whose keys are datarefs', async ({app, startRealPlugin}) => {
    const plugin = await startRealPlugin({aircraftKey: 'B757_FLIGHTFACTOR'});
    await app.openConnected({hostPort: plugin.port});

    await app.tapKeys([...'QLLQ']);

    await expect(app.getDisplay()).toContainText('QLLQ');
});

test('draws the keys disabled that X-Plane 11 lacks', async ({app, startRealPlugin}) => {
    const plugin = await startRealPlugin({xplaneVersion: 11});

    await app.openConnected({hostPort: plugin.port, preferences: {layoutOverride: 'airbus'}});

    await expect(app.getKey('FUEL_PRED')).toBeDisabled();
    await expect(app.getKey('PROG')).toBeEnabled();
});

test('follows an aircraft change to the LTN-92', async ({app, page, startRealPlugin}) => {
    const plugin = await startRealPlugin();
    await app.openConnected({hostPort: plugin.port});

    plugin.sendAction({action: 'loadAircraft', aircraft: 'B742_FELIS_LTN92', datarefDelayS: 0});
    await expect(page.getByTestId('strip-aircraft')).toHaveText('Boeing 747-200 (LTN-92)');
    await expect(app.getKey('ENT')).toBeEnabled();
    await app.tapKeys(['ENT']);

    await expect.poll(() => plugin.datarefWrites.map(({name, value}) => `${name} ${value}`)).toEqual(['B742/LTN1/but_ENT 1', 'B742/LTN1/but_ENT 0']);
});

test('types from a hardware keyboard, before and after a line-select key', async ({app, page, startRealPlugin}) => {
    const plugin = await startRealPlugin();
    await app.openConnected({hostPort: plugin.port});
    await page.getByTestId('entry-toggle').tap();
    await expect(page.getByTestId('entry-input')).toBeFocused();

    await page.keyboard.type('kS');
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await app.tapKeys(['L2']);
    await expect(page.getByTestId('entry-input')).toBeFocused();
    await page.keyboard.type('1 ./-');

    await expect
        .poll(() => getCommandNames(plugin))
        .toEqual(['key_K', 'key_S', 'key_clear', 'ls_2l', 'key_1', 'key_space', 'key_period', 'key_slash', 'key_minus'].map((name) => `sim/FMS/${name}`));
});

test('enters a pasted 40-waypoint route at 10 % packet loss', async ({app, page, startRealPlugin}) => {
    test.slow();
    const plugin = await startRealPlugin({discoveryPort: undefined});
    const proxy = await startLossyProxy({targetPort: plugin.port, lossRate: 0.1, seed: 9});
    await app.openConnected({hostPort: proxy.port});
    await page.getByTestId('entry-toggle').tap();
    await page.getByRole('radio', {name: 'Route'}).tap();
    await app.getButton('Paste route').tap();
    await page.getByTestId('route-input').fill(`n0450f350 ${WAYPOINTS.join('/N0450F370 dct\n').toLowerCase()}`);
    await app.getButton('Use route').tap();

    const expectedCommands = [];
    for (const [index, waypoint] of WAYPOINTS.entries()) {
        await page.getByTestId(`route-chip-${index}`).tap();
        await app.tapKeys(['L1']);
        expectedCommands.push(...getTypingCommands(waypoint), 'sim/FMS/ls_1l');
        await expect.poll(() => plugin.commands.length).toBeGreaterThanOrEqual(expectedCommands.length);
    }

    expect(WAYPOINTS).toHaveLength(40);
    expect(getCommandNames(plugin)).toEqual(expectedCommands);
    await proxy.close();
});
