module.exports = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/phone/support/hermes-globals.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages ship ES modules, JSX or Flow, which Metro transforms too.
  transformIgnorePatterns: [
    '/node_modules/(?!(@[^/]+/)?[^/]*react-native|@react-navigation|@noble|@?firebase|@reduxjs|immer|intl-pluralrules|react-redux)',
  ],
};
