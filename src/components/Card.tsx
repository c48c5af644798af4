import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded surface. */
export function Card({ style, children }: CardProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]}>{children}</View>;
}

/** A card of full-width rows, with a divider between them. */
export function RowGroup({ style, children }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.rowGroup, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends CardProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualized list. Consecutive segments look like a `RowGroup`. */
export function CardSegment({ isFirst, isLast, style, children }: CardSegmentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
      {!isLast && <Divider bold style={styles.segmentDivider} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.page, gap: SPACING.gap },
  rowGroup: { padding: 0, gap: 0, overflow: 'hidden' },
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  segmentDivider: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
