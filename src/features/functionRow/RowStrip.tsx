import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { EdgeFade } from './EdgeFade';
import type { RowKey } from './rowEntries';
import { RowKeycap } from './RowKeycap';
import { useScrollIndicator } from './useScrollIndicator';

const STRIP_HEIGHT_DP: number = 48;

function StripKey({ rowKey }: { rowKey: RowKey }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <RowKeycap
        rowKey={rowKey}
        builtinVariant="functionRow"
        style={[
          rowKey.isModifier && styles.modifierKey,
          rowKey.icon !== undefined && styles.iconKey,
          rowKey.kind !== 'builtin' && { borderWidth: 1, borderColor: colors.primary },
        ]}
      />
    </View>
  );
}

function renderStripKey({ item }: ListRenderItemInfo<RowKey>): ReactElement {
  return <StripKey rowKey={item} />;
}

interface RowStripProps {
  shownKeys: readonly RowKey[];
  pinnedKeyCount: number;
}

/** The function row as the keyboard shows it. */
export function RowStrip({ shownKeys, pinnedKeyCount }: RowStripProps): ReactElement {
  const { colors } = useTheme();
  const { listProps, onViewportLayout, thumbStyle } = useScrollIndicator();
  const stripStyle = [styles.strip, { backgroundColor: colors.functionRow }];
  if (shownKeys.length === 0) {
    return (
      <View style={stripStyle}>
        <Text color="textSecondary" style={styles.emptyMessage}>
          All keys are hidden. Turn one on to show it.
        </Text>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label="Preview of the function row" style={stripStyle}>
      {pinnedKeyCount > 0 && (
        <>
          {shownKeys.slice(0, pinnedKeyCount).map((key) => (
            <StripKey key={key.slotId} rowKey={key} />
          ))}
          <View style={[styles.pinDivider, { backgroundColor: colors.outline }]} />
        </>
      )}
      <View style={styles.scrollingKeys} onLayout={onViewportLayout}>
        <FlashList
          {...listProps}
          horizontal
          showsHorizontalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          data={shownKeys.slice(pinnedKeyCount)}
          keyExtractor={(key) => key.slotId}
          renderItem={renderStripKey}
          contentContainerStyle={styles.scrollContent}
        />
        <EdgeFade edge="right" color="functionRow" />
        <Animated.View style={[styles.thumb, { backgroundColor: colors.outline }, thumbStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: STRIP_HEIGHT_DP, flexDirection: 'row', alignItems: 'center', paddingLeft: 2, overflow: 'hidden' },
  scrollingKeys: { flex: 1, height: STRIP_HEIGHT_DP },
  scrollContent: { paddingRight: SPACING.page },
  thumb: { position: 'absolute', bottom: 1, height: 2, borderRadius: 1 },
  cell: { height: STRIP_HEIGHT_DP, justifyContent: 'center', paddingHorizontal: 2 },
  modifierKey: { minWidth: 54 },
  iconKey: { minWidth: 40 },
  pinDivider: { width: 1, height: 24, marginHorizontal: 3 },
  emptyMessage: { flex: 1, textAlign: 'center', paddingHorizontal: SPACING.page, paddingVertical: 4 },
});
