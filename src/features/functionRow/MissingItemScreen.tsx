import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** The target of a link to a custom key, macro or profile that does not exist. */
export function MissingItemScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen
      title={title}
      footer={<Button label="Go to the function row" onPress={() => router.dismissTo('/function-row')} />}
    >
      <EmptyState
        icon="search_off"
        title={`${title} not found`}
        description="It may have been deleted or replaced by a backup."
      />
    </Screen>
  );
}
