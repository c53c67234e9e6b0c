const { version } = require('./package.json');

const BRAND_COLOR = '#183A5D';
const IS_DEVELOPMENT_BUILD = process.env.APP_VARIANT === 'development';
const BASE_APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.swagat.agent';
const APPLICATION_ID = IS_DEVELOPMENT_BUILD ? `${BASE_APPLICATION_ID}.dev` : BASE_APPLICATION_ID;

module.exports = {
  name: IS_DEVELOPMENT_BUILD ? 'Swagat Dev' : 'Swagat',
  slug: 'swagat',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, adaptiveIcon: { backgroundColor: BRAND_COLOR } },
};
