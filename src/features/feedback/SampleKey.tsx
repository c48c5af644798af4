import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

const LETTER: string = 'e';
const ACCENTED_LETTERS: readonly string[] = ['é', 'è', 'ê', 'ë'];

interface SampleKeyProps {
  hasPreview: boolean;
  longPressMs: number;
  onPressIn: () => void;
}

/** A letter key that demonstrates the feedback settings. */
export function SampleKey({ hasPreview, longPressMs, onPressIn }: SampleKeyProps): ReactElement {
  const { colors } = useTheme();
  const [popupLetters, setPopupLetters] = useState<readonly string[]>([]);
  const restingColors = { backgroundColor: colors.key, boxShadow: `0 2px 0 ${colors.keyEdge}` };
  return (
    <Card style={[styles.card, { backgroundColor: colors.keyboard }]}>
      <Pressable
        role="button"
        aria-label="Sample key"
        android_disableSound
        delayLongPress={longPressMs}
        style={({ pressed }) => [styles.key, pressed ? { backgroundColor: colors.keyPressed } : restingColors]}
        onPressIn={() => {
          onPressIn();
          if (hasPreview) setPopupLetters([LETTER]);
        }}
        onLongPress={() => setPopupLetters(ACCENTED_LETTERS)}
        onPressOut={() => setPopupLetters([])}
      >
        <Text allowFontScaling={false} style={styles.letter}>
          {LETTER}
        </Text>
      </Pressable>
      <Text color="textSecondary" style={styles.hint}>
        Tap the key to try it. Hold it for accents.
      </Text>
      {popupLetters.length > 0 && (
        <View testID="sampleKeyPopup" style={[styles.popup, { backgroundColor: colors.popup }]}>
          {popupLetters.map((letter) => (
            <Text key={letter} allowFontScaling={false} style={styles.letter}>
              {letter}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 24, paddingTop: 68, paddingBottom: 24 },
  key: { paddingHorizontal: 4, paddingVertical: 14, borderRadius: RADIUS.field },
  letter: { width: 52, fontSize: 28, lineHeight: 36, textAlign: 'center' },
  hint: { textAlign: 'center' },
  popup: {
    position: 'absolute',
    top: 10,
    flexDirection: 'row',
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    boxShadow: '0 2px 8px #00000033',
  },
});
