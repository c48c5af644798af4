import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChordKeycaps } from '../../components/ChordKeycaps';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import type { MacroStep } from '../configuration/schemas';
import { getChordLabels, MODIFIER_LABELS, MODIFIERS, type Chord, type Modifier } from '../keys/chords';
import { PcKeyPicker } from './PcKeyPicker';
import { SelectableKey } from './SelectableKey';

interface ChordSheetProps {
  /** Undefined for a new step. */
  initialChord: Chord | undefined;
  onSubmit: (step: MacroStep) => void;
  onDismiss: () => void;
}

export function ChordSheet({ initialChord, onSubmit, onDismiss }: ChordSheetProps): ReactElement {
  const [modifiers, setModifiers] = useState(initialChord?.modifiers ?? []);
  const [keyCode, setKeyCode] = useState(initialChord?.keyCode);
  const chord = keyCode === undefined ? undefined : { modifiers, keyCode };

  function toggleModifier(toggledModifier: Modifier): void {
    setModifiers(
      MODIFIERS.filter((modifier) =>
        modifier === toggledModifier ? !modifiers.includes(modifier) : modifiers.includes(modifier),
      ),
    );
  }

  const footer = (
    <View style={styles.footer}>
      {chord ? <ChordKeycaps labels={getChordLabels(chord)} /> : <Text color="textSecondary">Choose a key.</Text>}
      <Button
        label={initialChord === undefined ? 'Add step' : 'Update step'}
        isDisabled={chord === undefined}
        style={styles.submitButton}
        onPress={() => chord && onSubmit({ type: 'chord', ...chord })}
      />
    </View>
  );

  return (
    <BottomSheet isVisible title="Key combo" isScrollable={false} footer={footer} onDismiss={onDismiss}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <PcKeyPicker selectedKeyCode={keyCode} onSelect={setKeyCode}>
          <View style={styles.modifiers}>
            {MODIFIERS.map((modifier) => (
              <SelectableKey
                key={modifier}
                isModifier
                label={MODIFIER_LABELS[modifier]}
                isSelected={modifiers.includes(modifier)}
                onPress={() => toggleModifier(modifier)}
              />
            ))}
          </View>
        </PcKeyPicker>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  modifiers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  submitButton: { minWidth: 120, marginLeft: 'auto' },
});
