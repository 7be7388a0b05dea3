import {ESLint} from 'eslint';

async function isImportAllowed(layer, source) {
    const [{messages}] = await new ESLint().lintText(`import '${source}';\n`, {filePath: `src/${layer}/example/module.js`});
    return !messages.some(({ruleId}) => ruleId === 'no-restricted-imports');
}

test.each([
    ['core', 'react', false],
    ['core', 'react-native', false],
    ['core', 'app/theme', false],
    ['core', '../../infra/udp', false],
    ['core', 'rxjs', true],
    ['infra', 'app/theme', false],
    ['infra', 'core/ports/services', true],
    ['billing', 'infra/udp', false],
    ['app', 'infra/udp', false],
    ['app', 'billing/storeBilling', false],
    ['app', 'react-native-udp', false],
    ['app', '../../../dev/standIns/fakeBilling', false],
    ['app', 'core/layouts', true],
])('%s importing %s is allowed: %s', async (layer, source, expected) => {
    expect(await isImportAllowed(layer, source)).toBe(expected);
});
