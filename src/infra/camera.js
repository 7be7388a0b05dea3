import {useEffect, useState} from 'react';
import {callNative} from './callNative';

const STATUSES = {'not-determined': 'undetermined', authorized: 'granted', denied: 'denied', restricted: 'denied'};

/** Importing vision-camera starts the camera framework and lists its devices, so the import waits for the first use. */
function loadVisionCamera() {
    return require('react-native-vision-camera');
}

async function readPermissionStatus() {
    const {getDefaultCameraDevice, VisionCamera} = loadVisionCamera();
    return (await getDefaultCameraDevice('front')) ? STATUSES[VisionCamera.cameraPermissionStatus] : 'unavailable';
}

async function requestPermission() {
    return (await loadVisionCamera().VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

/** The `Camera` port over vision-camera. */
export function createCamera({isForeground$}) {
    function FrontCameraView({style}) {
        const {Camera, useCameraDevice} = loadVisionCamera();
        const device = useCameraDevice('front');
        const [isForeground, setIsForeground] = useState(false);

        useEffect(() => {
            const subscription = isForeground$.subscribe(setIsForeground);
            return () => subscription.unsubscribe();
        }, []);

        if (!device) {
            return null;
        }
        // `compatible` selects Android's TextureView, which unlike a SurfaceView can be clipped and moved with its parent.
        return (
            <Camera style={style} device={device} isActive={isForeground} implementationMode="compatible" orientationSource="interface" resizeMode="cover" />
        );
    }

    return {
        getPermissionStatus: () => callNative(readPermissionStatus),
        requestPermission: () => callNative(requestPermission),
        FrontCameraView,
    };
}
