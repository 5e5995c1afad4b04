// Imports point down this list, never up.
const LAYERS = [
  ['test', 'bench', 'scripts'],
  ['dev'],
  ['index.js'],
  ['native'],
  ['mesh'],
  ['functions'],
  ['src/App.tsx'],
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/services'],
  ['src/redux'],
  ['src/device'],
  ['src/i18n', 'src/themes', 'src/types'],
  ['src/domain'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports must point down the LAYERS list in .eslintrc.js.',
}));

const serverZones = [
  {
    target: 'functions',
    from: 'src',
    except: ['./domain'],
    message: 'Cloud Functions share only src/domain with the app.',
  },
  {
    target: ['index.js', 'native', 'mesh'],
    from: 'functions',
    message: 'Server code must not reach the phone bundle.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'build/',
    'coverage/',
    'functions/lib/',
    'test-results/',
    'vendor/',
  ],
  settings: { 'import/resolver': { typescript: true } },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: [...layerZones, ...serverZones] },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      // Frames, bitmaps and seeded generators are bit manipulation.
      files: [
        'mesh/**',
        'src/domain/mesh/**',
        'dev/radio/**',
        'test/unit/mesh/**',
      ],
      rules: { 'no-bitwise': 'off' },
    },
  ],
};
