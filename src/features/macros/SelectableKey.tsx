import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP, RADIUS, type ColorToken } from '../../theme/tokens';

type KeyColors = Record<'fill' | 'outline' | 'content', ColorToken>;

function getKeyColors(isSelected: boolean, isModifier: boolean, isDark: boolean): KeyColors {
  if (isSelected && isModifier) return { fill: 'modifier', outline: 'modifierOutline', content: 'onModifier' };
  if (isSelected) return { fill: 'primary', outline: 'primary', content: 'onPrimary' };
  const fill = isDark ? 'key' : 'keyboard';
  return { fill, outline: fill, content: 'text' };
}

interface SelectableKeyProps {
  label: string;
  accessibilityLabel?: string;
  /** Drawn small in the top corner. */
  hint?: string;
  /** A modifier is a checkbox; any other key is a radio button. */
  isModifier?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableKey({
  label,
  accessibilityLabel = label,
  hint,
  isModifier = false,
  isSelected,
  onPress,
}: SelectableKeyProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { fill, outline, content } = getKeyColors(isSelected, isModifier, isDark);
  return (
    <Touchable
      role={isModifier ? 'checkbox' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      borderRadius={RADIUS.keycap}
      style={[{ backgroundColor: colors[fill], boxShadow: `0 1px 0 ${colors.keyEdge}` }, isModifier && styles.modifier]}
      contentStyle={[styles.content, { borderColor: colors[outline] }]}
      onPress={onPress}
    >
      <Text variant="code" color={content}>
        {label}
      </Text>
      {hint !== undefined && (
        <Text
          variant="caption"
          color={isSelected ? content : 'textSecondary'}
          allowFontScaling={false}
          style={styles.hint}
        >
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  modifier: { flexGrow: 1, minWidth: 64 },
  content: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 2,
    borderRadius: RADIUS.keycap,
  },
  hint: { position: 'absolute', top: 0, right: 3 },
});
