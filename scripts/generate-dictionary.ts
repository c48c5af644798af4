// Builds the English dictionary asset. docs/correction.md describes the model and the file format.
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildCharacterModel } from './dictionary/characterModel';
import { buildClassModel } from './dictionary/classModel';
import { countWords, encodeSentences, readSentences } from './dictionary/corpus';
import { encodeCost, packArrays } from './dictionary/encoding';
import { buildNgramTables, countNgrams } from './dictionary/ngrams';
import { buildSuffixFilter } from './dictionary/suffixFilter';
import { buildTrie } from './dictionary/trie';
import { buildVocabulary } from './dictionary/vocabulary';
import { readWordLists } from './dictionary/wordLists';

const OUTPUT_PATH = 'modules/keyboard/assets/english.dict';
const MAX_BYTE_COUNT = 6_000_000;

async function generateDictionary(corpusDirectory: string): Promise<void> {
  const sentences = readSentences(corpusDirectory);
  const wordLists = await readWordLists();
  const { developerWords, englishWords, names, technicalWords } = wordLists;
  const words = buildVocabulary(wordLists, countWords(sentences));
  const { bigrams, trigrams } = countNgrams(encodeSentences(sentences, words));

  // The core's Dictionary class reads the arrays in this order.
  const asset = packArrays([
    ...buildTrie(words),
    buildSuffixFilter(words),
    words.map((word) => Number(word.isDeveloperWord)),
    words.map((word) => Number(word.isOffensive)),
    words.map((word) => Number(word.isSupplementary)),
    words.map((word) => encodeCost(word.capitalizedProbability)),
    ...buildClassModel(words, bigrams),
    ...buildNgramTables(bigrams, trigrams),
    buildCharacterModel([...developerWords, ...technicalWords].filter((word) => !englishWords.has(word))),
    buildCharacterModel([...names]),
  ]);
  if (asset.length > MAX_BYTE_COUNT) {
    throw new Error(`The asset must have at most ${MAX_BYTE_COUNT} bytes, got ${asset.length}`);
  }
  writeFileSync(OUTPUT_PATH, asset);
  console.log(`${OUTPUT_PATH}: ${words.length} words, ${asset.length} bytes`);
}

const dataDirectory = process.argv[2];
const corpusDirectory = path.join(dataDirectory ?? '', 'spelling', 'corpus');
if (dataDirectory === undefined || !existsSync(corpusDirectory)) {
  console.error('Usage: npm run generate:dictionary -- DATA_DIRECTORY (a directory that contains spelling/corpus)');
  process.exit(1);
}
void generateDictionary(corpusDirectory);
