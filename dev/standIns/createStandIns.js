import {createFakeBilling} from './fakeBilling';
import {createFakeDevice} from './fakeDevice';
import {createFakeMedia} from './fakeMedia';

/** Builds the app's `services` from stand-ins. `billing`, `device` and `media` in the result control them. */
export function createStandIns({scheduler, udp, catalogApi = null, backingStore, captureImage, billingState, deviceState}) {
    const billing = createFakeBilling({scheduler, ...billingState});
    const device = createFakeDevice({backingStore, ...deviceState});
    const media = createFakeMedia({scheduler, captureImage});
    return {services: {scheduler, udp, catalogApi, billing: billing.billing, ...device.ports, ...media.ports}, billing, device, media};
}
