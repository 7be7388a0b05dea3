const REACT = {
    group: ['react', 'react/*', 'react-native', 'react-native/*', 'react-native-*', '!react-native-uuid', '@react-native*/**'],
    message: 'core/ is plain JavaScript.',
};
const NATIVE_ONLY_LIBRARIES = {
    group: [
        '@react-native-async-storage/*',
        '@react-native-camera-roll/*',
        '@react-native-community/netinfo',
        '@sayem314/*',
        'react-native-device-info',
        'react-native-haptic-feedback',
        'react-native-share',
        'react-native-sound',
        'react-native-udp',
        'react-native-view-shot',
        'react-native-vision-camera',
    ],
    message: 'Native-only libraries belong behind a port in infra/.',
};

function restrictLayerImports(layer, forbiddenDirectories, otherPatterns = []) {
    const directoryPattern = {
        group: forbiddenDirectories.flatMap((directory) => [`/${directory}/*`, `../**/${directory}/*`]),
        message: `${layer}/ must not import ${forbiddenDirectories.join(', ')}.`,
    };
    return {
        files: [`src/${layer}/**/*.js`],
        excludedFiles: ['**/__tests__/**'],
        rules: {'no-restricted-imports': ['error', {patterns: [directoryPattern, ...otherPatterns]}]},
    };
}

module.exports = {
    root: true,
    extends: '@react-native',
    env: {es2022: true},
    rules: {'react/react-in-jsx-scope': 'off'},
    ignorePatterns: ['build/', 'vendor/', '.venv/'],
    overrides: [
        restrictLayerImports('core', ['app', 'billing', 'infra', 'specs', 'dev'], [REACT]),
        restrictLayerImports('infra', ['app', 'billing', 'dev']),
        restrictLayerImports('billing', ['app', 'infra', 'dev']),
        restrictLayerImports('app', ['billing', 'infra', 'specs', 'dev'], [NATIVE_ONLY_LIBRARIES]),
        {files: ['src/specs/*.js'], parser: 'hermes-eslint'},
        {files: ['*.mjs'], parserOptions: {ecmaVersion: 'latest', sourceType: 'module'}},
        {files: ['*.config.js', 'layerAliases.js', '{bench,dev,e2e,scripts,test}/**', '**/__tests__/**'], env: {node: true}},
        {files: ['{bench,dev/web,e2e}/**'], env: {browser: true}},
    ],
};
