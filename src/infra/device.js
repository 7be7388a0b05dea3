import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {combineLatest, filter, Subject} from 'rxjs';
import {callNative} from './callNative';

async function readFreeStorageBytes() {
    // `important` includes the space that iOS frees on demand. Android ignores the argument, and reports a failure as -1.
    const byteCount = await DeviceInfo.getFreeDiskStorage('important');
    if (byteCount < 0) {
        throw new Error('The free storage is unknown.');
    }
    return byteCount;
}

/** The `Device` port. */
export function createDevice({isForeground$}) {
    // On Android the flag belongs to the activity, which may have been recreated in the background.
    const isKeepAwakeEnabled$ = new Subject();
    combineLatest([isKeepAwakeEnabled$, isForeground$])
        .pipe(filter(([, isForeground]) => isForeground))
        .subscribe(([isEnabled]) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()));

    return {
        isTablet: DeviceInfo.isTablet(),
        appVersion: DeviceInfo.getVersion(),
        getFreeStorageBytes: () => callNative(readFreeStorageBytes),
        setKeepAwake: (isEnabled) => isKeepAwakeEnabled$.next(isEnabled),
        openSettings: () => callNative(() => Linking.openSettings()),
    };
}
