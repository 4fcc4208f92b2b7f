/** Babel must also see the sheet library, for its worklets, and the seed's packages that are ES modules. */
const TRANSFORMED = ['@gorhom', '@hyunbinseo', 'p-limit', 'yocto-queue'];

function project(platform) {
  const [packages, ...others] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/native/support/nativeModules.ts'],
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${TRANSFORMED.join('|')}|`), ...others],
  };
}

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 600_000 };
