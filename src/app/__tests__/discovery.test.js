import {screen} from '@testing-library/react-native';
import {renderApp} from './support/renderApp';

test('shows help after 10 s with nothing found', async () => {
    const app = await renderApp();
    await app.advanceTime(9900);
    expect(screen.getByText('Searching for simulator…')).toBeOnTheScreen();

    await app.advanceTime(200);

    expect(screen.getByText('No simulator found yet')).toBeOnTheScreen();
    expect(screen.getByText('Allow X-Plane on UDP ports 49800 and 49801.')).toBeOnTheScreen();
});

test('acceptance 1: lists a simulator within 2 s', async () => {
    const app = await renderApp({plugin: {}});

    await app.advanceTime(1990);

    expect(screen.getByTestId('host-row')).toHaveTextContent(/SIM-PC.*X-Plane 12.*Boeing 737-800 · 192\.168\.1\.10/);
});

test('connects to the chosen simulator at the next launch, with no tap', async () => {
    const app = await renderApp({plugin: {}});
    await app.advanceTime(1000);
    await app.pressTestId('host-row');

    await app.restart();

    expect(screen.getByTestId('strip-status')).toHaveTextContent(/^Connected/);
});

test.each([' 192.168.1.10 ', '192,168,1,10', '192.168.1.10:49801'])('connects to the typed address %j without any broadcast', async (addressText) => {
    const app = await renderApp({plugin: {announcedAddresses: []}});

    await app.changeText(screen.getByLabelText('IP address'), addressText);
    await app.press('Connect');

    expect(screen.getByTestId('strip-status')).toHaveTextContent(/^Connected/);
});

test('does not make an address that never answered the default', async () => {
    const app = await renderApp();

    await app.changeText(screen.getByLabelText('IP address'), '192.168.1.99');
    await app.press('Connect');

    expect(app.readDocument('hosts').hosts).toMatchObject([{address: '192.168.1.99', isDefault: false}]);
});

test('refuses a port above 65535', async () => {
    const app = await renderApp();

    await app.changeText(screen.getByLabelText('IP address'), '192.168.1.10');
    await app.changeText(screen.getByLabelText('Port'), '65536');

    expect(screen.getByText('Enter a port from 1 to 65535.')).toBeOnTheScreen();
    expect(screen.getByTestId('manual-connect')).toBeDisabled();
});

test('says when there is no local network', async () => {
    const app = await renderApp();

    await app.perform(() => app.device.setNetwork(null));

    expect(screen.getByText('No local network')).toBeOnTheScreen();
});

test('leads to the system settings when local network access is denied', async () => {
    const app = await renderApp({deviceState: {localNetworkPermission: 'denied'}});

    await app.press('Open Settings');

    expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
    expect(app.device.state.openSettingsCount).toBe(1);
});

test('searches again once local network access is granted', async () => {
    const app = await renderApp({deviceState: {localNetworkPermission: 'denied'}});

    app.device.state.localNetworkPermission = 'granted';
    await app.returnToForeground();

    expect(screen.getByText('Searching for simulator…')).toBeOnTheScreen();
});

test('offers another listen port when the current one is in use', async () => {
    const app = await renderApp();
    app.network.busyPorts.add(49800);
    await app.returnToForeground();
    expect(screen.getByText('Port 49800 is in use. Choose another.')).toBeOnTheScreen();

    await app.press('Change listen port');
    await app.changeText(screen.getByDisplayValue('49800'), '49900');
    await app.press('Save');

    expect(app.network.getDiscoverySocket().port).toBe(49900);
});
