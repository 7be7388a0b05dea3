const nodeProject = {testEnvironment: 'node', modulePathIgnorePatterns: ['<rootDir>/build/', '/\\.venv/']};
const reactNativeProject = {
    preset: '@react-native/jest-preset',
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
    transformIgnorePatterns: ['node_modules/(?!(react-native|react-native-[^/]+|@react-native[^/]*|@react-navigation|standard-navigation|@exodus/bytes)/)'],
};

module.exports = {
    // The first rendering test of a run also transforms React Native, which takes up to 40 s with a cold cache.
    testTimeout: 90000,
    projects: [
        {...nodeProject, displayName: 'core', testMatch: ['<rootDir>/src/core/**/*.test.js']},
        {...reactNativeProject, displayName: 'infra', testMatch: ['<rootDir>/src/{infra,billing}/**/*.test.js']},
        {
            ...reactNativeProject,
            displayName: 'app',
            testMatch: ['<rootDir>/src/app/**/*.test.js'],
            setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setUpAppTests.js'],
        },
        {...nodeProject, displayName: 'integration', testMatch: ['<rootDir>/{test,dev,scripts}/**/*.test.js']},
    ],
};
