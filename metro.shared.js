const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const appConfig = require('./app.config');

// These are written into modules that Metro caches, so a change in them must start a new cache.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
const cacheVersion = JSON.stringify([appConfig({}), publicSettings.sort()]);

/** The production entry and the dev entry are bundled alike; only the project's folder differs. */
exports.createMetroConfig = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname], cacheVersion },
    {
      input: path.join(__dirname, 'global.css'),
      configPath: path.join(__dirname, 'tailwind.config.js'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
