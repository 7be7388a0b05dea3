import {matchesQuery} from '../aircraftSearch';

const TEXTS = ['McDonnell Douglas MD-11', 'Philipp Münzel'];

test.each(['', 'md11', ' MD-11 ', 'munzel douglas'])('matches %j', (query) => {
    expect(matchesQuery(query, TEXTS)).toBe(true);
});

test.each(['md12', 'douglas boeing', '波音'])('does not match %j', (query) => {
    expect(matchesQuery(query, TEXTS)).toBe(false);
});
