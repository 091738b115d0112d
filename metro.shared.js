const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The production entry and the dev entry are bundled alike; only the project's folder differs. */
exports.createMetroConfig = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: path.join(__dirname, 'global.css'),
      configPath: path.join(__dirname, 'tailwind.config.js'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
