// Entry point of the browser preview. `?tier=` sets the fake tier, and `window.standIns` controls every stand-in.
import {toBlob} from 'html-to-image';
import {AppRegistry} from 'react-native';
import {asyncScheduler} from 'rxjs';
import {TIERS} from 'core/tiers/tiers';
import {createCatalogApi} from 'infra/catalogApi';
import {App} from 'app/App';
import {createStandIns} from '../standIns/createStandIns';
import {relayUdp} from './relayUdp';

const TABLET_MIN_SIDE = 600;

const rootTag = document.getElementById('root');
const tier = new URLSearchParams(location.search).get('tier') ?? 'pro';
if (!TIERS.includes(tier)) {
    rootTag.textContent = `Unknown tier "${tier}"; expected one of ${TIERS.join(', ')}.`;
    throw new RangeError(rootTag.textContent);
}

const standIns = createStandIns({
    scheduler: asyncScheduler,
    udp: relayUdp,
    catalogApi: createCatalogApi({baseUrl: location.origin, scheduler: asyncScheduler}),
    backingStore: localStorage,
    captureImage: async (view = rootTag) => URL.createObjectURL(await toBlob(view)),
    billingState: {tier, delayMs: 300},
});
window.standIns = standIns;

function updateDeviceClass() {
    standIns.device.state.isTablet = Math.min(innerWidth, innerHeight) >= TABLET_MIN_SIDE;
}

updateDeviceClass();
addEventListener('resize', updateDeviceClass);
document.addEventListener('visibilitychange', () => standIns.device.setForeground(!document.hidden));

AppRegistry.registerComponent('LineSelect', () => App);
AppRegistry.runApplication('LineSelect', {rootTag, initialProps: {services: standIns.services}});
