import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { addProcessGuard } from './withKeyboardProcess';
import { writeOnDeviceDataFiles } from './withOnDeviceData';
import { addPackagingScript } from './withPackaging';

describe('addProcessGuard', () => {
  const MAIN_APPLICATION = [
    'import android.app.Application',
    'super.onCreate()',
    'loadReactNative(this)',
    'super.onConfigurationChanged(newConfig)',
    'notifyListeners(newConfig)',
  ].join('\n');

  it('returns in the keyboard process directly after each call to super', () => {
    const lines = addProcessGuard(MAIN_APPLICATION).split('\n');

    expect(lines.filter((line) => !line.startsWith('//'))).toEqual([
      'import android.app.Application',
      'import app.functionkeykeyboard.adapter.service.isKeyboardProcess',
      'super.onCreate()',
      '    if (isKeyboardProcess()) return',
      'loadReactNative(this)',
      'super.onConfigurationChanged(newConfig)',
      '    if (isKeyboardProcess()) return',
      'notifyListeners(newConfig)',
    ]);
  });

  it('changes nothing in a second prebuild', () => {
    const guardedSource = addProcessGuard(MAIN_APPLICATION);

    expect(addProcessGuard(guardedSource)).toBe(guardedSource);
  });

  it('names the anchor that a changed template lacks', () => {
    expect(() => addProcessGuard('import android.app.Application')).toThrow('onCreate');
  });
});

describe('addPackagingScript', () => {
  const BUILD_SCRIPT = 'android {\n    signingConfig signingConfigs.debug\n}\ndependencies {\n}';

  it('stores the dictionary and the fonts uncompressed', () => {
    expect(addPackagingScript(BUILD_SCRIPT)).toContain("noCompress.addAll(['dict', 'ttf'])");
  });

  it('sets the upload key after the template sets the debug key', () => {
    expect(addPackagingScript(BUILD_SCRIPT)).toMatch(/signingConfigs\.debug.*release\.signingConfig = uploadConfig/s);
  });

  it('changes nothing in a second prebuild', () => {
    const script = addPackagingScript(BUILD_SCRIPT);

    expect(addPackagingScript(script)).toBe(script);
  });
});

describe('writeOnDeviceDataFiles', () => {
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'keyboard-plugin-'));
  beforeAll(() => writeOnDeviceDataFiles(sourceDirectory));
  afterAll(() => rmSync(sourceDirectory, { recursive: true }));

  it('removes the INTERNET permission in the release manifest', () => {
    expect(readFileSync(path.join(sourceDirectory, 'release/AndroidManifest.xml'), 'utf8')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
    );
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the directory of the store from %s', async (section) => {
    const rules = await XML.readXMLAsync({
      path: path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml'),
    });

    expect(rules['data-extraction-rules'][section][0].exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
  });
});
