import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChordKeycaps } from '../../components/ChordKeycaps';
import { HintText } from '../../components/HintText';
import { PageBody } from '../../components/PageBody';
import { useIsCompactHeight } from '../../components/useIsCompactHeight';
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
  const isCompact = useIsCompactHeight();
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

  const summary = chord ? <ChordKeycaps labels={getChordLabels(chord)} /> : <HintText>Choose a key.</HintText>;
  const footer = (
    <View style={styles.footer}>
      {!isCompact && summary}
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
      <PageBody>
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
      </PageBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  modifiers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  submitButton: { minWidth: 120, marginLeft: 'auto' },
});
