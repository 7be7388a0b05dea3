/** Returns the single edit that turns `previousText` into `text`: the `deletedText` and the `insertedText` that replaced it. */
export function findTextEdit(previousText, text) {
    const sharedLength = Math.min(previousText.length, text.length);
    let prefixLength = 0;
    while (prefixLength < sharedLength && previousText[prefixLength] === text[prefixLength]) {
        prefixLength += 1;
    }
    let suffixLength = 0;
    while (prefixLength + suffixLength < sharedLength && previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)) {
        suffixLength += 1;
    }
    return {
        deletedText: previousText.slice(prefixLength, previousText.length - suffixLength),
        insertedText: text.slice(prefixLength, text.length - suffixLength),
    };
}
