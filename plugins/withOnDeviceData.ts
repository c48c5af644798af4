import path from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

// Only the release build loses the permission: a development build loads its JavaScript from Metro.
const RELEASE_MANIFEST: XML.XMLObject = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  },
};

const ALL_DATA_EXCLUSION: XML.XMLObject = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ $: { domain, path: '.' } })),
};

// From Android 12, allowBackup="false" does not stop a device-to-device transfer.
const DATA_EXTRACTION_RULES: XML.XMLObject = {
  'data-extraction-rules': { 'cloud-backup': ALL_DATA_EXCLUSION, 'device-transfer': ALL_DATA_EXCLUSION },
};

/** `sourceDirectory` is android/app/src. */
export async function writeOnDeviceDataFiles(sourceDirectory: string): Promise<void> {
  await XML.writeXMLAsync({ path: path.join(sourceDirectory, 'release/AndroidManifest.xml'), xml: RELEASE_MANIFEST });
  await XML.writeXMLAsync({
    path: path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml'),
    xml: DATA_EXTRACTION_RULES,
  });
}

/** Keeps clips and learned words on the device: no network in a release, no cloud backup, no device transfer. */
const withOnDeviceData: ConfigPlugin = (config) => {
  const configWithRules = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(configWithRules, [
    'android',
    async (mod) => {
      await writeOnDeviceDataFiles(path.join(mod.modRequest.platformProjectRoot, 'app/src'));
      return mod;
    },
  ]);
};

export default withOnDeviceData;
