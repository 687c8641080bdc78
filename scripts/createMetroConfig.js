const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");
const NON_APP_DIRECTORIES = /[\\/](server[\\/](\.\w+|var)|screenshots|test-results)[\\/].*/;

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [config.resolver.blockList, NON_APP_DIRECTORIES].flat();
  return config;
}

module.exports = { createMetroConfig };
