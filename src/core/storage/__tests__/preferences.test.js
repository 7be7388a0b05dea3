import {stepBrightness} from '../preferences';

test.each([
    [1, -1, 0.9],
    [0.2, 1, 0.3],
    [1, 1, 1],
    [0, -1, 0],
])('steps brightness %d by %d to %d', (brightness, stepCount, expected) => {
    expect(stepBrightness(brightness, stepCount)).toBe(expected);
});
