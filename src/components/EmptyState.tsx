import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon, title, description, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View aria-live="polite" style={styles.textColumn}>
        <Text variant="subtitle" style={styles.text}>
          {title}
        </Text>
        {description !== undefined && (
          <Text color="textSecondary" style={styles.text}>
            {description}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.page, padding: 24 },
  textColumn: { width: '100%', maxWidth: 252, gap: 4 },
  text: { textAlign: 'center' },
});
