import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../components/formatCount';
import { PAGE_MARGINS } from '../../components/PageBody';
import { SearchField } from '../../components/SearchField';
import type { UserWord } from '../storedData/coreValues';
import { LearnedWordList } from './LearnedWordList';

export function LearnedWordSearch({ words }: { words: readonly UserWord[] }): ReactElement {
  const listRef = useRef<FlashListRef<UserWord>>(null);
  const [query, setQuery] = useState('');
  const normalizedQuery = query.trim().toLowerCase();
  const matchingWords = words.filter(({ word }) => word.toLowerCase().includes(normalizedQuery));

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={PAGE_MARGINS}>
        <SearchField
          autoFocus
          label={`Search ${formatCount(words.length, 'word')}`}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <LearnedWordList
        ref={listRef}
        words={matchingWords}
        emptyState={<EmptyState icon="search_off" title="No matching words" description="Try fewer letters." />}
      />
    </>
  );
}
