import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Trailing text, such as a count. */
  detail?: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, action, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: 4,
    marginTop: 4,
    marginBottom: -4,
  },
});
