import {fireEvent, screen} from '@testing-library/react-native';
import {renderConnectedApp} from './support/renderApp';

const TYPING_DURATION_MS = 1000;

async function renderEntryPanel(options) {
    const app = await renderConnectedApp(options);
    await app.pressTestId('entry-toggle');
    return app;
}

async function editKeyboardText(app, editText) {
    const input = screen.getByTestId('entry-input');
    await app.changeText(input, editText(input.props.defaultValue));
    await app.advanceTime(TYPING_DURATION_MS);
}

describe('keyboard', () => {
    test("types into the selected unit's scratchpad", async () => {
        const app = await renderEntryPanel({preferences: {lastPosition: 'copilot'}});

        await editKeyboardText(app, (text) => `${text}k/`);

        expect(app.plugin.executedInputs).toMatchObject([
            {position: 'copilot', keyId: 'K'},
            {position: 'copilot', keyId: 'SLASH'},
        ]);
    });

    test('presses CLR for Backspace before anything was typed', async () => {
        const app = await renderEntryPanel();

        await editKeyboardText(app, (text) => text.slice(0, -1));

        expect(app.plugin.getExecutedKeyIds()).toEqual(['CLR']);
    });

    test('sends nothing for Enter', async () => {
        const app = await renderEntryPanel();

        await app.perform(() => fireEvent(screen.getByTestId('entry-input'), 'submitEditing'));

        expect(app.plugin.executedInputs).toEqual([]);
    });

    test('names a character without a key and sends none of the text', async () => {
        const app = await renderEntryPanel();

        await editKeyboardText(app, (text) => `${text}a#`);

        expect(screen.getByText('This unit has no key for: #')).toBeOnTheScreen();
        expect(app.plugin.executedInputs).toEqual([]);
    });

    test('refuses pasted text that is longer than the scratchpad', async () => {
        const app = await renderEntryPanel();

        await editKeyboardText(app, (text) => text + 'A'.repeat(25));

        expect(screen.getByText('The scratchpad holds 24 characters. Nothing was typed.')).toBeOnTheScreen();
    });

    test('is locked where the keys are locked', async () => {
        const app = await renderEntryPanel({billingState: {tier: 'free'}});

        await editKeyboardText(app, (text) => `${text}a`);

        expect(screen.getByTestId('store-sheet')).toBeOnTheScreen();
        expect(app.plugin.executedInputs).toEqual([]);
    });

    test('is not offered on an INS', async () => {
        await renderConnectedApp({plugin: {aircraftKey: 'CIVA'}});

        expect(screen.queryByTestId('entry-toggle')).toBeNull();
    });
});

describe('route', () => {
    async function renderRouteSheet(routeText, options) {
        const app = await renderEntryPanel(options);
        await app.press('Route');
        await app.press('Paste route');
        await app.changeText(screen.getByTestId('route-input'), routeText);
        return app;
    }

    async function renderRoute(routeText, options) {
        const app = await renderRouteSheet(routeText, options);
        await app.press('Use route');
        return app;
    }

    test('types a tapped item and marks its chip', async () => {
        const app = await renderRoute('ksfo dct ebaye/n0450f350');

        await app.press('EBAYE');
        await app.advanceTime(TYPING_DURATION_MS);

        expect(app.plugin.getExecutedKeyIds()).toEqual([...'EBAYE']);
        expect(screen.getByTestId('route-chip-1')).toHaveAccessibleName('EBAYE, typed');
    });

    test('names the characters without a key before any tap', async () => {
        await renderRoute('KSFO ZÜRICH (ALT)');

        expect(screen.getByText('This unit has no key for: Ü ( )')).toBeOnTheScreen();
    });

    test('does not mark a chip whose keys are locked', async () => {
        const app = await renderRoute('KSFO', {billingState: {tier: 'free'}});

        await app.press('KSFO');

        expect(screen.getByTestId('store-sheet')).toBeOnTheScreen();
        expect(app.readDocument('route').typedIndexes).toEqual([]);
    });

    test('refuses more than 4,000 characters', async () => {
        await renderRouteSheet('A'.repeat(4001));

        expect(screen.getByText('This route has 4,001 characters. The limit is 4,000.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Use route')).toBeDisabled();
    });

    test('keeps the route and its marks across a restart', async () => {
        const app = await renderRoute('KSFO SUSEY');
        await app.press('KSFO');

        await app.restart();
        await app.pressTestId('entry-toggle');
        await app.press('Route');

        expect(screen.getByTestId('route-chip-0')).toHaveAccessibleName('KSFO, typed');
    });
});
