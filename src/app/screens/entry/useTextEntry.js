import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mapTextToKeys} from 'core/entry/characterKeys';
import {useUnitInput} from 'app/screens/cdu/useUnitInput';

/** Returns the message that names the characters of `text` that `layout` has no key for, or null. */
export function describeMissingCharacters(t, text, layout) {
    const {missingCharacters} = mapTextToKeys(text, layout);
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
        const textError = text.length > layout.screenCols ? t('entry.tooLong', {limit: layout.screenCols}) : describeMissingCharacters(t, text, layout);
        if (textError) {
            setError(textError);
            return false;
        }
        return typeKeys([...Array(Math.min(deleteCount, layout.screenCols)).fill('CLR'), ...mapTextToKeys(text, layout).keyIds]);
    }

    return {error, typeKeys, typeText, getKeyState: input.getKeyState};
}
