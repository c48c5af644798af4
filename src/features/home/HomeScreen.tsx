import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TestField } from '../testField/TestField';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <Card>
        <TestField placeholder="Try your keyboard here" emptyLogMessage="Shortcuts you press show up here." />
      </Card>
    </Screen>
  );
}
