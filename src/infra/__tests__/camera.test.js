import {act, render} from '@testing-library/react-native';
import {Camera, getDefaultCameraDevice, useCameraDevice, VisionCamera} from 'react-native-vision-camera';
import {BehaviorSubject} from 'rxjs';
import {createCamera} from '../camera';

jest.mock('react-native-vision-camera', () => ({
    Camera: jest.fn(),
    getDefaultCameraDevice: jest.fn(),
    useCameraDevice: jest.fn(),
    VisionCamera: {requestCameraPermission: jest.fn()},
}));

const FRONT_CAMERA = {id: 'front-wide'};
const STYLE = {width: 96};
let isForeground$;
let camera;

beforeEach(() => {
    jest.resetAllMocks();
    const findDevice = (position) => (position === 'front' ? FRONT_CAMERA : undefined);
    getDefaultCameraDevice.mockImplementation(async (position) => findDevice(position));
    useCameraDevice.mockImplementation(findDevice);
    isForeground$ = new BehaviorSubject(true);
    camera = createCamera({isForeground$});
});

test.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
])('maps the status %s to %s without a prompt', async (nativeStatus, expectedStatus) => {
    VisionCamera.cameraPermissionStatus = nativeStatus;
    expect(await camera.getPermissionStatus()).toBe(expectedStatus);
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('is unavailable without a front camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);
    expect(await camera.getPermissionStatus()).toBe('unavailable');
});

test('reports a camera framework that fails to start', async () => {
    getDefaultCameraDevice.mockRejectedValue(new Error('CameraX failed'));
    await expect(camera.getPermissionStatus()).rejects.toMatchObject({name: 'ServiceError', code: 'failed'});
});

test.each([
    [true, 'granted'],
    [false, 'denied'],
])('maps the answer %p to %s', async (isGranted, expectedStatus) => {
    VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
    expect(await camera.requestPermission()).toBe(expectedStatus);
});

test('shows the front camera in a view that can be clipped', () => {
    render(<camera.FrontCameraView style={STYLE} />);
    expect(Camera.mock.lastCall[0]).toMatchObject({device: FRONT_CAMERA, isActive: true, implementationMode: 'compatible', style: STYLE});
});

test('stops the camera in the background', () => {
    render(<camera.FrontCameraView style={STYLE} />);
    act(() => isForeground$.next(false));
    expect(Camera.mock.lastCall[0].isActive).toBe(false);
});

test('shows nothing until the front camera is found', () => {
    useCameraDevice.mockReturnValue(undefined);
    render(<camera.FrontCameraView style={STYLE} />);
    expect(Camera).not.toHaveBeenCalled();
});
