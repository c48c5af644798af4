import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import pathDataByName from '../../modules/keyboard/assets/icons.json';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../theme/tokens';

export type IconName = keyof typeof pathDataByName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control supplies the accessibility label. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 -960 960 960">
        <Path d={pathDataByName[name]} fill={colors[color]} />
      </Svg>
    </View>
  );
}
