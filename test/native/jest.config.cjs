const { join } = require('node:path');

const rootDir = join(__dirname, '../..');
const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    rootDir,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/native', '<rootDir>/mobile', '<rootDir>/contracts'],
    testMatch: ['<rootDir>/test/native/**/*.test.ts?(x)'],
    transform: {
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, configFile: join(rootDir, 'mobile/babel.config.js') }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(phosphor-react-native|p-limit|yocto-queue|'),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/$1',
      // Jest has no XMLHttpRequest, so requests reach the real backend through axios's Node.js build.
      '^axios$': require.resolve('axios'),
    },
    setupFiles: ['<rootDir>/test/native/support/native-module-mocks.cjs'],
  };
}

module.exports = {
  rootDir,
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 180_000,
  maxWorkers: 2,
};
