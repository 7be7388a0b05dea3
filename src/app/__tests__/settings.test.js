import {fireEvent, screen} from '@testing-library/react-native';
import {themes} from 'app/theme';
import {renderConnectedApp} from './support/renderApp';

async function renderSettingsTab(options) {
    const app = await renderConnectedApp(options);
    await app.pressTestId('tab-settings');
    return app;
}

test('applies a contrast preset at once', async () => {
    const app = await renderSettingsTab();

    await app.press('Night');

    expect(screen.getByText('Haptics')).toHaveStyle({color: themes.night.colors.text});
});

test('dims the unit with the brightness slider', async () => {
    const app = await renderSettingsTab();

    await app.perform(() => fireEvent(screen.getByTestId('brightness-slider'), 'valueChange', 0));
    await app.pressTestId('tab-cdu');

    expect(screen.getByTestId('dimmer-pilot')).toHaveStyle({opacity: 0.7});
});

test('keeps the screen awake until the setting is turned off', async () => {
    const app = await renderSettingsTab();
    expect(app.device.state.isKeptAwake).toBe(true);

    await app.press('Keep screen awake');

    expect(app.device.state.isKeptAwake).toBe(false);
});

test('turns the key click on', async () => {
    const app = await renderSettingsTab();

    await app.press('Key click sound');
    await app.pressTestId('tab-cdu');
    await app.tapKey('A');

    expect(app.device.state.clickCount).toBe(1);
});

test('subscribes to a second unit when the number of CDUs is 2', async () => {
    const subscribedPositions = new Set();
    const app = await renderSettingsTab({plugin: {onMessage: ({t, pos}) => t === 'sub' && subscribedPositions.add(pos)}});

    await app.press('2');

    expect([...subscribedPositions]).toEqual(['pilot', 'copilot']);
});

test('shows the text of a licence', async () => {
    const app = await renderSettingsTab();

    await app.press('Licences');
    await app.press('JetBrains Mono');

    expect(screen.getByText(/The JetBrains Mono Project Authors/)).toBeOnTheScreen();
});
