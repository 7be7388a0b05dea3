import {i18n} from './i18n';

/** Drops leading words while `name` is too long and the rest still has a model designation, such as `MD-11`. */
function shortenName(name, maxLength) {
    const [, remainder] = /^\S+ (.*\w-?\d.*)$/.exec(name) ?? [];
    const isDesignation = remainder !== undefined && !/^(\d+$|\()/.test(remainder);
    return name.length > maxLength && isDesignation ? shortenName(remainder, maxLength) : name;
}

/**
 * Returns the name to show for the result of `detectAircraft`, or null while the plugin has named no aircraft.
 * A name above `maxLength` characters is reduced to its model where possible.
 */
export function getAircraftName({detection, profile, code}, maxLength = Infinity) {
    if (detection === 'pending') {
        return null;
    }
    if (detection === 'recognised') {
        return shortenName(profile.displayName, maxLength);
    }
    if (!code) {
        return i18n.t('cdu.unknownAircraft');
    }
    const name = i18n.t('cdu.unknownAircraftWithCode', {code});
    return name.length > maxLength ? code : name;
}
