const productionConfig = require('../app.config');

module.exports = {
  name: productionConfig.name,
  slug: productionConfig.slug,
  scheme: productionConfig.scheme,
  version: productionConfig.version,
  orientation: productionConfig.orientation,
  userInterfaceStyle: productionConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
