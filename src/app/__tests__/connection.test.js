import {screen} from '@testing-library/react-native';
import {renderApp, renderConnectedApp, SAVED_HOST} from './support/renderApp';

const HANGAR_HOST = {id: 'hangar', name: 'Hangar Mac', address: '192.168.1.34', port: 49801, lastSeen: '2029-12-29T00:00:00.000Z'};

async function renderConnectionTab() {
    const app = await renderConnectedApp({documents: {hosts: {hosts: [SAVED_HOST, HANGAR_HOST]}}});
    await app.pressTestId('tab-connection');
    return app;
}

test('shows the latency, the packet rate and the engine', async () => {
    const app = await renderConnectionTab();

    await app.advanceTime(3000);

    expect(screen.getByTestId('statistic-latency')).toHaveTextContent('Latency2 ms');
    expect(screen.getByTestId('statistic-packets')).toHaveTextContent(/^Packets[1-9]\d* per s$/);
    expect(screen.getByTestId('statistic-engine')).toHaveTextContent('EngineModern');
});

test('says when each saved simulator was last seen', async () => {
    await renderConnectionTab();

    expect(screen.getByText('192.168.1.10 · Connected now')).toBeOnTheScreen();
    expect(screen.getByText('192.168.1.34 · Last seen 3 days ago')).toBeOnTheScreen();
});

test('explains the empty list', async () => {
    const app = await renderApp();

    await app.pressTestId('tab-connection');

    expect(screen.getByText('Simulators you connect to appear here.')).toBeOnTheScreen();
});

test('returns to Discovery after a disconnect', async () => {
    const app = await renderConnectionTab();

    await app.press('Disconnect');
    await app.press('Find simulator');

    expect(screen.getByText('Searching for simulator…')).toBeOnTheScreen();
});

test('connects to another saved simulator', async () => {
    const app = await renderConnectionTab();
    app.startPlugin({address: HANGAR_HOST.address, name: 'HANGAR-MAC'});

    await app.press('Hangar Mac');

    expect(screen.getByTestId('current-host')).toHaveTextContent(/Hangar Mac.*192\.168\.1\.34Connected/);
});

test('saves the new address of a simulator that moved', async () => {
    const app = await renderConnectionTab();
    app.plugin.close();

    app.startPlugin({address: '192.168.1.77'});
    await app.advanceTime(12000);

    expect(app.readDocument('hosts').hosts).toMatchObject([{id: 'saved-host', address: '192.168.1.77'}, {id: 'hangar'}]);
});

describe('host options', () => {
    async function renderOptions(name = 'Hangar Mac') {
        const app = await renderConnectionTab();
        await app.pressLabel(`Options for ${name}`);
        return app;
    }

    async function renderRenameSheet(nameText) {
        const app = await renderOptions();
        await app.press('Rename');
        await app.changeText(screen.getByLabelText('Name'), nameText);
        return app;
    }

    test('renames a simulator', async () => {
        const app = await renderRenameSheet(' Basement ');

        await app.press('Save');

        expect(screen.getByText('Basement')).toBeOnTheScreen();
        expect(app.readDocument('hosts').hosts[1].name).toBe('Basement');
    });

    test('refuses a blank name', async () => {
        await renderRenameSheet('  ');

        expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
    });

    test('asks before discarding a typed name', async () => {
        const app = await renderRenameSheet('Basement');

        await app.pressLabel('Close');

        expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
    });

    test('sets the default', async () => {
        const app = await renderOptions();

        await app.press('Set as default');

        expect(app.readDocument('hosts').hosts.map(({isDefault}) => isDefault)).toEqual([false, true]);
    });

    test('deletes a simulator only after confirmation', async () => {
        const app = await renderOptions();
        await app.press('Delete');
        expect(app.readDocument('hosts').hosts).toHaveLength(2);

        await app.press('Delete');

        expect(app.readDocument('hosts').hosts).toMatchObject([{id: 'saved-host'}]);
    });

    test('disconnects from a deleted simulator', async () => {
        const app = await renderOptions('SIM-PC');

        await app.press('Delete');
        await app.press('Delete');
        await app.advanceTime(2000);

        expect(screen.getByText('Not connected')).toBeOnTheScreen();
        expect(app.readDocument('hosts').hosts).toMatchObject([{id: 'hangar'}]);
    });
});
