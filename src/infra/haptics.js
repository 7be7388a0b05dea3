import {Platform} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

// Android's predefined effects have a fallback on every vibrator; the library's `impact` types need composition support.
const ANDROID_EFFECTS = {key: 'effectClick', detent: 'effectTick', error: 'notificationError'};
const IOS_EFFECTS = {key: 'impactMedium', detent: 'selection', error: 'notificationError'};
// The app has its own haptics switch, which a phone in silent mode would otherwise override.
const OPTIONS = {ignoreAndroidSystemSettings: true};

/** The `Haptics` port. It does nothing on a device without haptic hardware. */
export function createHaptics() {
    const effects = Platform.OS === 'android' ? ANDROID_EFFECTS : IOS_EFFECTS;
    return {trigger: (feedbackType) => HapticFeedback.trigger(effects[feedbackType], OPTIONS)};
}
