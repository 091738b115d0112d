const appConfig = require('../app.config');

module.exports = (context) => {
  const config = appConfig({ ...context, assets: '../assets' });
  // Expo looks for the favicon from the working folder, and for the other assets from this one.
  return { ...config, web: { ...config.web, favicon: require.resolve(config.web.favicon) } };
};
