import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {createKeyClick, PLAYER_COUNT} from '../keyClick';

jest.mock('react-native-sound', () => Object.assign(jest.fn(), {MAIN_BUNDLE: '/bundle', setCategory: jest.fn()}));

beforeEach(() => jest.resetAllMocks());

test('leaves the audio session alone until the click is needed', () => {
    createKeyClick();
    expect(Sound.setCategory).not.toHaveBeenCalled();
    expect(Sound).not.toHaveBeenCalled();
});

test.each([
    ['ios', ['Ambient', false], 'keyClick.wav'],
    ['android', ['Playback', true], 'asset:/sounds/keyClick.wav'],
])('on %s loads its players once, in a category that mixes with other audio', (platform, categoryArguments, fileName) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const keyClick = createKeyClick();
    keyClick.preload();
    keyClick.preload();
    expect(Sound.setCategory.mock.calls).toEqual([categoryArguments]);
    expect(Sound.mock.calls).toEqual(Array(PLAYER_COUNT).fill([fileName, '/bundle']));
});

test('sounds ten presses 60 ms apart, although a player ignores a press for 300 ms', () => {
    let timeMs = 0;
    let clickCount = 0;
    Sound.mockImplementation(() => {
        let idleAtMs = 0;
        return {
            play() {
                if (timeMs >= idleAtMs) {
                    idleAtMs = timeMs + 300;
                    clickCount++;
                }
            },
        };
    });
    const keyClick = createKeyClick();
    keyClick.preload();
    for (; timeMs < 600; timeMs += 60) {
        keyClick.play();
    }
    expect(clickCount).toBe(10);
});
