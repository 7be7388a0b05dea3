// Letters and digits alone, so that "md11", "MD-11" and "munzel" all match.
function foldText(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns true if every word of `query` occurs in one of `texts`, ignoring case, accents and punctuation. */
export function matchesQuery(query, texts) {
    const foldedTexts = texts.map(foldText);
    return query
        .split(/\s+/)
        .map(foldText)
        .every((word) => foldedTexts.some((text) => text.includes(word)));
}
