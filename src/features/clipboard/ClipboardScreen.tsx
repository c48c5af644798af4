import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { PAGE_MARGINS } from '../../components/PageBody';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { LIMITS } from '../configuration/limits';
import type { Clip } from '../storedData/coreValues';
import { useCoreValue } from '../storedData/useCoreValue';
import { useUpdateCoreValue } from '../storedData/useUpdateCoreValue';
import { ClipRow } from './ClipRow';

export function ClipboardScreen(): ReactElement {
  // The core stores pinned clips first.
  const clips = useCoreValue('clipboard');
  const updateCoreValue = useUpdateCoreValue();
  const [openClip, setOpenClip] = useState<Clip | null>(null);
  const [pinnedClipToDelete, setPinnedClipToDelete] = useState<Clip | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const pinnedCount = clips.filter((clip) => clip.pinned).length;
  const unpinnedCount = clips.length - pinnedCount;

  function togglePin(clip: Clip): void {
    updateCoreValue(async (companion) => {
      const result = await companion.setClipPinned(clip.id, !clip.pinned);
      if (result === 'pinLimitReached') toast.error('Unpin an item first.');
    });
  }

  function deleteClip(clip: Clip): void {
    setPinnedClipToDelete(null);
    updateCoreValue((companion) => companion.deleteClip(clip.id));
  }

  function clearUnpinnedClips(): void {
    setIsConfirmingClear(false);
    updateCoreValue((companion) => companion.clearUnpinnedClips());
  }

  function renderClip(clip: Clip, index: number): ReactElement {
    const isFirstInGroup = clips[index - 1]?.pinned !== clip.pinned;
    const isLastInGroup = clips[index + 1]?.pinned !== clip.pinned;
    const group = clip.pinned
      ? { title: 'Pinned', detail: `${pinnedCount} of ${LIMITS.maxPinnedClipCount}` }
      : { title: 'Recent', detail: `${unpinnedCount} of ${LIMITS.maxUnpinnedClipCount}` };
    return (
      <>
        {isFirstInGroup && (
          <SectionHeader {...group} style={[styles.groupHeader, index > 0 && styles.secondGroupHeader]} />
        )}
        <CardSegment isFirst={isFirstInGroup} isLast={isLastInGroup}>
          <ClipRow
            clip={clip}
            onOpen={() => setOpenClip(clip)}
            onTogglePin={() => togglePin(clip)}
            onDelete={() => (clip.pinned ? setPinnedClipToDelete(clip) : deleteClip(clip))}
          />
        </CardSegment>
      </>
    );
  }

  if (clips.length === 0) {
    return (
      <Screen title="Clipboard">
        <EmptyState
          icon="content_paste"
          title="Your clipboard history is empty"
          description="Copy text while the keyboard is open to see it here."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Clipboard"
      isScrollable={false}
      action={
        unpinnedCount > 0 && <Button variant="text" label="Clear unpinned" onPress={() => setIsConfirmingClear(true)} />
      }
    >
      <FlashList
        data={clips}
        keyExtractor={(clip) => clip.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={PAGE_MARGINS}
        renderItem={({ item, index }) => renderClip(item, index)}
      />
      {openClip && (
        <BottomSheet isVisible title="Copied text" onDismiss={() => setOpenClip(null)}>
          <Text selectable variant="code">
            {openClip.text}
          </Text>
        </BottomSheet>
      )}
      {pinnedClipToDelete && (
        <ConfirmDialog
          isVisible
          title="Delete this pinned item?"
          message="This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteClip(pinnedClipToDelete)}
          onCancel={() => setPinnedClipToDelete(null)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingClear}
        title="Clear unpinned items?"
        message="Pinned items stay. This can’t be undone."
        confirmLabel="Clear"
        isDestructive
        onConfirm={clearUnpinnedClips}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupHeader: { marginBottom: SPACING.small },
  secondGroupHeader: { marginTop: SPACING.page },
});
