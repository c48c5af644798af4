import { assignIndexes, groupValues, sumValues } from './arrays';
import { encodeCost, encodeSymbol } from './encoding';
import type { Word } from './vocabulary';

const NO_WORD_ID = 0;

/** Returns the arrays of the core's PackedWordTrie. Nodes are numbered breadth first, siblings in symbol order. */
export function buildTrie(words: readonly Word[]): number[][] {
  const childMasks: number[] = [];
  const firstChildren: number[] = [];
  const wordIds: number[] = [];
  const minCosts: number[] = [];
  const nodeByWordId = words.map(() => 0);

  const allEntries = words.map((word, wordId) => ({ text: word.text, wordId, cost: encodeCost(word.probability) }));
  const nodes = [{ depth: 0, entries: allEntries }];
  // The loop also visits the nodes that it appends.
  for (const [node, { depth, entries }] of nodes.entries()) {
    const wordId = entries.find((entry) => entry.text.length === depth)?.wordId;
    if (wordId !== undefined) nodeByWordId[wordId] = node;
    wordIds.push(wordId ?? NO_WORD_ID);
    minCosts.push(entries.reduce((minCost, entry) => Math.min(minCost, entry.cost), Infinity));

    const longerEntries = entries.filter((entry) => entry.text.length > depth);
    const children = [...groupValues(longerEntries, (entry) => encodeSymbol(entry.text.charAt(depth)))];
    children.sort(([firstSymbol], [secondSymbol]) => firstSymbol - secondSymbol);
    childMasks.push(sumValues(children.map(([symbol]) => 1 << symbol)));
    firstChildren.push(nodes.length);
    nodes.push(...children.map(([, childEntries]) => ({ depth: depth + 1, entries: childEntries })));
  }
  const { distinctValues: distinctChildMasks, indexes: childMaskIndexes } = assignIndexes(childMasks);
  return [distinctChildMasks, childMaskIndexes, firstChildren, wordIds, minCosts, nodeByWordId];
}
