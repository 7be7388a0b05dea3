import {getKeyState} from '../keyState';

const CONDITIONS = {linkState: 'connected', isUnitUsable: true, unavailableKeyIds: [], profile: {tierRequired: 'free'}, tier: 'plus', isTierConfirmed: true};

test.each([
    [{}, 'enabled'],
    [{linkState: 'stale'}, 'enabled'],
    [{linkState: 'connecting'}, 'disabled'],
    [{linkState: 'lost'}, 'disabled'],
    [{linkState: 'noNetwork'}, 'disabled'],
    [{isUnitUsable: false}, 'disabled'],
    [{unavailableKeyIds: ['EXEC'], tier: 'free'}, 'disabled'],
    [{tier: 'free'}, 'locked'],
    [{tier: 'free', isTierConfirmed: false}, 'disabled'],
])('EXEC with %j is %s', (changes, expectedState) => {
    expect(getKeyState({...CONDITIONS, ...changes}, 'EXEC')).toBe(expectedState);
});
