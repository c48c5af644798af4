import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Keycap } from '../../components/Keycap';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import type { CustomKey } from '../configuration/schemas';
import { summarizeText } from '../userKeys/summarizeText';

export function CustomKeyPreview({ label, output }: Pick<CustomKey, 'label' | 'output'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Keycap label={label.trim() || '…'} variant="illustration" size="large" style={styles.content} />
      <Icon name="arrow_forward" size={20} color="onPrimaryContainer" />
      <Text
        variant={output === '' ? 'row' : 'code'}
        color="onPrimaryContainer"
        numberOfLines={output === '' ? undefined : 1}
        style={[styles.content, styles.output]}
      >
        {summarizeText(output) || 'Any text, symbol or emoji'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', paddingBottom: 20 },
  content: { maxWidth: '100%' },
  output: { textAlign: 'center' },
});
