import { useId, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { fontFamilies, lightTheme, type AppTheme } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { MarkerIcon } from '@/types/map';

import { CASING_COLOR } from './overlay-styles';

export const MARKER_ICON_SIZE = 64;
const VIEW_BOX = '-32 -32 64 64';
const ARROW_PATH = 'M0 -8.5 L6.2 7 L0 3.8 L-6.2 7 Z';
const HALO_ARROW_SCALE = 1.18;
const HALO_OPACITY = 0.24;
const SHADOW_COLOR = lightTheme.colors.text;

interface DiscStyle {
  radius: number;
  fill: string;
  ringColor: string;
  ringWidth: number;
  haloRadius?: number;
  text?: string;
  fontSize?: number;
}

/** The shadow is a gradient, because a view capture drops platform shadows. */
export function MarkerIconView({ icon }: { icon: MarkerIcon }): ReactElement {
  const shadowId = useId();
  const disc = getDiscStyle(icon, useAppTheme());

  return (
    <View style={styles.container}>
      <Svg width={MARKER_ICON_SIZE} height={MARKER_ICON_SIZE} viewBox={VIEW_BOX}>
        <Defs>
          <RadialGradient id={shadowId}>
            <Stop offset={0.65} stopColor={SHADOW_COLOR} stopOpacity={0.28} />
            <Stop offset={1} stopColor={SHADOW_COLOR} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {disc.haloRadius !== undefined && (
          <Circle r={disc.haloRadius} fill={disc.fill} fillOpacity={HALO_OPACITY} />
        )}
        <Circle cy={2} r={disc.radius + 4} fill={`url(#${shadowId})`} />
        <Circle r={disc.radius} fill={disc.ringColor} />
        <Circle r={disc.radius - disc.ringWidth} fill={disc.fill} />
        {icon.kind === 'vehicle' && (
          <Path
            d={ARROW_PATH}
            fill={CASING_COLOR}
            transform={`rotate(${icon.heading}) scale(${icon.hasHalo ? HALO_ARROW_SCALE : 1})`}
          />
        )}
      </Svg>
      {disc.text !== undefined && (
        <Text allowFontScaling={false} style={[styles.text, { fontSize: disc.fontSize }]}>
          {disc.text}
        </Text>
      )}
    </View>
  );
}

function getDiscStyle(icon: MarkerIcon, { colors }: AppTheme): DiscStyle {
  const ring = { ringColor: CASING_COLOR, ringWidth: 3 };
  const thinRing = { ringColor: CASING_COLOR, ringWidth: 2 };
  switch (icon.kind) {
    case 'vehicle':
      return icon.hasHalo
        ? { ...ring, radius: 20, fill: icon.color, haloRadius: 32 }
        : { ...ring, radius: 17, fill: icon.color };
    case 'cluster': {
      const radius = icon.count < 1000 ? 19 : 22;
      const text = String(icon.count);
      const fill = colors.primary;
      return { ...thinRing, radius, fill, haloRadius: radius + 5, text, fontSize: 14 };
    }
    case 'badge':
      return { ...thinRing, radius: 13, fill: icon.color, text: icon.text, fontSize: 11 };
    case 'handle':
      return icon.isFilled
        ? { ...ring, radius: 11, fill: icon.color }
        : { ...ring, radius: 11, fill: CASING_COLOR, ringColor: icon.color };
  }
}

const styles = StyleSheet.create({
  container: {
    width: MARKER_ICON_SIZE,
    height: MARKER_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  text: { position: 'absolute', color: CASING_COLOR, fontFamily: fontFamilies.bold },
});
