// A time zone far from Europe/Berlin exposes calendar logic that depends on the device.
process.env.TZ = 'Asia/Kolkata';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  'firebase',
  '@firebase',
  'lucide-react-native',
  'gifted-charts-core',
  'supercluster',
  'kdbush',
  '@shopify/flash-list',
];
const BABEL_TRANSFORM = ['babel-jest', { presets: ['babel-preset-expo'] }];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${__dirname}/app`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': BABEL_TRANSFORM },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/domain', '<rootDir>/scripts', '<rootDir>/dev'],
      testMatch: ['**/test/**/*.test.ts'],
      transform: { '\\.ts$': '@swc/jest' },
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
