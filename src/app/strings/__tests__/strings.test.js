import fs from 'node:fs';
import path from 'node:path';
import {i18n} from '../i18n';

const APP_DIRECTORY = path.join(__dirname, '../..');
const LITERAL_KEY_PATTERN = /'((?:aircraft|cdu|common|connection|discovery|entry|media|settings|store|unit)\.[\w.]+)'/g;

test('has a string for every literal key in the source', () => {
    const sourcePaths = fs.readdirSync(APP_DIRECTORY, {recursive: true}).filter((filePath) => filePath.endsWith('.js') && !filePath.includes('__tests__'));
    const keys = sourcePaths.flatMap((filePath) =>
        [...fs.readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8').matchAll(LITERAL_KEY_PATTERN)].map(([, key]) => key),
    );

    expect(keys).not.toEqual([]);
    expect(keys.filter((key) => !i18n.exists(key, {count: 2}))).toEqual([]);
});
