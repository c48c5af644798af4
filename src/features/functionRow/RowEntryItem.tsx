import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ReorderableRow } from '../../components/reorder/ReorderableRow';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { USER_KEY_KINDS } from '../userKeys/userKeyKinds';
import { openUserKeyEditor } from '../userKeys/userKeyRoutes';
import { getKeyName, type RowKey } from './rowEntries';
import { RowKeycap } from './RowKeycap';

function PinMark({ keyName }: { keyName: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`${keyName} is pinned`}
      style={[styles.pinMark, { backgroundColor: colors.primary }]}
    >
      <Icon name="keep-fill" size={13} color="onPrimary" />
    </View>
  );
}

interface RowEntryItemProps {
  rowKey: RowKey;
  index: number;
  isVisible: boolean;
  isPinned: boolean;
  onVisibilityChange: (slotId: string, isVisible: boolean) => void;
}

export const RowEntryItem = memo(function RowEntryItem({
  rowKey,
  index,
  isVisible,
  isPinned,
  onVisibilityChange,
}: RowEntryItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { kind, refId, slotId, description, isLocked } = rowKey;
  const name = getKeyName(rowKey);
  const summaryStyle = [styles.summary, isLargeText ? styles.stackedSummary : styles.horizontalSummary];
  const summary = (
    <>
      <View>
        <RowKeycap rowKey={rowKey} style={styles.keycap} />
        {isPinned && <PinMark keyName={name} />}
      </View>
      <View style={isLargeText ? styles.stackedText : styles.fill}>
        <Text
          variant="row"
          color={isVisible && !isLocked ? 'text' : 'textSecondary'}
          numberOfLines={isLargeText || kind === 'builtin' ? 2 : 1}
        >
          {description}
        </Text>
        {kind !== 'builtin' && (
          <Text variant="caption" color="textSecondary">
            {USER_KEY_KINDS[kind].title}
          </Text>
        )}
      </View>
      {isLocked && <Badge icon="lock-fill" label="Premium" />}
    </>
  );
  return (
    <ReorderableRow index={index} label={name}>
      {kind === 'builtin' ? (
        <View style={[styles.fill, summaryStyle]}>{summary}</View>
      ) : (
        <Touchable
          aria-label={isLocked ? `View ${name}, needs Premium` : `Edit ${name}`}
          accessibilityHint={description}
          borderRadius={RADIUS.keycap}
          style={styles.fill}
          contentStyle={summaryStyle}
          onPress={() => openUserKeyEditor(kind, refId)}
        >
          {summary}
        </Touchable>
      )}
      {!isLocked && (
        <View style={styles.switch}>
          <Switch
            label={`Show ${name}`}
            value={isVisible}
            onValueChange={(value) => onVisibilityChange(slotId, value)}
          />
        </View>
      )}
    </ReorderableRow>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { minHeight: 56, paddingRight: SPACING.gap, paddingVertical: SPACING.small },
  horizontalSummary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  stackedSummary: { alignItems: 'flex-start', gap: 4 },
  stackedText: { alignSelf: 'stretch' },
  // Eight monospace characters fit, so the descriptions align.
  keycap: { minWidth: 72, paddingHorizontal: 4 },
  pinMark: { position: 'absolute', top: -6, right: -6, padding: 3, borderRadius: RADIUS.card },
  switch: { paddingRight: SPACING.page },
});
