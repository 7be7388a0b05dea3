import {preferencesSchema} from '../preferences';
import {openStoredDocument, STORAGE_FORMAT_VERSION} from '../storedDocument';

const flushPromises = () => new Promise(setImmediate);
const createEnvelope = (data, formatVersion = STORAGE_FORMAT_VERSION) => JSON.stringify({formatVersion, data});

async function openPreferences(text, setItem = jest.fn().mockResolvedValue()) {
    const onWriteError = jest.fn();
    const storage = {getItem: async () => text, setItem};
    return {...(await openStoredDocument({storage, key: 'preferences', schema: preferencesSchema, onWriteError})), setItem, onWriteError};
}

test('reads the defaults on a fresh install', async () => {
    const {value} = await openPreferences(null);

    expect(value).toMatchObject({
        contrast: 'standard',
        brightness: 1,
        haptics: true,
        clickSound: false,
        keepAwake: true,
        layoutOverride: null,
        cduCount: 1,
        engine: 'modern',
    });
});

test('replaces only the damaged field with its default', async () => {
    const {value} = await openPreferences(createEnvelope({contrast: 'night', cduCount: 7, recording: {fps: 'fast', res: '720p'}}));

    expect(value).toMatchObject({contrast: 'night', cduCount: 1, recording: {fps: 30, res: '720p'}});
});

test.each(['', '{"formatVersion":1,"da', 'null', '[]', createEnvelope('text'), createEnvelope(null)])(
    'reads the defaults from the damaged text %j',
    async (text) => {
        const {value} = await openPreferences(text);

        expect(value.contrast).toBe('standard');
    },
);

test('writes the format version with the data', async () => {
    const {saveValue, setItem} = await openPreferences(null);

    saveValue({contrast: 'night'});

    expect(setItem).toHaveBeenCalledWith('preferences', '{"formatVersion":1,"data":{"contrast":"night"}}');
});

test('never overwrites a newer format', async () => {
    const {saveValue, setItem, isNewerFormat} = await openPreferences(createEnvelope({contrast: 'night'}, STORAGE_FORMAT_VERSION + 1));

    saveValue({contrast: 'standard'});

    expect(isNewerFormat).toBe(true);
    expect(setItem).not.toHaveBeenCalled();
});

test('writes only the latest of the values saved during a write', async () => {
    const {saveValue, setItem} = await openPreferences(null);

    [1, 2, 3].forEach((cduCount) => saveValue({cduCount}));
    await flushPromises();

    expect(setItem.mock.calls.map(([, text]) => JSON.parse(text).data.cduCount)).toEqual([1, 3]);
});

test('reports a failed write and continues with the next one', async () => {
    const {saveValue, setItem, onWriteError} = await openPreferences(null, jest.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue());

    saveValue({cduCount: 2});
    saveValue({cduCount: 3});
    await flushPromises();

    expect(onWriteError).toHaveBeenCalledTimes(1);
    expect(setItem).toHaveBeenLastCalledWith('preferences', createEnvelope({cduCount: 3}));
});

test('rejects when the storage cannot be read', async () => {
    const storage = {getItem: () => Promise.reject(new Error('Database locked'))};

    await expect(openStoredDocument({storage, key: 'preferences', schema: preferencesSchema})).rejects.toThrow('Database locked');
});
