const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

const { withPageProxy } = tsx.require('./proxy/withPageProxy.ts', module.filename);

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.server.enhanceMiddleware = withPageProxy;

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'src/theme/global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
