/** Packages that publish only ES modules, which Jest must transform. */
const ESM_PACKAGES = ['react-redux', '@reduxjs', 'immer', 'p-timeout', 'lucide-react-native'].join('|');
/** Packages with Flow syntax or `jest.mock` calls. The others go through esbuild, which is much faster. */
const BABEL_PACKAGES = ['react-native', '@react-native', '@react-native-masked-view', 'jest-expo'].join('|');

const ESBUILD_TRANSFORMER = '<rootDir>/test/support/esbuildTransformer.js';
const SCRIPT_PATTERN = '\\.(mjs|[jt]sx?)$';
const OWN_SOURCE_PATTERN = '^(?!.*(node_modules|generated)).*\\.tsx?$';
const BABEL_PACKAGE_PATTERN = `/node_modules/(${BABEL_PACKAGES})/.*\\.js$`;

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const [, presetOptions] = preset.transform['\\.[jt]sx?$'];
  // With the engine that Metro names, Babel keeps the syntax that Hermes supports.
  const caller = { ...presetOptions.caller, engine: 'hermes' };
  const plugins = ['./test/phone/metroSyntaxPlugin', 'react-native-paper/babel'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone', '<rootDir>/src', '<rootDir>/phone'],
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/fakes/install.ts'],
    // The first matching pattern applies.
    transform: {
      [OWN_SOURCE_PATTERN]: ['babel-jest', { caller, plugins }],
      [BABEL_PACKAGE_PATTERN]: ['babel-jest', { caller }],
      [SCRIPT_PATTERN]: [ESBUILD_TRANSFORMER, { define: { 'process.env.EXPO_OS': `"${platform}"` } }],
    },
    transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`), ...otherPatterns],
  };
}

module.exports = {
  // On two cores, Jest's default is one worker.
  maxWorkers: 2,
  // With a cold cache, a test that first opens a lazy screen also waits for Babel.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/test/unit'],
      testMatch: ['**/*.test.ts'],
      // Babel hoists the `jest.mock` calls of a test file.
      transform: { '\\.test\\.ts$': 'babel-jest', [SCRIPT_PATTERN]: ESBUILD_TRANSFORMER },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
