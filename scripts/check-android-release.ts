// Checks the inputs of a release build that need no Android SDK: the generated project and the JavaScript bundle.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import moduleConfig from '../modules/keyboard/expo-module.config.json';
import { listBundleSourcePaths, runPackageCommand } from './androidBundle';

const PREBUILD_INPUT_PATHS: string[] = ['app.json', 'package.json', 'assets', 'plugins'];

// Paths are relative to the generated android directory.
const EXPECTED_TEXTS_BY_PATH: Record<string, string[]> = {
  'app/src/release/AndroidManifest.xml': ['android:name="android.permission.INTERNET" tools:node="remove"'],
  'app/src/main/AndroidManifest.xml': [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    '<data android:scheme="functionkeykeyboard"/>',
  ],
  'app/src/main/res/xml/data_extraction_rules.xml': ['<cloud-backup>', '<device-transfer>'],
  'app/src/main/java/app/functionkeykeyboard/MainApplication.kt': ['if (isKeyboardProcess()) return'],
  'app/build.gradle': ['noCompress', 'KEYBOARD_UPLOAD_STORE_FILE'],
  'gradle.properties': ['android.minSdkVersion=26'],
};

/** Prebuilds a copy of the project, because prebuild would replace a developer's android directory. */
function checkGeneratedProject(projectDirectory: string): void {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runPackageCommand(['expo', 'prebuild', projectDirectory, '--platform', 'android', '--no-install']);
  for (const [relativePath, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_PATH)) {
    const content = readFileSync(path.join(projectDirectory, 'android', relativePath), 'utf8');
    for (const text of expectedTexts) assert.ok(content.includes(text), `${relativePath} must contain ${text}`);
  }
  console.log('The generated project removes INTERNET from a release, and has backup and device transfer off.');
}

function checkAutolinking(): void {
  const resolution = runPackageCommand(['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']);
  for (const className of moduleConfig.android.modules) {
    assert.ok(resolution.includes(`"${className}"`), `Autolinking must find ${className}`);
  }
  console.log('Autolinking finds the keyboard module.');
}

function checkBundle(): void {
  const sourcePaths = listBundleSourcePaths();
  assert.ok(sourcePaths.includes('/modules/keyboard/index.ts'), 'The bundle must contain /modules/keyboard/index.ts');
  const unexpectedPaths = sourcePaths.filter((sourcePath) => /^\/(dev|test)\/|\.test\.tsx?$/.test(sourcePath));
  assert.deepEqual(unexpectedPaths, [], `The bundle must not contain ${unexpectedPaths.join(', ')}`);
  console.log(`None of the ${sourcePaths.length} modules of the Android bundle is from dev/ or test/.`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'keyboard-release-'));
try {
  checkGeneratedProject(path.join(temporaryDirectory, 'project'));
  checkAutolinking();
  checkBundle();
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
