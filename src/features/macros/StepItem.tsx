import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ChordKeycaps } from '../../components/ChordKeycaps';
import { IconButton } from '../../components/IconButton';
import { ReorderableRow } from '../../components/reorder/ReorderableRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { MacroStep } from '../configuration/schemas';
import { getChordLabels } from '../keys/chords';
import { summarizeText } from '../userKeys/summarizeText';
import { formatStep } from './formatStep';
import { StepHighlight } from './StepHighlight';

interface StepItemProps {
  step: MacroStep;
  index: number;
  isPlaying: boolean;
  isReadOnly: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

export function StepItem({ step, index, isPlaying, isReadOnly, onEdit, onRemove }: StepItemProps): ReactElement {
  const name = `step ${index + 1}`;
  const summary = (
    <>
      <Text variant="keycap" color="textSecondary" style={styles.number}>
        {index + 1}
      </Text>
      <View style={styles.value}>
        {step.type === 'chord' ? (
          <ChordKeycaps labels={getChordLabels(step)} />
        ) : (
          <>
            <Badge label="Text" />
            <Text variant="code" numberOfLines={1} style={styles.fill}>
              {summarizeText(step.text)}
            </Text>
          </>
        )}
      </View>
    </>
  );
  return (
    <ReorderableRow index={index} label={name} isReadOnly={isReadOnly}>
      <StepHighlight isPlaying={isPlaying} />
      {isReadOnly ? (
        <View style={[styles.fill, styles.summary]}>{summary}</View>
      ) : (
        <>
          <Touchable
            aria-label={`Edit ${name}: ${formatStep(step)}`}
            aria-busy={isPlaying}
            borderRadius={RADIUS.keycap}
            style={styles.fill}
            contentStyle={styles.summary}
            onPress={onEdit}
          >
            {summary}
          </Touchable>
          <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
        </>
      )}
    </ReorderableRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: SPACING.small,
    paddingRight: SPACING.small,
  },
  number: { minWidth: 22 },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
