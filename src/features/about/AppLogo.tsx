import type { ReactElement } from 'react';

import { Tile } from '../../components/IconTile';
import { Text } from '../../components/Text';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Tile fill="primary" size={size}>
      <Text aria-hidden variant="logo" color="onPrimary" allowFontScaling={false} style={{ fontSize: size * 0.45 }}>
        Fn
      </Text>
    </Tile>
  );
}
