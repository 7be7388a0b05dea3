import {useTranslation} from 'react-i18next';
import {detectAircraft} from 'core/cockpit/aircraft';
import {Badge, IconTile, LinkRow} from 'app/components';
import {useCatalog} from 'app/stores/hooks';
import {getAircraftName} from 'app/strings/aircraftName';
import {joinDetails} from 'app/strings/joinDetails';

export function DiscoveredHostRow({host, onPress}) {
    const {t} = useTranslation();
    const profiles = useCatalog(({catalog}) => catalog.profiles);

    return (
        <LinkRow
            testID="host-row"
            leading={<IconTile name="monitor" />}
            title={host.name}
            badges={
                Boolean(host.simVersion) && (
                    <Badge label={t('common.simVersion', {version: host.simVersion})} color={host.simVersion >= 12 ? 'accent' : 'textSecondary'} />
                )
            }
            subtitle={joinDetails(getAircraftName(detectAircraft(profiles, host)), host.address)}
            onPress={onPress}
        />
    );
}
