// Alternatives in order of preference. The +/− key enters a minus sign, and a second press changes it to a plus sign.
const KEY_SEQUENCES_BY_SYMBOL = {
    ' ': [['SP']],
    '.': [['DOT']],
    '/': [['SLASH']],
    '-': [['MINUS'], ['PLUS_MINUS']],
    '+': [['PLUS'], ['PLUS_MINUS', 'PLUS_MINUS']],
};

/** Converts `text` to upper case, with full-width characters and typographic dashes replaced and invisible characters removed. */
export function normalizeText(text) {
    return text
        .normalize('NFKC')
        .replace(/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, '')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .toUpperCase();
}

function findKeySequence(character, layout) {
    const sequences = /^[A-Z0-9]$/.test(character) ? [[character]] : KEY_SEQUENCES_BY_SYMBOL[character] ?? [];
    return sequences.find((keyIds) => keyIds.every((keyId) => layout.keys.some((key) => key.id === keyId)));
}

/** Returns the `keyIds` that enter `text` on `layout`, and the distinct `missingCharacters` that it has no key for. */
export function mapTextToKeys(text, layout) {
    const characters = [...normalizeText(text)];
    const sequences = characters.map((character) => findKeySequence(character, layout));
    return {
        keyIds: sequences.flatMap((sequence) => sequence ?? []),
        missingCharacters: [...new Set(characters.filter((character, index) => sequences[index] === undefined))],
    };
}
