import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '../../components/Icon';
import { Keycap, type KeycapVariant } from '../../components/Keycap';
import type { RowKey } from './rowEntries';

interface RowKeycapProps {
  rowKey: RowKey;
  builtinVariant?: KeycapVariant;
  style?: StyleProp<ViewStyle>;
}

export function RowKeycap({ rowKey, builtinVariant = 'builtin', style }: RowKeycapProps): ReactElement {
  return (
    <Keycap
      label={rowKey.label}
      icon={rowKey.icon as IconName | undefined}
      isModifier={rowKey.isModifier}
      variant={rowKey.kind === 'builtin' ? builtinVariant : 'custom'}
      style={style}
    />
  );
}
