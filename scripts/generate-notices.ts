// Collects the credits and license texts that the About screen shows for the bundled fonts, data and libraries.
import { writeFileSync } from 'node:fs';

import packageManifest from '../package.json';
import { listLibrarySources } from './notices/librarySources';
import {
  createMitLicense,
  readPackageFile,
  readSpdxLicense,
  splitParagraphs,
  type NoticeSource,
} from './notices/licenseTexts';

const OUTPUT_DIRECTORY: string = 'src/features/about';

/** The packages share one license text and differ in their copyright lines. */
function readCspellLicenses(): string[] {
  const copyrightPattern = /^Copyright.*$/m;
  const licenses = Object.keys(packageManifest.devDependencies)
    .filter((packageName) => packageName.startsWith('@cspell/dict-'))
    .map((packageName) => readPackageFile(`${packageName}/LICENSE`));
  const copyrightLines = licenses.flatMap((license) => copyrightPattern.exec(license) ?? []);
  return [...new Set([...copyrightLines, ...licenses.map((license) => license.replace(copyrightPattern, ''))])];
}

const ASSET_SOURCES: readonly NoticeSource[] = [
  {
    name: 'JetBrains Mono',
    usage: 'Keycap font',
    licenseName: 'OFL 1.1',
    texts: [
      'Copyright 2020 The JetBrains Mono Project Authors (https://github.com/JetBrains/JetBrainsMono)',
      'The ligatures were removed from the bundled files.',
      readSpdxLicense('OFL-1.1'),
    ],
  },
  {
    name: 'Noto Color Emoji',
    usage: 'Emoji font',
    licenseName: 'OFL 1.1',
    texts: ['Copyright 2022 Google Inc.', readSpdxLicense('OFL-1.1')],
  },
  {
    name: 'Material Symbols',
    usage: 'Icons',
    licenseName: 'Apache 2.0',
    texts: ['Material Symbols Rounded, by Google.', readPackageFile('@material-symbols/svg-400/LICENSE')],
  },
  { name: 'Emojibase', usage: 'Emoji table', licenseName: 'MIT', texts: [readPackageFile('emojibase-data/LICENSE')] },
  {
    name: 'Unicode CLDR',
    usage: 'Emoji names',
    licenseName: 'Unicode License v3',
    texts: [readSpdxLicense('Unicode-3.0')],
  },
  {
    name: 'SCOWL',
    usage: 'English words',
    licenseName: 'SCOWL notices',
    texts: [
      'The dictionary includes the en_US and en_GB-ise word lists, which share these notices.',
      readPackageFile('dictionary-en/license'),
    ],
  },
  {
    name: 'Tatoeba',
    usage: 'Word statistics',
    licenseName: 'CC BY 2.0 FR',
    texts: [
      'Word and word sequence counts were computed from English sentences by the Tatoeba contributors (https://tatoeba.org).',
      'Licensed under Creative Commons Attribution 2.0 France: https://creativecommons.org/licenses/by/2.0/fr/',
    ],
  },
  {
    name: 'Common Voice',
    usage: 'Word statistics',
    licenseName: 'CC0',
    texts: [
      'Word and word sequence counts were computed from English sentences by the Mozilla Common Voice contributors.',
      'Dedicated to the public domain: https://creativecommons.org/publicdomain/zero/1.0/',
    ],
  },
  {
    name: 'zxcvbn-ts, OpenSubtitles, Wikipedia',
    usage: 'Word ranks and names',
    licenseName: 'MIT, ODC-BY, CC BY-SA 4.0',
    texts: [
      'Word ranks and names come from the @zxcvbn-ts/language-en package, which has this notice.',
      readPackageFile('@zxcvbn-ts/language-en/NOTICE.md'),
      'Open Data Commons Attribution License: https://opendatacommons.org/licenses/by/1-0/',
      'Further word ranks are derived from English Wikipedia, by the Wikipedia contributors, CC BY-SA 4.0: https://creativecommons.org/licenses/by-sa/4.0/',
      'First names come from dominictarr/random-name and surnames from arineng/arincli, through the same package.',
      createMitLicense('the zxcvbn-ts contributors'),
    ],
  },
  {
    name: 'CSpell dictionaries',
    usage: 'Developer words and company names',
    licenseName: 'MIT',
    texts: readCspellLicenses(),
  },
  {
    name: 'LDNOOBW',
    usage: 'Words never suggested',
    licenseName: 'CC BY 4.0',
    texts: [
      'The List of Dirty, Naughty, Obscene, and Otherwise Bad Words, by Shutterstock and contributors (https://github.com/LDNOOBW). Entries were added and removed.',
      'Licensed under Creative Commons Attribution 4.0 International, without warranties: https://creativecommons.org/licenses/by/4.0/',
    ],
  },
];

function writeNotices(fileName: string, sources: readonly NoticeSource[]): void {
  const notices = sources.map(({ texts, ...notice }) => ({ ...notice, paragraphs: texts.flatMap(splitParagraphs) }));
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, `${JSON.stringify(notices, null, 2)}\n`);
}

writeNotices('notices.json', ASSET_SOURCES);
writeNotices('libraryNotices.json', listLibrarySources());
