// Builds both release bundles into build/release/, compiles them to Hermes bytecode and checks what they contain.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {PROJECT_ROOT, readText, runReactNativeCli} = require('./nativeProjects');

const OUTPUT_DIRECTORY = 'build/release';
const HERMESC_PATHS = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};
const DEVELOPMENT_MODULE_PATTERN = /^(bench|dev|e2e|test)\/|^src\/.*__tests__\//;

/** Throws unless `catalogServerUrl` is null or an https URL. */
function assertReleaseCatalogUrl(catalogServerUrl) {
    const isHttpsUrl = typeof catalogServerUrl === 'string' && catalogServerUrl.startsWith('https://') && URL.canParse(catalogServerUrl);
    if (catalogServerUrl !== null && !isHttpsUrl) {
        throw new Error(`catalogServerUrl in app.json must be null or an https URL, but is ${JSON.stringify(catalogServerUrl)}.`);
    }
}

/** Throws if `sourceMap` lists a stand-in, a test or a benchmark. */
function assertNoDevelopmentModules(sourceMap) {
    const modulePaths = sourceMap.sources.map((source) => path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)).replaceAll(path.sep, '/'));
    if (!modulePaths.includes('index.js')) {
        throw new Error('The source map does not list index.js, so its paths cannot be checked.');
    }
    const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
    if (developmentPaths.length > 0) {
        throw new Error(`The release bundle contains development modules: ${developmentPaths.join(', ')}`);
    }
}

function compileBytecode(bundlePath, bytecodePath) {
    if (!HERMESC_PATHS[process.platform]) {
        throw new Error(`hermes-compiler has no binary for the platform ${process.platform}.`);
    }
    const hermescPath = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
    execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {cwd: PROJECT_ROOT});
}

function buildBundle(platform) {
    const [bundlePath, sourceMapPath, bytecodePath] = ['bundle', 'bundle.map', 'hbc'].map((extension) => `${OUTPUT_DIRECTORY}/${platform}.${extension}`);
    const options = {
        platform,
        dev: 'false',
        'entry-file': 'index.js',
        'bundle-output': bundlePath,
        'sourcemap-output': sourceMapPath,
        'assets-dest': `${OUTPUT_DIRECTORY}/${platform}-assets`,
    };
    runReactNativeCli(['bundle', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])]);
    const sourceMap = JSON.parse(readText(sourceMapPath));
    assertNoDevelopmentModules(sourceMap);
    compileBytecode(bundlePath, bytecodePath);

    const getByteCount = (filePath) => fs.statSync(path.join(PROJECT_ROOT, filePath)).size;
    return {platform, moduleCount: sourceMap.sources.length, bundleByteCount: getByteCount(bundlePath), bytecodeByteCount: getByteCount(bytecodePath)};
}

/** Builds and checks both bundles. Returns `[{platform, moduleCount, bundleByteCount, bytecodeByteCount}]`. */
function buildReleaseBundles() {
    assertReleaseCatalogUrl(JSON.parse(readText('app.json')).catalogServerUrl);
    fs.mkdirSync(path.join(PROJECT_ROOT, OUTPUT_DIRECTORY), {recursive: true});
    return ['ios', 'android'].map(buildBundle);
}

if (require.main === module) {
    try {
        console.table(buildReleaseBundles());
    } catch (error) {
        console.error(error.message);
        process.exitCode = 1;
    }
}

module.exports = {assertNoDevelopmentModules, assertReleaseCatalogUrl, buildReleaseBundles};
