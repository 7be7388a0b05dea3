/** A key is spoken by its legend, since one id has different legends on different units. A symbol is spoken by the key's id. */
function getKeyName(t, key) {
    if (key.shape === 'lineSelect') {
        return t(key.col === 0 ? 'unit.key.leftLineSelect' : 'unit.key.rightLineSelect', {number: key.row + 1});
    }
    if (key.label === '') {
        return key.icon && t(`unit.iconNames.${key.icon}`);
    }
    if (/^\w$/.test(key.label)) {
        return key.label;
    }
    return t(`unit.keyNames.${/\w/.test(key.label) ? key.label.replace(/\W+/g, '_') : key.id}`);
}

/** Returns what a screen reader says for `key`, such as "Execute, light on" or "7, locked". */
export function getSpokenLabel(t, {key, state, isLit}) {
    const letter = key.shiftLabel === key.id && key.id;
    const light = key.lamp && t(isLit ? 'unit.key.lightOn' : 'unit.key.lightOff');
    const lock = state === 'locked' && t('unit.key.locked');
    return [letter, getKeyName(t, key), light, lock].filter(Boolean).join(', ');
}
