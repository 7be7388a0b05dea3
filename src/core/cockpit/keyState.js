import {isKeyUnlocked} from 'core/tiers/tiers';

const LINK_STATES_WITH_INPUT = ['connected', 'stale'];

/**
 * Returns `enabled`, `locked` or `disabled` for a key or knob. Drawing and every input path use this one answer.
 * While the tier is unconfirmed a key is disabled rather than locked, so that a paying pilot sees no lock at launch.
 */
export function getKeyState({linkState, isUnitUsable, unavailableKeyIds, profile, tier, isTierConfirmed}, keyId) {
    if (!LINK_STATES_WITH_INPUT.includes(linkState) || !isUnitUsable || unavailableKeyIds.includes(keyId)) {
        return 'disabled';
    }
    if (isKeyUnlocked({tier, profile, keyId})) {
        return 'enabled';
    }
    return isTierConfirmed ? 'locked' : 'disabled';
}
