import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PAGE_MARGINS } from '../../components/PageBody';
import { Row } from '../../components/Row';
import type { UserWord } from '../storedData/coreValues';
import { useUpdateCoreValue } from '../storedData/useUpdateCoreValue';

interface LearnedWordListProps {
  ref?: Ref<FlashListRef<UserWord>>;
  words: readonly UserWord[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function LearnedWordList({ ref, words, header, emptyState }: LearnedWordListProps): ReactElement {
  const updateCoreValue = useUpdateCoreValue();

  function deleteWord(word: string): void {
    updateCoreValue((companion) => companion.deleteLearnedWord(word));
  }

  return (
    <FlashList
      ref={ref}
      data={words}
      keyExtractor={({ word }) => word}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={PAGE_MARGINS}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { word }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === words.length - 1}>
          <Row
            title={word}
            style={styles.row}
            trailing={<IconButton icon="delete" label={`Delete ${word}`} onPress={() => deleteWord(word)} />}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4, paddingRight: 4 },
});
