import { expo as appConfig } from '../../app.json';
import { readAdapterClass, readProjectFile } from './projectFiles';

const buildScript = readProjectFile('modules/keyboard/android/build.gradle');
const manifest = readProjectFile('modules/keyboard/android/src/main/AndroidManifest.xml');

it('depends on the same MMKV artifact as react-native-mmkv', () => {
  const artifactPattern = /[\w.]+:mmkv[\w-]*:[\d.]+/;
  const [expectedArtifact] = artifactPattern.exec(
    readProjectFile('node_modules/react-native-mmkv/android/build.gradle'),
  );

  expect(artifactPattern.exec(buildScript)[0]).toBe(expectedArtifact);
});

it('opens the same MMKV instance in TypeScript and Kotlin', () => {
  const [, storeId] = /STORE_ID.* = '(\w+)'/.exec(readProjectFile('src/services/device/createDeviceStore.ts'));

  expect(readAdapterClass('app.functionkeykeyboard.adapter.platform.MmkvStore')).toContain(
    `STORE_ID: String = "${storeId}"`,
  );
});

it('builds the core with the serialization library version that its tests use', () => {
  const [, version] = /serialization-json-jvm<\/artifactId>\s*<version>(.+)</.exec(readProjectFile('pom.xml'));

  expect(buildScript).toContain(`kotlinx-serialization-json:${version}'`);
});

it('declares a service class that is an input method', () => {
  const [, className] = /<service\s+android:name="(.+)"/.exec(manifest);

  expect(readAdapterClass(className)).toContain(': InputMethodService()');
});

it('skips React Native in the process that the manifest gives the service', () => {
  const [, processSuffix] = /android:process="(.+)"/.exec(manifest);

  expect(readAdapterClass('app.functionkeykeyboard.adapter.service.KeyboardProcess')).toContain(`"${processSuffix}"`);
});

it('opens the app from the system keyboard settings', () => {
  expect(readProjectFile('modules/keyboard/android/src/main/res/xml/method.xml')).toContain(
    `android:settingsActivity="${appConfig.android.package}.MainActivity"`,
  );
});
