const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const exclusions = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE}`;
  return config;
}

async function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, `${RESOURCE}.xml`), RULES);
  return config;
}

/** From Android 12, `allowBackup: false` stops cloud backups but not the transfer of app data to a new phone. */
module.exports = function withoutAndroidBackup(config) {
  return withDangerousMod(withAndroidManifest(config, nameRules), ['android', writeRules]);
};
