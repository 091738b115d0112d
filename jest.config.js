const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

const phoneProject = (platform) => {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/app/**/*.test.ts?(x)'],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/setup/androidPickers.ts',
      '<rootDir>/test/app/setup/expoFetch.ts',
    ],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  };
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'domain', testMatch: ['<rootDir>/domain/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,dev,test/server}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/server/pdfLibraries.ts'],
      globalSetup: '<rootDir>/test/server/createTemplate.ts',
      globalTeardown: '<rootDir>/test/server/dropTemplate.ts',
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
