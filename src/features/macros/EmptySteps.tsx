import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';

export function EmptySteps({ error }: { error: string | undefined }): ReactElement {
  const { colors } = useTheme();
  const hasError = error !== undefined;
  return (
    <Card style={[styles.card, { borderColor: hasError ? colors.error : colors.surface }]}>
      <Text variant="subtitle" style={styles.text}>
        Add your first step.
      </Text>
      <Text aria-live="polite" color={hasError ? 'error' : 'textSecondary'} style={styles.text}>
        {error ?? 'One key combo makes a shortcut key. Several steps play in order.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, borderWidth: 2, paddingVertical: 24 },
  text: { alignSelf: 'center', maxWidth: 260, textAlign: 'center' },
});
