import {getAircraftName} from '../aircraftName';

test.each([
    ['McDonnell Douglas MD-11', 30, 'McDonnell Douglas MD-11'],
    ['McDonnell Douglas MD-11', 15, 'Douglas MD-11'],
    ['McDonnell Douglas MD-11', 3, 'MD-11'],
    ['Boeing 747-200 (LTN-92)', 10, '747-200 (LTN-92)'],
    ['Challenger 650', 10, 'Challenger 650'],
])('names %s in %d characters as %s', (displayName, maxLength, expectedName) => {
    expect(getAircraftName({detection: 'recognised', profile: {displayName}}, maxLength)).toBe(expectedName);
});

test.each([
    [30, 'Unknown aircraft (DH8D)'],
    [15, 'DH8D'],
])('names an unknown aircraft in %d characters as %s', (maxLength, expectedName) => {
    expect(getAircraftName({detection: 'unrecognised', code: 'DH8D'}, maxLength)).toBe(expectedName);
});
