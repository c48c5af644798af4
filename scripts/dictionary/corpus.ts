import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const CORPUS_FILE_NAMES = ['common-voice-en.txt.gz', 'tatoeba-en.txt.gz'];
const SENTENCE_BOUNDARY_PATTERN = /\n|[.!?]["')]* /;
const TOKEN_PATTERN = /[\p{L}\d]+(?:'\p{L}+)*/gu;

export const SENTENCE_START_ID = 0;
export const UNKNOWN_WORD_ID = -1;

export interface WordCounts {
  totalCount: number;
  /** Occurrences after the first word of a sentence, where a capital is a property of the word. */
  innerCount: number;
  capitalizedInnerCount: number;
}

/** Returns the tokens of each sentence, in their original case. */
export function readSentences(corpusDirectory: string): string[][] {
  return CORPUS_FILE_NAMES.flatMap((fileName) =>
    gunzipSync(readFileSync(path.join(corpusDirectory, fileName)))
      .toString('utf8')
      .split(SENTENCE_BOUNDARY_PATTERN)
      .map((sentence) => sentence.match(TOKEN_PATTERN) ?? []),
  );
}

export function countWords(sentences: readonly string[][]): Map<string, WordCounts> {
  const countsByWord = new Map<string, WordCounts>();
  for (const tokens of sentences) {
    tokens.forEach((token, index) => {
      const word = token.toLowerCase();
      const counts = countsByWord.get(word) ?? { totalCount: 0, innerCount: 0, capitalizedInnerCount: 0 };
      counts.totalCount++;
      if (index > 0) counts.innerCount++;
      if (index > 0 && token !== word) counts.capitalizedInnerCount++;
      countsByWord.set(word, counts);
    });
  }
  return countsByWord;
}

/** Replaces each token with its index in `words`, and prefixes each sentence with `SENTENCE_START_ID`. */
export function encodeSentences(sentences: readonly string[][], words: readonly { text: string }[]): number[][] {
  const idByText = new Map(words.map((word, wordId) => [word.text, wordId]));
  return sentences.map((tokens) => [
    SENTENCE_START_ID,
    ...tokens.map((token) => idByText.get(token.toLowerCase()) ?? UNKNOWN_WORD_ID),
  ]);
}
