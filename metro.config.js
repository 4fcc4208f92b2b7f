const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const DEV_FOLDER = path.join(__dirname, 'dev', path.sep);

// Metro's cache does not notice a changed setting, and would ship the old value.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

config.resolver.blockList = [config.resolver.blockList ?? [], /[\\/]\.cache[\\/]neckline[\\/]/].flat();

if (process.env.NECKLINE_STAND_INS) {
  require('tsx/cjs/api').require('./dev/standins/metro.ts', __filename).addStandIns(config);
} else {
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    if (found.filePath?.startsWith(DEV_FOLDER)) {
      throw new Error(`${context.originModulePath} imports dev/, which a release must not hold.`);
    }
    return found;
  };
}

module.exports = config;
