import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

interface TouchableProps extends Omit<TouchableRippleProps, 'style' | 'children'> {
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with a ripple. Android clips a ripple to rounded corners only through a parent view. */
export function Touchable({
  borderRadius,
  style,
  contentStyle,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  return (
    <View style={[styles.clip, { borderRadius }, style]}>
      <TouchableRipple role="button" style={styles.fill} {...rippleProps}>
        <View style={[styles.fill, contentStyle]}>{children}</View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  fill: { flexGrow: 1 },
});
