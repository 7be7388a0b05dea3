import {screen} from '@testing-library/react-native';
import bundledCatalog from 'core/catalog/catalog.json';
import {ServiceError} from 'core/ports/services';
import {renderConnectedApp} from './support/renderApp';

const NEW_PROFILE = {...bundledCatalog.profiles[0], key: 'B39M_EXAMPLE', displayName: 'Boeing 737 MAX 9'};
const NEWER_CATALOG = {revision: bundledCatalog.revision + 1, profiles: [...bundledCatalog.profiles, NEW_PROFILE]};

async function renderAircraftScreen(fetchCatalog) {
    const app = await renderConnectedApp({catalogApi: fetchCatalog && {fetchCatalog}});
    await openAircraftScreen(app);
    return app;
}

async function openAircraftScreen(app) {
    await app.pressTestId('tab-settings');
    await app.press('Supported aircraft');
}

test('lists the developer, units, support level and tier', async () => {
    await renderAircraftScreen();

    expect(screen.getByTestId('aircraft-MD11')).toHaveTextContent('McDonnell Douglas MD-11ExperimentalRotate · 3 × MCDUPro');
});

test('filters by the search text', async () => {
    const app = await renderAircraftScreen();

    await app.changeText(screen.getByLabelText('Search'), 'toliss a32');

    expect(screen.getAllByTestId(/^aircraft-/).map(({props}) => props.testID)).toEqual(['aircraft-A320_TOLISS', 'aircraft-A321_TOLISS']);
});

test('explains a search without a match', async () => {
    const app = await renderAircraftScreen();

    await app.changeText(screen.getByLabelText('Search'), 'concorde');

    expect(screen.getByText('No aircraft matches “concorde”.')).toBeOnTheScreen();
});

test('opens from the Store sheet', async () => {
    const app = await renderConnectedApp({billingState: {tier: 'free'}});
    await app.press('Unlock');

    await app.press('Supported aircraft');

    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
});

test('has no update button in a build without a server address', async () => {
    await renderAircraftScreen();

    expect(screen.queryByText('Check for updates')).toBeNull();
});

test('is busy while checking', async () => {
    const app = await renderAircraftScreen(() => new Promise(() => {}));

    await app.press('Check for updates');

    expect(screen.getByLabelText('Checking…')).toBeBusy();
});

test.each([
    ['Your aircraft list is up to date.', async () => bundledCatalog],
    ['1 aircraft added.', async () => NEWER_CATALOG],
    ['Aircraft list updated.', async () => ({...bundledCatalog, revision: bundledCatalog.revision + 1})],
    ['Can’t reach the server. Check your internet connection and try again.', () => Promise.reject(new ServiceError('unreachable', 'Timeout'))],
    ['The server had a problem. Nothing has changed. Try again later.', async () => ({revision: 'next'})],
])('reports: %s', async (message, fetchCatalog) => {
    const app = await renderAircraftScreen(fetchCatalog);

    await app.press('Check for updates');

    expect(screen.getByText(message)).toBeOnTheScreen();
});

test('uses a downloaded catalog after a restart', async () => {
    const app = await renderAircraftScreen(async () => NEWER_CATALOG);
    await app.press('Check for updates');

    await app.restart();
    await openAircraftScreen(app);

    expect(screen.getByText('Boeing 737 MAX 9')).toBeOnTheScreen();
});
