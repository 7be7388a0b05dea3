import {CameraRoll, iosReadGalleryPermission} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {ServiceError} from 'core/ports/services';
import {callNative} from './callNative';

const IOS_STATUSES = {'not-determined': 'undetermined', granted: 'granted', limited: 'granted'};
const IOS_DENIED_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];
/** From Android 10 an app adds media without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const needsStoragePermission = () => Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL;

/** The `PhotoLibrary` port. */
export function createPhotoLibrary() {
    // Android does not tell a refusal from a question not yet asked, except in the answer to a request.
    let isStoragePermissionBlocked = false;

    async function readPermissionStatus() {
        if (Platform.OS === 'ios') {
            return IOS_STATUSES[await iosReadGalleryPermission('addOnly')] ?? 'denied';
        }
        if (!needsStoragePermission() || (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE))) {
            return 'granted';
        }
        return isStoragePermissionBlocked ? 'denied' : 'undetermined';
    }

    async function requireStoragePermission() {
        const result = await callNative(() => PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE));
        isStoragePermissionBlocked = result === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN;
        if (result !== PermissionsAndroid.RESULTS.GRANTED) {
            throw new ServiceError('denied', 'The WRITE_EXTERNAL_STORAGE permission was refused.');
        }
    }

    async function saveFile({uri, kind}) {
        if (needsStoragePermission()) {
            await requireStoragePermission();
        }
        // On iOS the library requests add-only access itself. An `album` option would need full access.
        await callNative(() => CameraRoll.saveAsset(uri, {type: kind === 'video' ? 'video' : 'photo'}), IOS_DENIED_CODES);
    }

    return {getPermissionStatus: () => callNative(readPermissionStatus), saveFile};
}
