import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SplitLine } from './SplitLine';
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
    <SplitLine style={[styles.header, style]}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      )}
      {action}
    </SplitLine>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, marginTop: 4, marginBottom: -4 },
});
