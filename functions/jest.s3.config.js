// Needs an S3-compatible server; `.ci/test-s3` starts one.
module.exports = {
  displayName: 's3',
  testMatch: ['<rootDir>/test/**/*.s3.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 60_000,
};
