import {i18n} from './i18n';

/** Returns the name to show for the result of `detectAircraft`, or null while the plugin has named no aircraft. */
export function getAircraftName({detection, profile, code}) {
    if (detection === 'pending') {
        return null;
    }
    return detection === 'recognised' ? profile.displayName : i18n.t(code ? 'cdu.unknownAircraftWithCode' : 'cdu.unknownAircraft', {code});
}
