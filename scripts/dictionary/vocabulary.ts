import { sumValues } from './arrays';
import type { WordCounts } from './corpus';
import type { WordLists } from './wordLists';

const CORPUS_WEIGHT = 0.3;
const SUBTITLE_WEIGHT = 0.5;
const WIKIPEDIA_WEIGHT = 0.2;
const ENGLISH_FLOOR_PROBABILITY = 3e-8;
const DEVELOPER_FLOOR_PROBABILITY = 5e-7;
const TECHNICAL_FLOOR_PROBABILITY = 2e-7;
const CHAT_FLOOR_PROBABILITY = 1e-5;

// Word frequency falls as 1 / rank up to about this rank, and as 1 / rank² after it.
const ZIPF_TRANSITION_RANK = 8000;
const ZIPF_COEFFICIENT = 0.12;

const CASE_PRIOR_COUNT = 3;
const PROPER_NOUN_CAPITALIZED_PROBABILITY = 0.99;
const AMBIGUOUS_CAPITALIZED_PROBABILITY = 0.3;
const COMMON_WORD_CAPITALIZED_PROBABILITY = 0.02;

export interface Word {
  /** Lowercase. */
  text: string;
  corpusCount: number;
  probability: number;
  /** The probability of an initial capital after the first word of a sentence. */
  capitalizedProbability: number;
  isDeveloperWord: boolean;
  isOffensive: boolean;
  /** A name or technical word that no curated list has. The user can still teach it to the keyboard. */
  isSupplementary: boolean;
}

function estimateZipfProbabilities(ranking: readonly string[]): Map<string, number> {
  return new Map(
    ranking.map((word, index) => [word, ZIPF_COEFFICIENT / (index + 2) / (1 + index / ZIPF_TRANSITION_RANK)]),
  );
}

function listCuratedTexts(lists: WordLists, countsByWord: ReadonlyMap<string, WordCounts>): Set<string> {
  // The engine accepts any word followed by 's, so only possessives with corpus counts need an entry.
  const englishTexts = [...lists.englishWords]
    .map((word) => word.toLowerCase())
    .filter((text) => !text.endsWith("'s") || countsByWord.has(text));
  return new Set([...englishTexts, ...lists.chatWords, ...lists.developerWords, ...lists.offensiveWords]);
}

function listSupplementaryTexts(lists: WordLists, curatedTexts: ReadonlySet<string>): string[] {
  // This also excludes entries such as "thats", which must be corrected.
  const excludedTexts = new Set([...curatedTexts].map((text) => text.replaceAll("'", '')));
  return [...lists.names, ...lists.technicalWords].filter((text) => !excludedTexts.has(text));
}

function getFloorProbability(text: string, lists: WordLists): number {
  if (lists.chatWords.has(text)) return CHAT_FLOOR_PROBABILITY;
  if (lists.developerWords.has(text)) return DEVELOPER_FLOOR_PROBABILITY;
  return lists.technicalWords.has(text) ? TECHNICAL_FLOOR_PROBABILITY : ENGLISH_FLOOR_PROBABILITY;
}

function createCaseEstimator(lists: WordLists): (text: string, counts: WordCounts | undefined) => number {
  const capitalizedTexts = new Set([
    ...[...lists.englishWords].filter((word) => /^[A-Z]/.test(word)).map((word) => word.toLowerCase()),
    ...lists.names,
  ]);
  const lowercaseLists = [lists.englishWords, lists.chatWords, lists.developerWords, lists.technicalWords];
  function getPrior(text: string): number {
    if (!capitalizedTexts.has(text)) return COMMON_WORD_CAPITALIZED_PROBABILITY;
    const hasLowercaseForm = lowercaseLists.some((list) => list.has(text));
    return hasLowercaseForm ? AMBIGUOUS_CAPITALIZED_PROBABILITY : PROPER_NOUN_CAPITALIZED_PROBABILITY;
  }
  return (text, counts) =>
    ((counts?.capitalizedInnerCount ?? 0) + CASE_PRIOR_COUNT * getPrior(text)) /
    ((counts?.innerCount ?? 0) + CASE_PRIOR_COUNT);
}

/**
 * Returns the words in id order. Id 0 is the empty word, which stands for the start of a sentence.
 * The words of the corpus follow it, so that the ids in the n-gram tables need few bits.
 */
export function buildVocabulary(lists: WordLists, countsByWord: ReadonlyMap<string, WordCounts>): Word[] {
  const tokenCount = sumValues([...countsByWord.values()].map((counts) => counts.totalCount));
  const subtitleProbabilities = estimateZipfProbabilities(lists.subtitleRanking);
  const wikipediaProbabilities = estimateZipfProbabilities(lists.wikipediaRanking);
  const estimateCapitalizedProbability = createCaseEstimator(lists);
  const curatedTexts = listCuratedTexts(lists, countsByWord);

  function estimateProbability(text: string, corpusCount: number): number {
    // The rankings omit single letters and split contractions, which inflates "don" and "won".
    const isRankReliable = text.length > 1 && !text.includes("'") && !lists.englishWords.has(`${text}'t`);
    if (!isRankReliable) return corpusCount / tokenCount;
    return (
      (CORPUS_WEIGHT * corpusCount) / tokenCount +
      SUBTITLE_WEIGHT * (subtitleProbabilities.get(text) ?? 0) +
      WIKIPEDIA_WEIGHT * (wikipediaProbabilities.get(text) ?? 0)
    );
  }

  function createWord(text: string): Word {
    const counts = countsByWord.get(text);
    const corpusCount = counts?.totalCount ?? 0;
    return {
      text,
      corpusCount,
      probability: estimateProbability(text, corpusCount) + getFloorProbability(text, lists),
      capitalizedProbability: estimateCapitalizedProbability(text, counts),
      isDeveloperWord: lists.developerWords.has(text),
      isOffensive: lists.offensiveWords.has(text),
      isSupplementary: !curatedTexts.has(text),
    };
  }

  const words = [...curatedTexts, ...listSupplementaryTexts(lists, curatedTexts)].sort().map(createWord);
  return [createWord(''), ...words.sort((first, second) => second.corpusCount - first.corpusCount)];
}
