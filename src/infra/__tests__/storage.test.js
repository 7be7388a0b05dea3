import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));

const database = {getItem: jest.fn(), setItem: jest.fn()};
createAsyncStorage.mockReturnValue(database);
const storage = createStorage();

test('opens the database that earlier versions wrote', () => {
    expect(createAsyncStorage).toHaveBeenCalledWith('lineselect');
});

test('reads an item', async () => {
    database.getItem.mockImplementation(async (key) => `value of ${key}`);
    expect(await storage.getItem('hosts')).toBe('value of hosts');
});

test('writes an item', async () => {
    await storage.setItem('hosts', '[]');
    expect(database.setItem).toHaveBeenCalledWith('hosts', '[]');
});

test.each(['getItem', 'setItem'])('reports a failed %s', async (methodName) => {
    database[methodName].mockRejectedValueOnce(new Error('Disk full'));
    await expect(storage[methodName]('hosts', '[]')).rejects.toMatchObject({name: 'ServiceError', code: 'failed', message: 'Disk full'});
});
