const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // @noble ships ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!@noble/)'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...['unit', 'chaos', 'emulator'].map(name => ({
      ...nodeProject,
      displayName: name,
      testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    })),
    '<rootDir>/test/phone/jest.config.js',
  ],
};
