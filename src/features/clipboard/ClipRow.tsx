import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import type { Clip } from '../storedData/coreValues';

/** More than three lines can show. Android lays out the whole string even when `numberOfLines` truncates it. */
const MAX_PREVIEW_LENGTH: number = 400;
const MAX_SPOKEN_LENGTH: number = 40;

const TIME_FORMAT: Intl.DateTimeFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

interface ClipRowProps {
  clip: Clip;
  onOpen: () => void;
  onTogglePin: () => void;
  onDelete: () => void;
}

export function ClipRow({ clip, onOpen, onTogglePin, onDelete }: ClipRowProps): ReactElement {
  const previewText = clip.text.trim().slice(0, MAX_PREVIEW_LENGTH) || 'Blank text';
  const spokenText = previewText.slice(0, MAX_SPOKEN_LENGTH);
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Shows the full text"
        style={styles.preview}
        contentStyle={styles.previewContent}
        onPress={onOpen}
      >
        <Text variant="row" numberOfLines={3}>
          {previewText}
        </Text>
        <Text variant="caption" color="textSecondary">
          {TIME_FORMAT.format(clip.copiedAt)}
        </Text>
      </Touchable>
      {clip.pinned ? (
        <IconButton icon="keep-fill" color="primary" label={`Unpin ${spokenText}`} onPress={onTogglePin} />
      ) : (
        <IconButton icon="keep" label={`Pin ${spokenText}`} onPress={onTogglePin} />
      )}
      <IconButton icon="delete" label={`Delete ${spokenText}`} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  preview: { flex: 1 },
  previewContent: { gap: 4, paddingLeft: SPACING.page, paddingVertical: SPACING.gap },
});
