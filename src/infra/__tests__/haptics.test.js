import {Platform} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {createHaptics} from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
    ['ios', 'key', 'impactMedium'],
    ['ios', 'detent', 'selection'],
    ['ios', 'error', 'notificationError'],
    ['android', 'key', 'effectClick'],
    ['android', 'detent', 'effectTick'],
    ['android', 'error', 'notificationError'],
])('on %s plays %s feedback as %s, also in silent mode', (platform, feedbackType, expectedEffect) => {
    jest.replaceProperty(Platform, 'OS', platform);
    createHaptics().trigger(feedbackType);
    expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedEffect, {ignoreAndroidSystemSettings: true});
});
