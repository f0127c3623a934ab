// Needs the Firestore and Auth emulators; `npm run test:backend` starts them.
module.exports = {
  displayName: 'backend',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.s3\\.test\\.ts$'],
  transform: { '\\.ts$': '@swc/jest' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testTimeout: 120_000,
};
