const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const formatjs = require('eslint-plugin-formatjs').default;
const typescriptEslint = require('typescript-eslint');

const FEATURES = [
    'block',
    'check',
    'create',
    'creature',
    'guides',
    'item',
    'mechanic',
    'mob',
    'mods',
    'paint',
    'profile',
    'recipe',
    'structure',
];

// A layer imports only from the layers after it. docs/architecture.md describes each one.
const LAYERS = [
    ['test'],
    ['scripts'],
    ['dev'],
    ['index.tsx'],
    ['services/device'],
    ['AppRoot.tsx'],
    ['app'],
    FEATURES.map((feature) => `components/${feature}`),
    ['components/editor'],
    ['sheets'],
    ['components/common'],
    ['components/shell'],
    ['components/scene'],
    ['components/ui'],
    ['hooks'],
    ['context'],
    ['storage'],
    ['i18n'],
    ['core'],
    ['pack-script'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() }));
const serviceZones = [
    { target: ['core', 'i18n'], from: 'services' },
    { target: 'services', from: ['app', 'components', 'sheets', 'hooks', 'context', 'storage', 'dev'] },
];
// Features are independent of each other, except that the Creature Builder reuses the Mob Editor's components.
const featureZones = FEATURES.map((feature) => ({
    target: `components/${feature}`,
    from: FEATURES.filter((other) => other !== feature && !(feature === 'creature' && other === 'mob')).map(
        (other) => `components/${other}`,
    ),
}));

const HERMES_MESSAGE = 'Hermes, the engine on a phone, lacks this API.';
const HERMES_MISSING_GLOBALS = [
    'Buffer',
    'crypto',
    'CompressionStream',
    'DecompressionStream',
    'FinalizationRegistry',
    'Iterator',
    'WebAssembly',
    'document',
    'window',
    'localStorage',
];
const HERMES_MISSING_PROPERTIES = [
    { property: 'toSorted' },
    { property: 'toBase64' },
    { property: 'formatToParts' },
    { property: 'formatList' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Intl', property: 'DisplayNames' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Intl', property: 'Segmenter' },
];
const ITERATOR_HELPER_SELECTOR =
    'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/][property.name!="next"]';

module.exports = defineConfig(
    { ignores: ['**/dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'test-results', 'assets/generated'] },
    expoConfig,
    {
        settings: {
            'import/internal-regex': '^@/',
            'import/resolver': { typescript: true },
            'import/ignore': ['node_modules'],
        },
        rules: {
            'import/no-restricted-paths': ['error', { zones: [...layerZones, ...serviceZones, ...featureZones] }],
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '@/**', group: 'internal' }],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
        },
    },
    { files: ['test/**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['test/**'],
        extends: [typescriptEslint.configs.recommendedTypeChecked],
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/switch-exhaustiveness-check': 'error',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['dev/**', 'pack-script/**', 'scripts/**', 'test/**'],
        plugins: { formatjs },
        rules: {
            'formatjs/no-literal-string-in-jsx': [
                'error',
                {
                    props: {
                        include: [
                            [
                                '*',
                                '{label,*Label,title,*Title,subtitle,text,description,hint,accessibilityHint,placeholder,aria-label}',
                            ],
                        ],
                    },
                },
            ],
            'no-restricted-globals': [
                'error',
                { name: '__DEV__', message: 'Development-only code belongs in dev/.' },
                ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
            ],
            'no-restricted-properties': [
                'error',
                ...HERMES_MISSING_PROPERTIES.map((property) => ({ ...property, message: HERMES_MESSAGE })),
            ],
            'no-restricted-syntax': [
                'error',
                { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
                {
                    selector: 'ImportDeclaration[source.value="es-toolkit"]',
                    message: 'Metro bundles a whole entry point. Import each function, as in es-toolkit/array/chunk.',
                },
            ],
        },
    },
    {
        files: ['core/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^@?(react|expo|three)', message: 'core/ has no UI or platform dependency.' }] },
            ],
        },
    },
    // A service marks a synchronous call `async` to turn its exception into a rejection.
    { files: ['services/device/**', 'dev/services/**'], rules: { '@typescript-eslint/require-await': 'off' } },
    // `require` keeps a module out of start-up, and unlike `import()` it is synchronous.
    {
        files: ['app/_layout.tsx', 'hooks/queries/useModIconUri.ts', 'i18n/locales.ts'],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    // The rule knows only DOM attributes; tsc checks the props of three.js elements.
    { files: ['**/*.tsx'], rules: { 'react/no-unknown-property': 'off' } },
);
