import {CameraRoll, iosReadGalleryPermission} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {createPhotoLibrary} from '../photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({CameraRoll: {saveAsset: jest.fn()}, iosReadGalleryPermission: jest.fn()}));

const IMAGE = {uri: 'file:///cache/unit.png', kind: 'image'};
let photoLibrary;

function setPlatform(os, version) {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
    jest.resetAllMocks();
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    photoLibrary = createPhotoLibrary();
});

describe('on iOS', () => {
    beforeEach(() => setPlatform('ios', '18.0'));

    test.each([
        ['not-determined', 'undetermined'],
        ['granted', 'granted'],
        ['limited', 'granted'],
        ['denied', 'denied'],
        ['unavailable', 'denied'],
    ])('maps the add-only status %s to %s', async (nativeStatus, expectedStatus) => {
        iosReadGalleryPermission.mockResolvedValue(nativeStatus);
        expect(await photoLibrary.getPermissionStatus()).toBe(expectedStatus);
        expect(iosReadGalleryPermission).toHaveBeenCalledWith('addOnly');
    });

    test.each([
        ['image', 'photo'],
        ['video', 'video'],
    ])('saves the kind %s as %s, without an album', async (kind, type) => {
        await photoLibrary.saveFile({uri: 'file:///cache/media', kind});
        expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///cache/media', {type});
    });

    test.each([
        ['E_PHOTO_LIBRARY_AUTH_DENIED', 'denied'],
        ['E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'denied'],
        ['E_UNABLE_TO_SAVE', 'failed'],
    ])('maps the error %s to %s', async (nativeCode, expectedCode) => {
        CameraRoll.saveAsset.mockRejectedValue({code: nativeCode, message: 'Not saved'});
        await expect(photoLibrary.saveFile(IMAGE)).rejects.toMatchObject({name: 'ServiceError', code: expectedCode});
    });
});

test('needs no permission from Android 10', async () => {
    setPlatform('android', 29);
    await photoLibrary.saveFile(IMAGE);
    expect(await photoLibrary.getPermissionStatus()).toBe('granted');
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

describe('on Android 9', () => {
    beforeEach(() => setPlatform('android', 28));

    test('requests the storage permission before it saves', async () => {
        await photoLibrary.saveFile(IMAGE);
        expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE');
        expect(CameraRoll.saveAsset).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['denied', 'undetermined'],
        ['never_ask_again', 'denied'],
    ])('saves nothing after the answer %s, and then reports %s', async (answer, expectedStatus) => {
        PermissionsAndroid.request.mockResolvedValue(answer);
        await expect(photoLibrary.saveFile(IMAGE)).rejects.toMatchObject({code: 'denied'});
        expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
        expect(await photoLibrary.getPermissionStatus()).toBe(expectedStatus);
    });

    test('notices a permission that was granted in the settings', async () => {
        PermissionsAndroid.check.mockResolvedValue(true);
        expect(await photoLibrary.getPermissionStatus()).toBe('granted');
    });
});
