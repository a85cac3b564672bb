import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Defaults to `size`. */
  width?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = sizes.tile,
  width = size,
  isRound = false,
}: IconTileProps) {
  const backgroundColor = useAppTheme().tones[tone].tint;
  const borderRadius = isRound ? radii.round : radii.tile;
  return (
    <View style={[styles.tile, { width, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
