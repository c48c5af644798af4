import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

interface AppBarProps {
  title: string;
  action?: ReactNode;
}

export function AppBar({ title, action }: AppBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.titleGroup}>
        <IconButton icon="arrow_back" label="Back" color="text" onPress={navigateBack} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // At large font sizes the action wraps onto a second line.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  titleGroup: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
});
