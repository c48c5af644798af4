import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../components/formatCount';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { MIN_TOUCH_TARGET_DP } from '../../theme/tokens';
import { useCoreValue } from '../storedData/useCoreValue';
import { useUpdateCoreValue } from '../storedData/useUpdateCoreValue';
import { LearnedWordList } from './LearnedWordList';
import { LearnedWordSearch } from './LearnedWordSearch';
import { TypingSwitches } from './TypingSwitches';

export function TypingScreen(): ReactElement {
  const words = useCoreValue('userWords');
  const updateCoreValue = useUpdateCoreValue();
  const [isSearching, setIsSearching] = useState(false);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearWords(): void {
    setIsConfirmingClear(false);
    updateCoreValue((companion) => companion.clearLearnedWords());
  }

  const actions = (
    <View style={styles.actions}>
      <Button variant="text" icon="search" label="Search" onPress={() => setIsSearching(true)} />
      <Button variant="destructive" label="Clear" onPress={() => setIsConfirmingClear(true)} />
    </View>
  );

  return (
    <Screen title="Typing" isScrollable={false}>
      <LearnedWordList
        words={words}
        header={
          <>
            <TypingSwitches />
            <SectionHeader title="Learned words" action={words.length > 0 && actions} style={styles.sectionHeader} />
          </>
        }
        emptyState={
          <Card>
            <EmptyState
              icon="spellcheck"
              title="No learned words yet"
              description="Type a new English word a few times and it shows up here. It stays on this device."
            />
          </Card>
        }
      />
      <BottomSheet
        isVisible={isSearching}
        title="Learned words"
        isScrollable={false}
        onDismiss={() => setIsSearching(false)}
      >
        <LearnedWordSearch words={words} />
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirmingClear}
        title="Clear learned words?"
        message={`The keyboard will forget ${formatCount(words.length, 'word')}. This can’t be undone.`}
        confirmLabel="Clear all"
        isDestructive
        onConfirm={clearWords}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { minHeight: MIN_TOUCH_TARGET_DP, alignContent: 'center', marginBottom: 0, paddingRight: 0 },
  actions: { flexDirection: 'row' },
});
