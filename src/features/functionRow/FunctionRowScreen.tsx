import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ReorderableList } from '../../components/reorder/ReorderableList';
import { Screen } from '../../components/Screen';
import { AddUserKeyButtons } from '../userKeys/AddUserKeyButtons';
import { EdgeFade } from './EdgeFade';
import { RowEntryItem } from './RowEntryItem';
import { RowListHeader } from './RowListHeader';
import { RowStrip } from './RowStrip';
import { useRowEditor } from './useRowEditor';

/** In list heights. Every mounted row reacts to a drag, and the default of 21 mounts over 200 of them. */
const LIST_WINDOW_SIZE: number = 5;

export function FunctionRowScreen(): ReactElement {
  const { profileId } = useLocalSearchParams<{ profileId?: string }>();
  const editor = useRowEditor(profileId);
  const { profile, entries, shownKeys, pinnedKeyCount } = editor;
  const pinnedKeys = shownKeys.slice(0, pinnedKeyCount);
  const [isResetDialogVisible, setIsResetDialogVisible] = useState(false);

  function confirmReset(): void {
    setIsResetDialogVisible(false);
    if (editor.resetKeys()) toast.success('Function row reset');
  }

  return (
    <Screen
      title="Function row"
      isScrollable={false}
      action={<Button variant="text" label="Reset to default" onPress={() => setIsResetDialogVisible(true)} />}
      header={<RowStrip key={profile?.id} shownKeys={shownKeys} pinnedKeyCount={pinnedKeyCount} />}
      footer={<AddUserKeyButtons profileId={profile?.id} />}
    >
      <ReorderableList
        key={profile?.id}
        data={entries}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={(entry) => entry.key.slotId}
        ListHeaderComponent={<RowListHeader editor={editor} />}
        renderItem={({ item, index }) => (
          <RowEntryItem
            rowKey={item.key}
            index={index}
            isVisible={item.isVisible}
            isPinned={pinnedKeys.includes(item.key)}
            onVisibilityChange={editor.setKeyVisible}
          />
        )}
        onMove={editor.moveKey}
      />
      <EdgeFade edge="bottom" color="background" />
      <ConfirmDialog
        isVisible={isResetDialogVisible}
        title={profile ? `Reset the ${profile.name} row?` : 'Reset the function row?'}
        message="All built-in keys show again in their original order, with none pinned. Your custom keys and macros are kept and move to the end."
        confirmLabel="Reset"
        onConfirm={confirmReset}
        onCancel={() => setIsResetDialogVisible(false)}
      />
    </Screen>
  );
}
