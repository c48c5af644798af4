const TIMESTAMP = '2026-01-01T00:00:00.000Z';

/** The id is the text. */
export function createClip(text: string, { pinned = false } = {}) {
  return { id: text, text, pinned, copiedAt: TIMESTAMP };
}

export function createUserWords(words: string[]) {
  return words.map((word) => ({ word, count: 3, lastUsed: TIMESTAMP }));
}
