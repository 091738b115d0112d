const appConfig = require('../app.config');

module.exports = (context) => appConfig({ ...context, assets: '../assets' });
