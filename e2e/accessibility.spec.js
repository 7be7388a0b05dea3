import {expect, test} from './support/fixtures';

const UNNAMED_CONTROL_PATTERN = /^\s*- (button|radio|switch|tab|slider|textbox|menuitem)(?! ["'])\b.*$/gm;

test('gives every control on every screen a spoken label', async ({app, page, startFakePlugin}) => {
    const closeSheet = () => app.getButton('Close').tap();
    const visits = {
        Discovery: [() => page.getByTestId('host-row').waitFor()],
        CDU: [() => page.getByTestId('host-row').tap(), () => page.getByTestId('banner').waitFor()],
        Store: [() => app.getButton('Unlock').tap(), () => page.getByText('$4.99').waitFor()],
        'Unit menu': [closeSheet, () => app.openUnitMenu()],
        'Recording settings': [() => page.getByRole('menuitem', {name: 'Recording settings'}).tap()],
        Preview: [closeSheet, () => app.chooseMenuItem('Screenshot'), () => page.getByTestId('media-image').waitFor()],
        'Keyboard entry': [closeSheet, () => page.getByTestId('entry-toggle').tap()],
        Route: [() => page.getByRole('radio', {name: 'Route'}).tap(), () => app.getButton('Paste route').tap()],
        Connection: [closeSheet, () => page.getByTestId('tab-connection').tap()],
        'Host options': [() => app.getButton('Options for').tap()],
        Settings: [closeSheet, () => page.getByTestId('tab-settings').tap()],
        Layout: [() => app.getButton('Layout').tap()],
        Aircraft: [closeSheet, () => app.getButton('Supported aircraft').tap()],
    };
    await startFakePlugin();
    await app.open({tier: 'free'});

    for (const [screenName, actions] of Object.entries(visits)) {
        for (const action of actions) {
            await action();
        }
        expect((await page.locator('#root').ariaSnapshot()).match(UNNAMED_CONTROL_PATTERN), screenName).toBeNull();
    }
});
