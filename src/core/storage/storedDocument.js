import * as v from 'valibot';

/** Version of the data that this release writes. Raise it, with a migration, when a stored field changes its meaning or shape. */
export const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(v.string(), v.parseJson(), v.object({formatVersion: v.number(), data: v.optional(v.unknown())}));

/** Returns an object schema in which a damaged field takes its own fallback, and a value that is not an object takes all of them. */
export function createRecordSchema(fieldsWithFallbacks) {
    const schema = v.object(fieldsWithFallbacks);
    return v.fallback(schema, () => v.parse(schema, {}));
}

/** Returns an array schema that omits damaged items and keeps the others. */
export function createListSchema(itemSchema) {
    const itemsSchema = v.pipe(
        v.array(v.fallback(itemSchema, null)),
        v.filterItems((item) => item !== null),
    );
    return v.fallback(itemsSchema, () => []);
}

/**
 * Reads the document stored under `key`. `schema` must have a fallback, which stands in for missing or damaged data.
 * A document of a newer format reads as that fallback and is never written.
 *
 * `saveValue` returns at once. Writes run one at a time and the latest value wins; `onWriteError` reports each failure.
 * Rejects when the storage cannot be read, so that defaults never replace data that may be intact.
 */
export async function openStoredDocument({storage, key, schema, onWriteError}) {
    const envelope = v.parse(v.fallback(envelopeSchema, null), await storage.getItem(key));
    const isNewerFormat = envelope !== null && envelope.formatVersion > STORAGE_FORMAT_VERSION;
    let pendingText = null;
    let isWriting = false;

    async function writePendingText() {
        isWriting = true;
        while (pendingText !== null) {
            const text = pendingText;
            pendingText = null;
            await storage.setItem(key, text).catch(onWriteError);
        }
        isWriting = false;
    }

    function saveValue(data) {
        if (isNewerFormat) {
            return;
        }
        pendingText = JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, data});
        if (!isWriting) {
            writePendingText();
        }
    }

    return {value: v.parse(schema, isNewerFormat ? undefined : envelope?.data), isNewerFormat, saveValue};
}
