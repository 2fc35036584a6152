// These packages ship only ES modules or untranspiled source, so Babel must transform them.
const ESM_PACKAGES =
  'htmlparser2|entities|dom(handler|utils|elementtype|-serializer)|encoding-sniffer|@exodus|@noble|linkify-it|uc.micro|p-limit|p-timeout|yocto-queue';
const REACT_NATIVE_PACKAGES = '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|nativewind';

const NATIVE_TEST_DIRECTORIES = ['src/components', 'src/hooks', 'src/platform', 'test/acceptance', 'test/app'];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpNativeMocks.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/helpers/emptyStyleSheet.ts' },
    transformIgnorePatterns: [`node_modules/(?!${REACT_NATIVE_PACKAGES}|${ESM_PACKAGES})`],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', ...NATIVE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`)],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES})`],
};

module.exports = {
  testTimeout: 60_000,
  // A worker that has loaded React Native many times holds over 1 GB, and then misses Jest's exit timeout.
  workerIdleMemoryLimit: '400MB',
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
};
