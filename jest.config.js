// Packages that ship only ES modules or untranspiled sources.
const TRANSFORMED_PACKAGES = [
    '@expo',
    '@formatjs',
    '@lodev09',
    '@minecraft/vanilla-data',
    '@react-native',
    '@shopify/flash-list',
    'deepslate',
    'expo',
    'immer',
    'intl-messageformat',
    'molangjs',
    'react-intl',
    'react-native',
    'sonner-native',
    'standard-navigation',
    'three',
    'uuid',
];

// These directories test code without React Native, so they run once on Node instead of once per platform.
const NODE_TEST_DIRECTORIES = ['core', 'i18n', 'pack-script', 'plugins', 'scripts', 'storage', 'support'];

const sharedConfig = {
    setupFiles: ['<rootDir>/test/support/emulateHermesTypedArrays.ts'],
    moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [
        `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
};

module.exports = {
    // With a cold cache, the first test of a file transforms every route.
    testTimeout: 240_000,
    workerIdleMemoryLimit: '1.5GB',
    projects: [
        {
            ...sharedConfig,
            displayName: 'node',
            testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
        },
        ...['android', 'ios'].map((platform) => ({
            ...sharedConfig,
            displayName: platform,
            preset: `jest-expo/${platform}`,
            testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
            testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/test/${directory}/`),
            resolver: 'react-native-worklets/jest/resolver',
            setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
        })),
    ],
};
