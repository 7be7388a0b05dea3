import {asyncScheduler} from 'rxjs';
import {createCamera} from './camera';
import {createCatalogApi} from './catalogApi';
import {createDevice} from './device';
import {observeForeground} from './foreground';
import {createHaptics} from './haptics';
import {createKeyClick} from './keyClick';
import {createNetwork} from './network';
import {createPhotoLibrary} from './photoLibrary';
import {createScreenRecorder} from './screenRecorder';
import {createScreenshots} from './screenshots';
import {createSharing} from './sharing';
import {createStorage} from './storage';
import {createUdp} from './udp';

/** Returns the `Services` of a phone or tablet. A null `catalogServerUrl` means a build without catalog updates. */
export function createNativeServices({billing, catalogServerUrl}) {
    const scheduler = asyncScheduler;
    const isForeground$ = observeForeground();
    return {
        scheduler,
        isForeground$,
        billing,
        udp: createUdp({scheduler}),
        network: createNetwork({isForeground$, scheduler}),
        storage: createStorage(),
        haptics: createHaptics(),
        keyClick: createKeyClick(),
        device: createDevice({isForeground$}),
        screenshots: createScreenshots(),
        screenRecorder: createScreenRecorder(),
        photoLibrary: createPhotoLibrary(),
        sharing: createSharing(),
        camera: createCamera({isForeground$}),
        catalogApi: catalogServerUrl ? createCatalogApi({baseUrl: catalogServerUrl, scheduler}) : null,
    };
}
