import baseConfig from '../../playwright.config.js';

export default {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? '../../test-results',
  globalSetup: '../support/servePreview.js',
  // Without motion, a screenshot never catches an animation half-way.
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
};
