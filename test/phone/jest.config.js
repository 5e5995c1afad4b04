module.exports = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
};
