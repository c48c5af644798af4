import type { ReactElement } from 'react';

import { Tile } from '../../components/IconTile';
import { Text } from '../../components/Text';

/** The first letter of an app's name. */
export function AppTile({ label }: { label: string }): ReactElement {
  const [initial = ''] = label;
  return (
    <Tile fill="divider">
      <Text aria-hidden variant="subtitle" color="textSecondary" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Tile>
  );
}
