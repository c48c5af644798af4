import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useConfiguration } from '../configuration/ConfigurationProvider';
import { MacroSchema, type Macro } from '../configuration/schemas';
import { createKeyIdentity } from '../userKeys/createKeyIdentity';
import { useEditedKey } from '../userKeys/useEditedKey';
import { UserKeyEditor } from '../userKeys/UserKeyEditor';
import { useUserKeyRouteParams } from '../userKeys/userKeyRoutes';
import { createUniqueLabelSchema } from '../userKeys/userKeyRules';
import { MacroFields } from './MacroFields';

function MacroEditor({ keyId }: { keyId: string }): ReactElement {
  const configuration = useConfiguration();
  const editedKey = useEditedKey<Macro>(keyId, configuration.macros, () => ({
    ...createKeyIdentity(),
    label: '',
    steps: [],
  }));
  const form = useForm({
    defaultValues: { label: editedKey.key.label, steps: editedKey.key.steps },
    resolver: valibotResolver(
      v.object({ label: createUniqueLabelSchema(configuration, editedKey.key.id), steps: MacroSchema.entries.steps }),
    ),
  });
  return (
    <UserKeyEditor editedKey={editedKey} form={form} isScrollable={false}>
      <MacroFields editedKey={editedKey} />
    </UserKeyEditor>
  );
}

export function MacroScreen(): ReactElement {
  const { id } = useUserKeyRouteParams();
  return <MacroEditor key={id} keyId={id} />;
}
