import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { Banner } from '../../components/Banner';
import { FormTextField } from '../../components/FormTextField';
import { Keycap } from '../../components/Keycap';
import { LIMITS } from '../configuration/limits';
import type { EditedKey } from './useEditedKey';
import { USER_KEY_KINDS } from './userKeyKinds';
import type { UserKey } from './userKeyRules';

interface LabelFieldProps extends Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  editedKey: EditedKey<UserKey>;
}

/** The first field of a `UserKeyEditor`. It previews a macro's keycap; a custom key has `CustomKeyPreview`. */
export function LabelField({ editedKey, ...inputProps }: LabelFieldProps): ReactElement {
  const { control } = useFormContext<Pick<UserKey, 'label'>>();
  const label = useWatch({ control, name: 'label' }).trim();
  const { title, premiumRule } = USER_KEY_KINDS[editedKey.kind];
  return (
    <>
      {editedKey.isLocked && (
        <Banner icon="lock-fill" title={`This ${title.toLowerCase()} is locked`} description={premiumRule} />
      )}
      <FormTextField
        {...inputProps}
        control={control}
        name="label"
        label="Label"
        isMonospace
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={editedKey.isLocked}
        maxCharacterCount={LIMITS.maxLabelLength}
        trailing={editedKey.kind === 'macro' && label !== '' && <Keycap label={label} variant="custom" />}
      />
    </>
  );
}
