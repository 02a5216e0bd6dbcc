/** Packages that publish only ES modules, which Jest must transform. */
const ESM_PACKAGES = ['react-redux', '@reduxjs', 'immer', 'p-timeout', 'lucide-react-native'].join('|');
const OWN_SOURCE_PATTERN = '^(?!.*node_modules).*\\.tsx?$';

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone', '<rootDir>/src', '<rootDir>/phone'],
    testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/fakes/install.ts'],
    transform: {
      [OWN_SOURCE_PATTERN]: ['babel-jest', { ...babelOptions, plugins: ['./test/phone/metroSyntaxPlugin'] }],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`), ...otherPatterns],
  };
}

module.exports = {
  // On two cores, Jest's default is one worker.
  maxWorkers: 2,
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/test/unit'],
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
