const TRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'gifted-charts-core',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
      },
      testMatch: ['<rootDir>/**/*.test.ts?(x)'],
      moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
      transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED.join('|')}))`],
      setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    };
  }),
};
