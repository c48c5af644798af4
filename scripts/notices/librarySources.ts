import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listBundleSourcePaths } from '../androidBundle';
import { createMitLicense, readSpdxLicense, type NoticeSource } from './licenseTexts';

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
}

/** Matches up to the innermost package of a path. */
const PACKAGE_DIRECTORY_PATTERN: RegExp = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;

/** The Gradle dependencies of the keyboard module and of React Native. */
const NATIVE_SOURCES: readonly Omit<NoticeSource, 'usage'>[] = [
  {
    name: 'Kotlin, AndroidX and others',
    licenseName: 'Apache 2.0',
    texts: [
      'Kotlin, kotlinx.coroutines and kotlinx.serialization, by JetBrains. AndroidX and Material Components, by the Android Open Source Project. OkHttp and Okio, by Square. Folly, fbjni and SoLoader, by Meta. fast_float, by its authors.',
      readSpdxLicense('Apache-2.0'),
    ],
  },
  {
    name: 'Hermes, Yoga and Fresco',
    licenseName: 'MIT',
    texts: [createMitLicense('Meta Platforms, Inc. and affiliates')],
  },
  {
    name: 'MMKV',
    licenseName: 'BSD-3-Clause, OpenSSL',
    texts: [
      readSpdxLicense('BSD-3-Clause').replace('<year> <owner>', '2018 THL A29 Limited, a Tencent company'),
      readSpdxLicense('OpenSSL'),
    ],
  },
  {
    name: 'glog and double-conversion',
    licenseName: 'BSD-3-Clause',
    texts: [readSpdxLicense('BSD-3-Clause').replace('<year> <owner>', 'Google Inc. and the V8 project authors')],
  },
  { name: 'fmt', licenseName: 'MIT', texts: [createMitLicense('Victor Zverovich and {fmt} contributors')] },
  { name: 'Boost', licenseName: 'BSL-1.0', texts: [readSpdxLicense('BSL-1.0')] },
];

function readPackageSource(directory: string): NoticeSource {
  const readFile = (fileName: string): string => readFileSync(path.join(directory, fileName), 'utf8');
  const { name, license, author = `the ${name} authors` } = JSON.parse(readFile('package.json')) as PackageManifest;
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map(readFile);
  if (texts.length === 0) {
    assert.equal(license, 'MIT', `${directory} has no license file, and license ${license} has no template`);
    texts.push(createMitLicense(typeof author === 'string' ? author : author.name));
  }
  return { name, usage: 'JavaScript', licenseName: license, texts };
}

/** The native libraries and every package of the release bundle, sorted by name. */
export function listLibrarySources(): NoticeSource[] {
  const directories = listBundleSourcePaths().flatMap(
    (sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
  );
  const sources = [
    ...NATIVE_SOURCES.map((source) => ({ ...source, usage: 'Native' })),
    ...[...new Set(directories)].map(readPackageSource),
  ];
  const sourcesByName = new Map(sources.map((source) => [source.name, source]));
  return [...sourcesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
}
