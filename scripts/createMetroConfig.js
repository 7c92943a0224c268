const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(__dirname);

/** `projectRoot` is the repository root for production, and dev/ for development. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'src/global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
