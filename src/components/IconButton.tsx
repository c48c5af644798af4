import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_DP, type ColorToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorToken;
  onPress: () => void;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      borderRadius={MIN_TOUCH_TARGET_DP / 2}
      contentStyle={styles.content}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { width: MIN_TOUCH_TARGET_DP, height: MIN_TOUCH_TARGET_DP, alignItems: 'center', justifyContent: 'center' },
});
