const { expo } = require('../app.json');

module.exports = {
  name: `${expo.name} preview`,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['web'],
  web: { lang: 'ru', favicon: '../assets/icons/icon.png' },
};
