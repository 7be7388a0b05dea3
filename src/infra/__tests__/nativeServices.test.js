import {createNativeServices} from '../nativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({isTablet: jest.fn(), getVersion: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => {
    throw new Error('vision-camera was loaded at start-up.');
});
jest.mock('../../specs/NativeLocalNetwork', () => ({}));
jest.mock('../../specs/NativeScreenRecorder', () => ({discardRecordings: jest.fn()}));

const billing = {};

test('provides every port without loading the camera library', () => {
    const portNames =
        'billing camera catalogApi device haptics isForeground$ keyClick network photoLibrary scheduler screenRecorder screenshots sharing storage udp';
    expect(createNativeServices({billing, catalogServerUrl: 'https://catalog.example.com'})).toEqual(
        Object.fromEntries(portNames.split(' ').map((portName) => [portName, expect.any(Object)])),
    );
});

test('has no catalog API without a server address', () => {
    expect(createNativeServices({billing, catalogServerUrl: null}).catalogApi).toBeNull();
});
