import { useState, type ReactElement } from 'react';

import { RowGroup } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { formatCount } from '../../components/formatCount';
import { CheckboxRow } from '../../components/Row';
import { useTheme } from '../../theme/ThemeProvider';
import { useConfiguration, useUpdateConfiguration } from '../configuration/ConfigurationProvider';
import type { Profile } from '../configuration/schemas';
import { deleteProfile, listExclusiveMacros } from './profileUpdates';

interface DeleteProfileButtonProps {
  profile: Profile;
  onDeleted: () => void;
}

/** Also offers to delete the macros that only `profile` shows, such as those that its preset created. */
export function DeleteProfileButton({ profile, onDeleted }: DeleteProfileButtonProps): ReactElement {
  const { colors } = useTheme();
  const configuration = useConfiguration();
  const updateConfiguration = useUpdateConfiguration();
  const [shouldDeleteMacros, setShouldDeleteMacros] = useState(false);
  const macros = listExclusiveMacros(configuration, profile);

  function confirmDeletion(): void {
    if (updateConfiguration((current) => deleteProfile(current, profile.id, shouldDeleteMacros ? macros : [])))
      onDeleted();
  }

  return (
    <DeleteButton itemName={profile.name} message="Its apps go back to the default row." onDelete={confirmDeletion}>
      {macros.length > 0 && (
        <RowGroup style={{ backgroundColor: colors.background }}>
          <CheckboxRow
            title={`Also delete ${formatCount(macros.length, 'macro')} that no other row shows`}
            value={shouldDeleteMacros}
            onValueChange={setShouldDeleteMacros}
          />
        </RowGroup>
      )}
    </DeleteButton>
  );
}
