const productionConfig = require('../app.config');

/** The production configuration plus the browser preview. Store assets are not needed here. */
module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  icon: '../assets/images/icon.png',
  android: { ...productionConfig.android, adaptiveIcon: undefined },
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { ...productionConfig.experiments, typedRoutes: false },
};
