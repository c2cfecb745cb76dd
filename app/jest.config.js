// Packages that ship only as ES modules or untranspiled.
const TRANSFORMED = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@expo',
  'expo',
  'gifted-charts',
  'get-east-asian-width',
  'immer',
  'markdown-it-cjk-friendly',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), '<rootDir>/test/kit/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^chrono-node/en$': '<rootDir>/../node_modules/chrono-node/dist/cjs/locales/en/index.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
