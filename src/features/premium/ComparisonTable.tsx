import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { SPACING, type ColorToken } from '../../theme/tokens';
import { LANGUAGES } from '../configuration/languages';
import { LIMITS } from '../configuration/limits';

const PLAN_COLUMNS_WIDTH_SP: number = 132;

/** Whether a plan includes a feature, or its limit. */
type Allowance = boolean | number;

const FEATURES: readonly { name: string; free: Allowance; premium: Allowance }[] = [
  { name: `Function keys, ${LANGUAGES.length} languages`, free: true, premium: true },
  { name: 'Custom keys', free: LIMITS.freeCustomKeyCount, premium: LIMITS.maxUserKeyCount },
  { name: 'Macros', free: false, premium: true },
];

function describeAllowance(allowance: Allowance): string {
  if (typeof allowance === 'number') return `up to ${allowance}`;
  return allowance ? 'included' : 'not included';
}

function renderCell(value: Allowance | string, color: ColorToken): ReactElement {
  if (value === true) return <Icon name="check" size={20} color={color} />;
  return (
    <Text variant="label" color={color}>
      {value === false ? '–' : value}
    </Text>
  );
}

interface TableRowProps {
  name?: string;
  free: Allowance | string;
  premium: Allowance | string;
  accessibilityLabel: string;
}

function TableRow({ name, free, premium, accessibilityLabel }: TableRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isHorizontal = !useIsLargeText();
  return (
    <View accessible aria-label={accessibilityLabel} style={isHorizontal && styles.horizontal}>
      <View style={isHorizontal && styles.nameColumn}>{name && <Text>{name}</Text>}</View>
      <View style={[styles.horizontal, isHorizontal && { width: PLAN_COLUMNS_WIDTH_SP * fontScale }]}>
        <View style={styles.planColumn}>{renderCell(free, 'text')}</View>
        <View style={styles.planColumn}>{renderCell(premium, 'primary')}</View>
      </View>
    </View>
  );
}

export function ComparisonTable(): ReactElement {
  return (
    <Card style={styles.table}>
      <TableRow free="Free" premium="Premium" accessibilityLabel="Free and Premium compared" />
      {FEATURES.map((feature) => (
        <TableRow
          key={feature.name}
          {...feature}
          accessibilityLabel={`${feature.name}. Free: ${describeAllowance(feature.free)}. Premium: ${describeAllowance(feature.premium)}.`}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.page },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  nameColumn: { flex: 1 },
  planColumn: { flex: 1, alignItems: 'center' },
});
