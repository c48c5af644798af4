import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/tokens';
import { CheckboxIndicator } from './CheckboxIndicator';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SwitchIndicator } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface RowContentProps {
  title: string;
  description?: string;
  /** Shown in a tile, unless large text needs the width. */
  icon?: IconName;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface RowProps extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  description,
  icon,
  leading,
  style,
  trailing,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const rowStyle = [
    styles.row,
    description !== undefined && styles.twoLineRow,
    isDisabled && styles.disabledRow,
    style,
  ];
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} />}
      {leading}
      <View style={styles.textColumn}>
        <Text variant="row">{title}</Text>
        {description !== undefined && <Text color="textSecondary">{description}</Text>}
      </View>
      {trailing}
    </>
  );
  if (onPress === undefined) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} contentStyle={rowStyle} onPress={onPress} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

interface NavigationRowProps extends RowContentProps {
  onPress: () => void;
}

export function NavigationRow(props: NavigationRowProps): ReactElement {
  return <Row {...props} trailing={<Icon name="chevron_right" />} />;
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...contentProps }: ToggleRowProps): ReactElement {
  return (
    <Row
      {...contentProps}
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator value={value} />}
      onPress={() => onValueChange(!value)}
    />
  );
}

export function CheckboxRow({ value, onValueChange, ...contentProps }: ToggleRowProps): ReactElement {
  return (
    <Row
      {...contentProps}
      role="checkbox"
      aria-checked={value}
      trailing={<CheckboxIndicator value={value} />}
      onPress={() => onValueChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.page,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small,
  },
  twoLineRow: { minHeight: 72, paddingVertical: SPACING.gap },
  disabledRow: { opacity: 0.45 },
  textColumn: { flex: 1 },
});
