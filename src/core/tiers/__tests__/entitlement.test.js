import {ageEntitlement, createEntitlement, getEffectiveTier} from '../entitlement';

const DAY_MS = 86400000;
const START_MS = Date.UTC(2030, 0, 1);

/** Returns the tier after offline checks on the given days since a verified Pro purchase. */
function getTierAfterChecks(...days) {
    const entitlement = createEntitlement({tier: 'pro', source: 'purchase', timeMs: START_MS});
    return getEffectiveTier(days.reduce((aged, day) => ageEntitlement(aged, START_MS + day * DAY_MS), entitlement));
}

test('is free without an entitlement', () => {
    expect(getEffectiveTier(null)).toBe('free');
});

test('holds the tier for 30 days', () => {
    expect(getTierAfterChecks(10, 30)).toBe('pro');
});

test('drops the tier after 30 days', () => {
    expect(getTierAfterChecks(30.01)).toBe('free');
});

test('does not revive an expired tier when the clock is set back', () => {
    expect(getTierAfterChecks(31, 5)).toBe('free');
});

test('keeps counting from the earlier age after the clock is set back', () => {
    expect(getTierAfterChecks(29, 0, 2)).toBe('free');
});

test('keeps the tier when the clock is corrected backwards within the period', () => {
    expect(getTierAfterChecks(3, 2, 4)).toBe('pro');
});
