const createConfig = require('../app.config');

module.exports = function createDevConfig(context) {
  return {
    ...createConfig(context),
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: '../assets/splash.png' },
  };
};
