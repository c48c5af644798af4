import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { Text } from './Text';

/** An explanation outside a card, aligned with a `SectionHeader`. */
export function HintText(textProps: Omit<TextProps, 'style'>): ReactElement {
  return <Text color="textSecondary" style={styles.text} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 4 },
});
