const { expo } = require('../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
