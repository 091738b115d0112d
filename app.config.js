const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

/** Raise this for every binary that goes to a store. */
const build = 1;
const identifier = 'com.tierwalk.app';
// The ground of the icon's artwork.
const backgroundColor = '#00529B';

/** Android stops AsyncStorage at 6 MB, which a shared tablet's caches and unsent work can outgrow. */
const withRoomForOutbox = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((line) => line.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] };
  });

/** @param {import('expo/config').ConfigContext & { assets?: string }} context */
module.exports = ({ assets = './assets' }) => ({
  name: 'Tierwalk',
  slug: 'tierwalk',
  description: 'Layered process audits, every shift',
  scheme: 'tierwalk',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: `${assets}/icon.png`,
  ios: {
    bundleIdentifier: identifier,
    buildNumber: String(build),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocalNetworkUsageDescription: 'Tierwalk sends your audits to your plant’s server.' },
  },
  android: {
    package: identifier,
    versionCode: build,
    adaptiveIcon: {
      foregroundImage: `${assets}/adaptive-icon.png`,
      monochromeImage: `${assets}/adaptive-icon.png`,
      backgroundColor,
    },
    // The outbox and its photos belong to the plant, not to a personal cloud backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: `${assets}/favicon.png`, themeColor: backgroundColor, lang: 'en' },
  // The web build's config leaves out the ios and android parts.
  extra: { build },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: `${assets}/splash.png`, imageWidth: 120, backgroundColor }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tierwalk uses the camera to take evidence photos during an audit.',
        photosPermission: 'Tierwalk attaches the photos that you choose to an audit as evidence.',
        microphonePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    withRoomForOutbox,
  ],
});
