import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { DiscardDialog } from '../../components/DiscardDialog';

/** Asks before the screen is removed by the app bar, Android's back gesture or any other navigation. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) navigation.dispatch(blockedAction);
  }

  return (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
