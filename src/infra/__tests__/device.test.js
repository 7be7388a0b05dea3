import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {BehaviorSubject} from 'rxjs';
import {createDevice} from '../device';

jest.mock('@sayem314/react-native-keep-awake', () => ({activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn()}));
jest.mock('react-native-device-info', () => ({isTablet: () => true, getVersion: () => '1.2.3', getFreeDiskStorage: jest.fn()}));

let isForeground$;
let device;

beforeEach(() => {
    jest.resetAllMocks();
    isForeground$ = new BehaviorSubject(true);
    device = createDevice({isForeground$});
});

test('describes the device and the build', () => {
    expect(device).toMatchObject({isTablet: true, appVersion: '1.2.3'});
});

test.each([
    [true, 2, 0],
    [false, 0, 2],
])('applies keep-awake %p at once and again on return to the foreground', (isEnabled, activationCount, deactivationCount) => {
    device.setKeepAwake(isEnabled);
    isForeground$.next(false);
    isForeground$.next(true);
    expect(activateKeepAwake).toHaveBeenCalledTimes(activationCount);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(deactivationCount);
});

test('reads the storage that is available for important data', async () => {
    DeviceInfo.getFreeDiskStorage.mockResolvedValue(5e9);
    expect(await device.getFreeStorageBytes()).toBe(5e9);
    expect(DeviceInfo.getFreeDiskStorage).toHaveBeenCalledWith('important');
});

test('does not report unknown free storage as a full disk', async () => {
    DeviceInfo.getFreeDiskStorage.mockResolvedValue(-1);
    await expect(device.getFreeStorageBytes()).rejects.toMatchObject({name: 'ServiceError', code: 'failed'});
});

test('opens the system settings', async () => {
    await device.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
