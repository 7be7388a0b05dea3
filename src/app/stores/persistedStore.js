import {createStore} from 'zustand';
import {openStoredDocument} from 'core/storage/storedDocument';

/** Loads the document under `key` into a zustand store that saves each change. Takes the options of `openStoredDocument`. */
export async function openPersistedStore(options) {
    const {value, isNewerFormat, saveValue} = await openStoredDocument(options);
    const store = createStore(() => value);
    store.subscribe(saveValue);
    return {store, isNewerFormat};
}
