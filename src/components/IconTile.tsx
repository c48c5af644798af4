import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { COLORS_BY_TONE, type Tone } from './tones';

const DEFAULT_SIZE_DP: number = 40;

interface TileProps {
  fill: ColorToken;
  size?: number;
  children: ReactNode;
}

/** A rounded square that centers `children`. */
export function Tile({ fill, size = DEFAULT_SIZE_DP, children }: TileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] }]}>
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = DEFAULT_SIZE_DP }: IconTileProps): ReactElement {
  const { fill, content } = COLORS_BY_TONE[tone];
  return (
    <Tile fill={fill} size={size}>
      <Icon name={icon} size={size * 0.55} color={content} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
