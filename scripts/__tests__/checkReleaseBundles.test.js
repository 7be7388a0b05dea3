import path from 'node:path';
import {assertNoDevelopmentModules, assertReleaseCatalogUrl} from '../checkReleaseBundles';
import {PROJECT_ROOT} from '../nativeProjects';

const createSourceMap = (modulePaths) => ({sources: ['__prelude__', ...modulePaths.map((modulePath) => path.join(PROJECT_ROOT, modulePath))]});

test.each([null, 'https://catalog.example.com', 'https://example.com/lineselect/'])('accepts the catalog address %p', (url) => {
    expect(() => assertReleaseCatalogUrl(url)).not.toThrow();
});

test.each(['http://catalog.example.com', 'catalog.example.com', 'https://', '', undefined, 443])('refuses the catalog address %p', (url) => {
    expect(() => assertReleaseCatalogUrl(url)).toThrow('must be null or an https URL');
});

test("accepts a library's own dev directory", () => {
    expect(() => assertNoDevelopmentModules(createSourceMap(['index.js', 'src/infra/device.js', 'node_modules/library/dev/index.js']))).not.toThrow();
});

test.each(['dev/fakeBilling.js', 'test/support/realPlugin.js', 'src/core/__tests__/fixtures.js'])('refuses a bundle that contains %s', (modulePath) => {
    expect(() => assertNoDevelopmentModules(createSourceMap(['index.js', modulePath]))).toThrow(modulePath);
});

test('refuses a source map whose paths are not those of the project', () => {
    expect(() => assertNoDevelopmentModules({sources: ['/elsewhere/index.js']})).toThrow('does not list index.js');
});
