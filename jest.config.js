// The phone tests: real screens, under jest-expo's iOS and Android presets.
module.exports = {
  // Routes compile inside the first test.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setUpDevice.ts'],
  })),
};
