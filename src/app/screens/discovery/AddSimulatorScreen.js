import {useTranslation} from 'react-i18next';
import {Subscreen} from 'app/components';
import {DiscoveryScreen} from './DiscoveryScreen';

/** Discovery, opened from the Connection tab. The current connection lasts until another simulator is chosen. */
export function AddSimulatorScreen({navigation}) {
    const {t} = useTranslation();
    return (
        <Subscreen title={t('connection.addSimulator')}>
            <DiscoveryScreen onConnect={() => navigation.popTo('Tabs', {tab: 'cdu'})} />
        </Subscreen>
    );
}
