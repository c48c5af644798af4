import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';

/** Puts its children at opposite ends of a line, and wraps them when they do not fit. */
export function SplitLine({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.line, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    rowGap: 4,
  },
});
