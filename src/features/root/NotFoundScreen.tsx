import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found" footer={<Button label="Go to Home" onPress={() => router.dismissTo('/')} />}>
      <EmptyState icon="search_off" title="This screen doesn’t exist" description="The link may be out of date." />
    </Screen>
  );
}
