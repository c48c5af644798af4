import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChordKeycaps } from '../../components/ChordKeycaps';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import type { KeyLogEntry } from '../../services/NativeViews';
import { SPACING } from '../../theme/tokens';
import { getChordLabels, getKeyEventChord } from '../keys/chords';
import { summarizeText } from '../userKeys/summarizeText';

interface KeyLogProps {
  /** Oldest first. */
  entries: readonly KeyLogEntry[];
  emptyMessage: string;
}

export function KeyLog({ entries, emptyMessage }: KeyLogProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isLargeText = useIsLargeText();
  return (
    <View testID="keyLog" style={!isLargeText && styles.horizontalLog}>
      <Text variant="label" color="textSecondary" style={styles.title}>
        Key log
      </Text>
      {entries.length === 0 ? (
        <Text color="textSecondary" style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          fadingEdgeLength={20}
          contentContainerStyle={styles.entries}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        >
          {entries.map((entry, index) =>
            entry.type === 'key' ? (
              <ChordKeycaps key={index} labels={getChordLabels(getKeyEventChord(entry.keyCode, entry.metaState))} />
            ) : (
              <Text key={index} variant="keycap" color="textSecondary" numberOfLines={1} style={styles.textEntry}>
                {summarizeText(entry.text)}
              </Text>
            ),
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontalLog: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flexShrink: 0 },
  emptyMessage: { flexShrink: 1 },
  entries: { alignItems: 'center', gap: SPACING.gap, paddingVertical: 1 },
  textEntry: { maxWidth: 200 },
});
