const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: production } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

/** The dev app runs in Expo Go and in a browser, so it takes none of the native build settings. */
module.exports = {
  name: `${production.name} dev`,
  slug: `${production.slug}-dev`,
  scheme: production.scheme,
  orientation: production.orientation,
  userInterfaceStyle: production.userInterfaceStyle,
  icon: path.join('..', production.icon),
  platforms: [...production.platforms, 'web'],
  web: { output: 'single' },
};
