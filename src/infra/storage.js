import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {callNative} from './callNative';

/** The `KeyValueStorage` port. Both native projects exclude its database from backups. */
export function createStorage() {
    const database = createAsyncStorage('lineselect');
    return {
        getItem: (key) => callNative(() => database.getItem(key)),
        setItem: (key, value) => callNative(() => database.setItem(key, value)),
    };
}
