import {AppRegistry} from 'react-native';
import {App} from 'app/App';
import {createStoreBilling} from 'billing/storeBilling';
import {createNativeServices} from 'infra/nativeServices';
import {catalogServerUrl, name as appName} from './app.json';

const services = createNativeServices({billing: createStoreBilling(), catalogServerUrl});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
