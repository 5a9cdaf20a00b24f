import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

const RULES = {
  // Android 12 and later. With no <device-transfer> section, a move to a new phone takes everything.
  'xml/data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${EXCLUDE_ALL}</cloud-backup></data-extraction-rules>`,
  // Android 9 to 11. Once anything is included, all else is left out.
  'xml-v28/backup_rules.xml':
    '<full-backup-content><include domain="file" path="." requireFlags="deviceToDeviceTransfer" /></full-backup-content>',
  // Earlier versions cannot tell a transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>${EXCLUDE_ALL}</full-backup-content>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, xml] of Object.entries(RULES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);

/** Keeps the archive out of cloud backups, and refuses cleartext traffic. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:usesCleartextTraffic': 'false',
    });
    return mod;
  });

export default withAndroidPrivacy;
