import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mapTextToKeys} from 'core/entry/characterKeys';
import {useUnitInput} from 'app/screens/cdu/useUnitInput';

/** Returns the message that names `missingCharacters`, or null if there are none. */
export function describeMissingCharacters(t, missingCharacters) {
    return missingCharacters.length === 0 ? null : t('entry.missingCharacters', {characters: missingCharacters.join(' ')});
}

/** Types into the scratchpad of `unit`. Text is sent whole or not at all, and `error` says why it was not. */
export function useTextEntry(unit) {
    const {t} = useTranslation();
    const input = useUnitInput(unit);
    const [error, setError] = useState(null);
    const {layout} = unit;

    /** Returns true if the keys were sent. */
    function typeKeys(keyIds) {
        const keyState = input.typeKeys(keyIds);
        setError(keyState === 'disabled' ? t('entry.keysUnavailable') : null);
        return keyState === 'enabled';
    }

    /** Presses CLR `deleteCount` times, then enters `text`. Returns true if the keys were sent. */
    function typeText(text, deleteCount = 0) {
        if (text.length > layout.screenCols) {
            setError(t('entry.tooLong', {limit: layout.screenCols}));
            return false;
        }
        const {keyIds, missingCharacters} = mapTextToKeys(text, layout);
        if (missingCharacters.length > 0) {
            setError(describeMissingCharacters(t, missingCharacters));
            return false;
        }
        return typeKeys([...Array(Math.min(deleteCount, layout.screenCols)).fill('CLR'), ...keyIds]);
    }

    return {error, typeKeys, typeText, getKeyState: input.getKeyState};
}
