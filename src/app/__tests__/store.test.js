import {fireEvent, screen, within} from '@testing-library/react-native';
import {renderConnectedApp} from './support/renderApp';

const DAY_MS = 86400000;

const getCurrentTier = () => screen.getByTestId('current-tier');

async function renderStore(billingState = {}) {
    const app = await renderConnectedApp({billingState});
    await app.pressTestId('tab-settings');
    await app.pressTestId('plan-row');
    return app;
}

describe('locked input', () => {
    test('a locked knob opens the Store and sends nothing', async () => {
        const app = await renderConnectedApp({billingState: {tier: 'plus'}, plugin: {aircraftKey: 'CIVA'}});

        await app.perform(() => fireEvent(screen.getByTestId('knob-pilot-SELECTOR'), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}}));

        expect(screen.getByTestId('store-sheet')).toBeOnTheScreen();
        expect(app.plugin.executedInputs).toEqual([]);
    });

    test('the layout override unlocks nothing', async () => {
        const app = await renderConnectedApp({billingState: {tier: 'plus'}, plugin: {aircraftKey: 'MD11'}, preferences: {layoutOverride: 'generic'}});

        expect(app.getKey('7')).toHaveAccessibleName('7, locked');
        expect(screen.getByText('Keys on this aircraft need Pro.')).toBeOnTheScreen();
    });

    test('the unknown-aircraft banner comes before the tier banner', async () => {
        await renderConnectedApp({billingState: {tier: 'free'}, plugin: {aircraftKey: 'ICAO:DH8D'}});

        expect(screen.getByTestId('banner')).toHaveTextContent(/Aircraft not recognised/);
    });
});

describe('Store sheet', () => {
    test('shows placeholders until the prices arrive', async () => {
        const app = await renderStore({delayMs: 500});
        expect(screen.getAllByLabelText('Loading the price')).toHaveLength(2);

        await app.advanceTime(500);

        expect(within(screen.getByTestId('product-pro')).getByText('$14.99')).toBeOnTheScreen();
    });

    test('is busy while buying', async () => {
        const app = await renderStore();
        app.billing.state.delayMs = 500;

        await app.press('Buy Pro');

        expect(screen.getByLabelText('Buy Pro')).toBeBusy();
        expect(screen.getByLabelText('Buy Plus')).toBeDisabled();
    });

    test('unlocks a purchase', async () => {
        const app = await renderStore();

        await app.press('Buy Plus');

        expect(screen.getByText('Plus unlocked.')).toBeOnTheScreen();
        expect(within(screen.getByTestId('product-plus')).getByText('Current plan')).toBeOnTheScreen();
    });

    test('changes nothing on a cancel', async () => {
        const app = await renderStore({buyResult: 'cancelled'});

        await app.press('Buy Pro');

        expect(getCurrentTier()).toHaveTextContent(/Free$/);
        expect(screen.getByLabelText('Buy Pro')).toBeEnabled();
    });

    test('unlocks a pending purchase once it is approved', async () => {
        const app = await renderStore({buyResult: 'pending'});
        await app.press('Buy Pro');
        expect(screen.getByLabelText('Waiting for approval')).toBeDisabled();

        await app.perform(() => app.billing.setTier('pro'));

        expect(screen.getByText('Pro unlocked.')).toBeOnTheScreen();
    });

    test("shows the store's message for a failed purchase", async () => {
        const app = await renderStore();
        app.billing.state.failure = 'Your card was declined.';

        await app.press('Buy Pro');

        expect(screen.getByText('Your card was declined.')).toBeOnTheScreen();
    });

    test('retries an unreachable store', async () => {
        const app = await renderStore({failure: 'unreachable'});
        expect(screen.getByText('Can’t reach the store.')).toBeOnTheScreen();

        app.billing.state.failure = null;
        await app.press('Try again');

        expect(screen.getByLabelText('Buy Pro')).toBeEnabled();
    });

    test('says when there is nothing to restore', async () => {
        const app = await renderStore();

        await app.press('Restore purchases');

        expect(screen.getByText('No purchases to restore.')).toBeOnTheScreen();
    });

    test('records a redeemed code as a promo', async () => {
        const app = await renderStore({promoTier: 'plus'});

        await app.press('Redeem code');

        expect(screen.getByText('Plus unlocked.')).toBeOnTheScreen();
        expect(app.readDocument('entitlement').entitlement).toMatchObject({tier: 'plus', source: 'promo'});
    });

    test('checks the tier when it closes', async () => {
        const app = await renderStore();
        app.billing.state.tier = 'pro';

        await app.pressLabel('Close');

        expect(screen.getByText('LineSelect Pro')).toBeOnTheScreen();
    });
});

describe('tier checks', () => {
    async function renderOfflineProApp() {
        const app = await renderConnectedApp();
        app.billing.state.failure = 'unreachable';
        return app;
    }

    test('picks up a refund on return to the foreground', async () => {
        const app = await renderConnectedApp();
        app.billing.state.tier = 'free';

        await app.returnToForeground();

        expect(app.getKey('7')).toHaveAccessibleName('7, locked');
    });

    test('keeps the tier through a store error on day 29', async () => {
        const app = await renderOfflineProApp();

        app.shiftWallClock(29 * DAY_MS);
        await app.restart();

        expect(app.getKey('7')).toHaveAccessibleName('7');
    });

    test('asks the pilot to go online on day 31, even if the clock is then set back', async () => {
        const app = await renderOfflineProApp();
        app.shiftWallClock(31 * DAY_MS);
        await app.restart();

        app.shiftWallClock(-31 * DAY_MS);
        await app.restart();

        expect(app.getKey('7')).toHaveAccessibleName('7, locked');
        expect(screen.getByText('Go online to confirm your purchase.')).toBeOnTheScreen();
    });

    test('enables the keys of a stored tier before the store answers', async () => {
        const app = await renderConnectedApp();
        app.billing.state.delayMs = 3000;

        await app.restart();

        expect(app.getKey('7')).toBeEnabled();
        expect(app.getKey('7')).toHaveAccessibleName('7');
    });

    test('shows no lock after a reinstall while the store has not answered', async () => {
        const app = await renderConnectedApp({billingState: {tier: 'pro', delayMs: 3000}});

        expect(app.getKey('7')).toHaveAccessibleName('7');
        expect(screen.queryByTestId('banner')).toBeNull();
    });

    test('ignores a check that a purchase has overtaken', async () => {
        const app = await renderStore();
        let answerCheck;
        app.services.billing.currentTier = () => new Promise((resolve) => (answerCheck = resolve));
        await app.returnToForeground();
        await app.press('Buy Pro');

        await app.perform(() => answerCheck('free'));

        expect(getCurrentTier()).toHaveTextContent(/Pro$/);
    });
});
