import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { dictionary as zxcvbnLists } from '@zxcvbn-ts/language-en';

const WORD_PATTERN = /^[a-z]+(?:'[a-z]+)*$/i;
const LIST_DIRECTORY = 'scripts/dictionary/lists';
const DEVELOPER_LIST_PATHS = [
  'node_modules/@cspell/dict-git/dict/git-terms.txt',
  'node_modules/@cspell/dict-shell/dict/shell-all-words.txt',
  'node_modules/@cspell/dict-software-terms/dict/computing-acronyms.txt',
  'node_modules/@cspell/dict-software-terms/dict/networkingTerms.txt',
  'node_modules/@cspell/dict-software-terms/dict/software-tools.txt',
  'node_modules/@cspell/dict-software-terms/dict/softwareTerms.txt.gz',
  'node_modules/@cspell/dict-software-terms/dict/webServices.txt',
  `${LIST_DIRECTORY}/commands.txt`,
];
const TECHNICAL_LIST_PATHS = [
  'node_modules/@cspell/dict-filetypes/filetypes.txt.gz',
  'node_modules/@cspell/dict-fullstack/dict/fullstack.txt',
  'node_modules/@cspell/dict-node/dict/node.txt',
  'node_modules/@cspell/dict-npm/dict/npm.txt',
];
const COMPANY_LIST_PATH = 'node_modules/@cspell/dict-companies/dict/companies.txt';
// Shorter entries of the name lists are mostly abbreviations, which resemble typos.
const MIN_NAME_LENGTH = 4;
const SURNAME_COUNT = 20_000;

/** Every list except `englishWords` is lowercase. */
export interface WordLists {
  englishWords: Set<string>;
  chatWords: Set<string>;
  names: Set<string>;
  /** Never corrected. */
  developerWords: Set<string>;
  /** Package names, API names and file types. They are rare words, corrected if the touches demand it. */
  technicalWords: Set<string>;
  offensiveWords: Set<string>;
  /** Most frequent first. */
  subtitleRanking: string[];
  wikipediaRanking: string[];
}

function readList(filePath: string): string[] {
  const bytes = readFileSync(filePath);
  const text = (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
  return text.replace(/^#.*/gm, '').split(/\s+/);
}

function createWordSet(entries: readonly string[]): Set<string> {
  return new Set(entries.filter((entry) => WORD_PATTERN.test(entry)).map((entry) => entry.toLowerCase()));
}

async function expandHunspellDictionary(packageName: string): Promise<{ text: string; isOffensive: boolean }[]> {
  // The package is an ES module, and scripts run as CommonJS.
  const { HunspellReader } = await import('hunspell-reader');
  const basePath = `node_modules/${packageName}/index`;
  const reader = await HunspellReader.createFromFiles(`${basePath}.aff`, `${basePath}.dic`);
  return [...reader.seqAffWords()]
    .filter((form) => WORD_PATTERN.test(form.word))
    .map((form) => ({ text: form.word, isOffensive: form.flags.isNoSuggest === true }));
}

function listInflections(word: string): string[] {
  const stems = [word, word.replace(/e$/, ''), word.replace(/y$/, 'i'), word + word.slice(-1)];
  const suffixes = ['es', 'ed', 'er', 'ers', 'est', 'ing', 'y'];
  return [`${word}s`, `${word}'s`, ...stems.flatMap((stem) => suffixes.map((suffix) => stem + suffix))];
}

function listOffensiveWords(flaggedWords: readonly string[], attestedWords: ReadonlySet<string>): string[] {
  const harmlessWords = createWordSet(readList(`${LIST_DIRECTORY}/harmless.txt`));
  const listedWords = [
    ...(JSON.parse(readFileSync('node_modules/naughty-words/en.json', 'utf8')) as string[]),
    ...createWordSet(readList(`${LIST_DIRECTORY}/offensive.txt`)),
    ...flaggedWords,
  ].filter((word) => !harmlessWords.has(word));
  const inflections = listedWords.flatMap(listInflections);
  return [...listedWords, ...inflections.filter((word) => attestedWords.has(word) && !harmlessWords.has(word))];
}

export async function readWordLists(): Promise<WordLists> {
  const forms = (await Promise.all(['dictionary-en', 'dictionary-en-gb'].map(expandHunspellDictionary))).flat();
  const englishWords = new Set(forms.map((form) => form.text));
  const flaggedWords = forms.filter((form) => form.isOffensive).map((form) => form.text);
  const subtitleRanking = zxcvbnLists['commonWords-en'];
  const wikipediaRanking = zxcvbnLists['wikipedia-en'];
  const subtitleWords = new Set(subtitleRanking);
  // A second source confirms each name, because the subtitles contain misspellings.
  const confirmedNames = [...zxcvbnLists['firstnames-en'], ...wikipediaRanking].filter((name) =>
    subtitleWords.has(name),
  );
  const surnames = zxcvbnLists['lastnames-en'].slice(0, SURNAME_COUNT);
  const names = [...confirmedNames, ...surnames, ...readList(COMPANY_LIST_PATH)].filter(
    (name) => name.length >= MIN_NAME_LENGTH && !englishWords.has(name.toLowerCase()),
  );
  return {
    englishWords,
    chatWords: createWordSet(readList(`${LIST_DIRECTORY}/chat.txt`)),
    names: createWordSet(names),
    developerWords: createWordSet(DEVELOPER_LIST_PATHS.flatMap(readList)),
    technicalWords: createWordSet(TECHNICAL_LIST_PATHS.flatMap(readList).filter((entry) => !/[a-z][A-Z]/.test(entry))),
    offensiveWords: createWordSet(listOffensiveWords(flaggedWords, createWordSet([...englishWords, ...subtitleWords]))),
    subtitleRanking,
    wikipediaRanking,
  };
}
