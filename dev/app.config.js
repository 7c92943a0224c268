require('tsx/cjs');
const { default: productionConfig } = require('../app.config.ts');

// Asset paths in the production config are relative to the repository root.
const config = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
