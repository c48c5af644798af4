import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../components/formatCount';
import { PAGE_MARGINS } from '../../components/PageBody';
import { SearchField } from '../../components/SearchField';
import type { UserWord } from '../storedData/coreValues';
import { LearnedWordList } from './LearnedWordList';

export function LearnedWordSearch({ words }: { words: readonly UserWord[] }): ReactElement {
  const [query, setQuery] = useState('');
  const normalizedQuery = query.trim().toLowerCase();
  const matchingWords = words.filter(({ word }) => word.toLowerCase().includes(normalizedQuery));
  return (
    <>
      <View style={PAGE_MARGINS}>
        <SearchField
          autoFocus
          label={`Search ${formatCount(words.length, 'word')}`}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {/* The key resets the scroll offset for each query. */}
      <LearnedWordList
        key={normalizedQuery}
        words={matchingWords}
        emptyState={<EmptyState icon="search_off" title="No matching words" description="Try fewer letters." />}
      />
    </>
  );
}
