import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View, type FlatList } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { HintText } from '../../components/HintText';
import { ReorderableList } from '../../components/reorder/ReorderableList';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme/tokens';
import { LIMITS } from '../configuration/limits';
import { STEP_LIMIT_MESSAGE, type Macro, type MacroStep } from '../configuration/schemas';
import { LabelField } from '../userKeys/LabelField';
import type { EditedKey } from '../userKeys/useEditedKey';
import { ChordSheet } from './ChordSheet';
import { EmptySteps } from './EmptySteps';
import { MacroTester } from './MacroTester';
import { StepItem } from './StepItem';
import { TextStepSheet } from './TextStepSheet';

/** `index` is the step count for a new step. */
interface StepSelection {
  index: number;
  type: MacroStep['type'];
}

export function MacroFields({ editedKey }: { editedKey: EditedKey<Macro> }): ReactElement {
  const { control } = useFormContext<Pick<Macro, 'steps'>>();
  const { fields, append, update, move, remove } = useFieldArray({ control, name: 'steps' });
  const steps = useWatch({ control, name: 'steps' });
  const stepsError = useFormState({ control }).errors.steps;
  const [selection, setSelection] = useState<StepSelection | null>(null);
  const [playingIndex, setPlayingIndex] = useState<number | null>(null);
  const [isTestFieldFocused, setIsTestFieldFocused] = useState(false);
  const [listHeight, setListHeight] = useState(0);
  const listRef = useRef<FlatList<MacroStep & { id: string }>>(null);
  const isFull = steps.length >= LIMITS.maxMacroStepCount;
  const selectedStep = selection === null ? undefined : steps[selection.index];

  function submitStep(step: MacroStep): void {
    if (selection !== null && selectedStep !== undefined) update(selection.index, step);
    else append(step, { shouldFocus: false });
    setSelection(null);
  }

  // Android keeps the focused field in view above the keyboard, but not the key log below it.
  useEffect(() => {
    if (isTestFieldFocused) listRef.current?.scrollToEnd();
  }, [isTestFieldFocused, listHeight]);

  const footer = (
    <View style={styles.footer}>
      <ButtonRow
        buttons={[
          {
            label: 'Key combo',
            accessibilityLabel: 'Add key combo',
            icon: 'add',
            isDisabled: isFull,
            onPress: () => setSelection({ index: steps.length, type: 'chord' }),
          },
          {
            label: 'Text',
            accessibilityLabel: 'Add text',
            icon: 'add',
            isDisabled: isFull,
            onPress: () => setSelection({ index: steps.length, type: 'text' }),
          },
        ]}
      />
      {isFull && <HintText>{STEP_LIMIT_MESSAGE}</HintText>}
      <SectionHeader title="Try it" />
      <MacroTester steps={steps} onPlayingIndexChange={setPlayingIndex} onFocusChange={setIsTestFieldFocused} />
    </View>
  );

  return (
    <>
      <ReorderableList
        ref={listRef}
        data={fields}
        initialNumToRender={LIMITS.maxMacroStepCount}
        keyExtractor={(field) => field.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <LabelField editedKey={editedKey} />
            <SectionHeader title="Steps" detail={`${steps.length} of ${LIMITS.maxMacroStepCount}`} />
          </View>
        }
        ListEmptyComponent={<EmptySteps error={stepsError?.root?.message ?? stepsError?.message} />}
        ListFooterComponent={editedKey.isLocked ? null : footer}
        renderItem={({ item, index }) => (
          <StepItem
            step={item}
            index={index}
            isPlaying={index === playingIndex}
            isReadOnly={editedKey.isLocked}
            onEdit={() => setSelection({ index, type: item.type })}
            onRemove={() => remove(index)}
          />
        )}
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        onMove={move}
      />
      {selection?.type === 'chord' && (
        <ChordSheet
          initialChord={selectedStep?.type === 'chord' ? selectedStep : undefined}
          onSubmit={submitStep}
          onDismiss={() => setSelection(null)}
        />
      )}
      {selection?.type === 'text' && (
        <TextStepSheet
          initialText={selectedStep?.type === 'text' ? selectedStep.text : undefined}
          onSubmit={submitStep}
          onDismiss={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  footer: { gap: SPACING.gap, paddingTop: SPACING.gap },
});
