const { name, slug, version, orientation } = require('../app.config.js');

// Native settings are compiled into the development build from the root configuration.
module.exports = {
  name,
  slug,
  version,
  orientation,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
