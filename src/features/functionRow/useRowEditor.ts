import { useCallback, useMemo } from 'react';

import { useConfiguration, useUpdateConfiguration } from '../configuration/ConfigurationProvider';
import { updateRow, type RowUpdate } from '../configuration/rows';
import type { Profile } from '../configuration/schemas';
import { useIsPremium } from '../premium/useIsPremium';
import { createKeyCatalog, getShownKeys, isFKey, listRowEntries, type RowEntry, type RowKey } from './rowEntries';
import { moveEntry, resetRow, setKeysVisible } from './rowUpdates';

/** Each function saves immediately and reports whether it succeeded. */
interface RowActions {
  setKeyVisible: (slotId: string, isVisible: boolean) => boolean;
  setFKeysVisible: (isVisible: boolean) => boolean;
  moveKey: (fromIndex: number, toIndex: number) => boolean;
  setPinnedKeyCount: (pinnedKeyCount: number) => boolean;
  resetKeys: () => boolean;
}

export interface RowEditor extends RowActions {
  /** Undefined for the default row. */
  profile: Profile | undefined;
  entries: RowEntry[];
  shownKeys: RowKey[];
  pinnedKeyCount: number;
}

/** Edits the default row when no profile has `requestedProfileId`. */
export function useRowEditor(requestedProfileId: string | undefined): RowEditor {
  const { defaultRow, customKeys, macros, profiles } = useConfiguration();
  const updateConfiguration = useUpdateConfiguration();
  const isPremium = useIsPremium();
  const profile = profiles.find(({ id }) => id === requestedProfileId);
  const profileId = profile?.id;
  const row = profile?.row ?? defaultRow;

  // The keys and the actions keep their identity when the row changes, so only the changed list items render again.
  const catalog = useMemo(() => createKeyCatalog({ customKeys, macros }, isPremium), [customKeys, macros, isPremium]);
  const saveRow = useCallback(
    (update: RowUpdate) => updateConfiguration((configuration) => updateRow(configuration, profileId, update)),
    [updateConfiguration, profileId],
  );
  const actions = useMemo(
    (): RowActions => ({
      setKeyVisible: (slotId, isVisible) =>
        saveRow((current) => setKeysVisible(current, catalog, (key) => key.slotId === slotId, isVisible)),
      setFKeysVisible: (isVisible) => saveRow((current) => setKeysVisible(current, catalog, isFKey, isVisible)),
      moveKey: (fromIndex, toIndex) => saveRow((current) => moveEntry(current, catalog, fromIndex, toIndex)),
      setPinnedKeyCount: (pinnedKeyCount) => saveRow((current) => ({ ...current, pinnedKeyCount })),
      resetKeys: () => saveRow(resetRow),
    }),
    [saveRow, catalog],
  );

  const entries = useMemo(() => listRowEntries(row, catalog), [row, catalog]);
  return { ...actions, profile, entries, shownKeys: getShownKeys(entries), pinnedKeyCount: row.pinnedKeyCount };
}
