import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useConfiguration } from '../configuration/ConfigurationProvider';
import { CustomKeySchema } from '../configuration/schemas';
import { createKeyIdentity } from '../userKeys/createKeyIdentity';
import { LabelField } from '../userKeys/LabelField';
import { OutputTextField } from '../userKeys/OutputTextField';
import { useEditedKey } from '../userKeys/useEditedKey';
import { UserKeyEditor } from '../userKeys/UserKeyEditor';
import { useUserKeyRouteParams } from '../userKeys/userKeyRoutes';
import { createUniqueLabelSchema } from '../userKeys/userKeyRules';
import { CustomKeyPreview } from './CustomKeyPreview';

function CustomKeyEditor({ keyId }: { keyId: string }): ReactElement {
  const configuration = useConfiguration();
  const editedKey = useEditedKey(keyId, configuration.customKeys, () => ({
    ...createKeyIdentity(),
    label: '',
    output: '',
  }));
  const form = useForm({
    defaultValues: { label: editedKey.key.label, output: editedKey.key.output },
    resolver: valibotResolver(
      v.object({
        label: createUniqueLabelSchema(configuration, editedKey.key.id),
        output: CustomKeySchema.entries.output,
      }),
    ),
  });
  const [label, output] = useWatch({ control: form.control, name: ['label', 'output'] });
  return (
    <UserKeyEditor editedKey={editedKey} form={form}>
      <CustomKeyPreview label={label} output={output} />
      <LabelField
        editedKey={editedKey}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('output')}
      />
      <OutputTextField control={form.control} name="output" readOnly={editedKey.isLocked} />
    </UserKeyEditor>
  );
}

export function CustomKeyScreen(): ReactElement {
  const { id } = useUserKeyRouteParams();
  return <CustomKeyEditor key={id} keyId={id} />;
}
