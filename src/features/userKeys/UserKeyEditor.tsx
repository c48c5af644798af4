import { router } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigateBack';
import { Screen } from '../../components/Screen';
import { useIsCompactHeight } from '../../components/useIsCompactHeight';
import { SPACING } from '../../theme/tokens';
import { useUpdateConfiguration } from '../configuration/ConfigurationProvider';
import type { ConfigurationUpdate } from '../configuration/configurationStore';
import { MissingItemScreen } from '../functionRow/MissingItemScreen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import type { EditedKey } from './useEditedKey';
import { USER_KEY_KINDS } from './userKeyKinds';
import { useUserKeyRouteParams } from './userKeyRoutes';
import { USER_KEY_LIMIT_MESSAGE, type UserKey } from './userKeyRules';
import { deleteUserKey, saveUserKey } from './userKeyUpdates';

interface UserKeyEditorProps<Values extends FieldValues> {
  editedKey: EditedKey<UserKey & Values>;
  form: UseFormReturn<Values>;
  isScrollable?: boolean;
  /** The fields of `form`. */
  children: ReactNode;
}

/** What the custom key and macro editors share: saving, deleting, leaving, and the states that have no form. */
export function UserKeyEditor<Values extends FieldValues>({
  editedKey,
  form,
  isScrollable,
  children,
}: UserKeyEditorProps<Values>): ReactElement {
  const { kind, status, key, isLocked } = editedKey;
  const { profileId } = useUserKeyRouteParams();
  const { isDirty } = useFormState({ control: form.control });
  const updateConfiguration = useUpdateConfiguration();
  const isCompact = useIsCompactHeight();
  const [isFinished, setIsFinished] = useState(false);

  // Navigating in an effect lets UnsavedChangesGuard deactivate first.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function finishEditing(update: ConfigurationUpdate, successMessage: string): void {
    if (isFinished || !updateConfiguration(update)) return;
    toast.success(successMessage);
    setIsFinished(true);
  }

  function saveKey(values: Values): void {
    const savedKey: UserKey = { ...key, ...values };
    finishEditing(
      (configuration) => saveUserKey(configuration, savedKey, profileId),
      status === 'new' ? `Added “${savedKey.label}” to the function row` : `Saved “${savedKey.label}”`,
    );
  }

  function deleteKey(): void {
    finishEditing((configuration) => deleteUserKey(configuration, key), `Deleted “${key.label}”`);
  }

  const { title: kindTitle, premiumRule } = USER_KEY_KINDS[kind];
  const title = `${status === 'stored' ? 'Edit' : 'New'} ${kind === 'macro' ? 'macro' : 'key'}`;
  const unlockButton = <Button label="Unlock with Premium" onPress={() => router.navigate('/premium')} />;

  if (status === 'notFound') return <MissingItemScreen title={kindTitle} />;
  if (status === 'limitReached') {
    return (
      <Screen title={title} footer={<Button label="Go back" onPress={navigateBack} />}>
        <EmptyState
          icon="info"
          title="No room for another key"
          description={`${USER_KEY_LIMIT_MESSAGE} Delete one to add another.`}
        />
      </Screen>
    );
  }
  if (status === 'new' && isLocked) {
    return (
      <Screen title={title} footer={unlockButton}>
        <EmptyState icon="workspace_premium" title="This needs Premium" description={premiumRule} />
      </Screen>
    );
  }

  // At a compact height, a footer would leave no room for the focused field.
  const isSaveInAppBar = isCompact && !isLocked;
  const saveButton = (
    <Button
      label="Save"
      style={isSaveInAppBar && styles.appBarButton}
      onPress={() => void form.handleSubmit(saveKey)()}
    />
  );
  const actions = (
    <View style={styles.actions}>
      {status === 'stored' && (
        <DeleteButton
          itemName={key.label}
          message="It’s removed from every row. This can’t be undone."
          onDelete={deleteKey}
        />
      )}
      {isSaveInAppBar && saveButton}
    </View>
  );
  return (
    <Screen
      title={isLocked ? kindTitle : title}
      isScrollable={isScrollable}
      action={actions}
      footer={!isSaveInAppBar && (isLocked ? unlockButton : saveButton)}
    >
      <FormProvider {...form}>{children}</FormProvider>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  appBarButton: { minWidth: 60, marginRight: SPACING.gap },
});
