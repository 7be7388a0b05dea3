// Entry point for a phone or emulator without a store account. The developer menu sets the fake tier.
import {AppRegistry, DevSettings} from 'react-native';
import {asyncScheduler} from 'rxjs';
import {TIERS} from 'core/tiers/tiers';
import {createNativeServices} from 'infra/nativeServices';
import {App} from 'app/App';
import {catalogServerUrl, name as appName} from '../../app.json';
import {createFakeBilling} from '../standIns/fakeBilling';

const {billing, state, setTier} = createFakeBilling({scheduler: asyncScheduler, tier: 'pro', delayMs: 300});
TIERS.forEach((tier) => DevSettings.addMenuItem(`Fake tier: ${tier}`, () => setTier(tier)));
DevSettings.addMenuItem('Toggle store outage', () => (state.failure = state.failure ? null : 'unreachable'));

const services = createNativeServices({billing, catalogServerUrl});
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
