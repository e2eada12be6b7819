const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: { ...exp.extra, apiPort: process.env.PORT ?? '4000' },
};
