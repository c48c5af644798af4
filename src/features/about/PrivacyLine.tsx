import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

/** The last child of a screen; it sits at the bottom when the content is short. */
export function PrivacyLine(): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="verified_user" size={18} />
      <Text color="textSecondary" style={styles.text}>
        What you type stays on this device.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    marginTop: 'auto',
    paddingTop: SPACING.small,
  },
  text: { flexShrink: 1 },
});
