import catalog from 'core/catalog/catalog.json';
import {detectAircraft} from '../aircraft';
import {selectUnits} from '../units';

function select(aircraftKey, preferences) {
    return selectUnits(detectAircraft(catalog.profiles, {aircraftKey}), {lastPosition: 'pilot', cduCount: 1, layoutOverride: null, ...preferences});
}

test.each([
    ['B738', 3, 'pilot', ['pilot', 'copilot']],
    ['MD11', 3, 'copilot', ['pilot', 'copilot', 'engineer']],
    ['MD11', 2, 'copilot', ['pilot', 'copilot']],
    ['MD11', 2, 'engineer', ['copilot', 'engineer']],
    ['MD11', 1, 'engineer', ['engineer']],
])('shows the units of %s with count %d and %s selected', (aircraftKey, cduCount, lastPosition, expectedPositions) => {
    expect(select(aircraftKey, {cduCount, lastPosition}).units.map(({position}) => position)).toEqual(expectedPositions);
});

test('selects the pilot when the last position does not exist', () => {
    expect(select('B738', {lastPosition: 'engineer'}).selectedPosition).toBe('pilot');
});

test('prefers the override to the detected layout', () => {
    expect(select('B738', {layoutOverride: 'airbus'}).units).toMatchObject([{layout: {id: 'airbus'}, fitsAircraft: true}]);
});

test('reports a CDU override on an INS aircraft', () => {
    expect(select('CIVA', {layoutOverride: 'airbus'}).units[0].fitsAircraft).toBe(false);
});
