const { getConfig } = require('expo/config');
const fs = require('node:fs');
const path = require('node:path');

const projectRoot = path.join(__dirname, '..');

// Expo CLI looks for .env only in this directory, not in the project's root.
const envPath = path.join(projectRoot, '.env');
if (fs.existsSync(envPath)) process.loadEnvFile(envPath);

const { exp } = getConfig(projectRoot, { skipPlugins: true });

module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: { ...exp.extra, apiPort: process.env.PORT ?? '4000' },
};
