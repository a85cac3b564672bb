import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { fontFamilies, lightTheme, type AppTheme } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { MarkerIcon } from '@/types/map';

import { CASING_COLOR } from './overlay-styles';

const MARKER_ICON_SIZE = 64;
const VIEW_BOX = '-32 -32 64 64';
const ARROW_PATH = 'M0 -8.5 L6.2 7 L0 3.8 L-6.2 7 Z';
const VEHICLE_RADIUS = 17;
const HALO_OPACITY = 0.24;
const SHADOW_COLOR = lightTheme.colors.text;

interface DiscProps {
  radius: number;
  fill: string;
  ringWidth: number;
  ringColor?: string;
  haloRadius?: number;
  arrowHeading?: number;
}

export function MarkerIconView({ icon }: { icon: MarkerIcon }): ReactElement {
  const theme = useAppTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Disc {...getDiscProps(icon, theme)} />
      {'text' in icon && (
        <Text
          allowFontScaling={false}
          style={[
            styles.text,
            (icon.kind === 'badge' || isLongText(icon.text)) && styles.smallText,
          ]}
        >
          {icon.text}
        </Text>
      )}
    </View>
  );
}

function isLongText(text: string): boolean {
  return text.length > 2;
}

function getDiscProps(icon: MarkerIcon, { colors }: AppTheme): DiscProps {
  switch (icon.kind) {
    case 'vehicle': {
      const size = icon.hasHalo ? { radius: 20, haloRadius: 32 } : { radius: VEHICLE_RADIUS };
      return { ...size, ringWidth: 3, fill: icon.color, arrowHeading: icon.heading };
    }
    case 'cluster': {
      const radius = isLongText(icon.text) ? 23 : 19;
      return { radius, haloRadius: radius + 5, ringWidth: 2, fill: colors.primary };
    }
    case 'badge':
      return { radius: 13, ringWidth: 2, fill: icon.color };
    case 'handle':
      return icon.isFilled
        ? { radius: 11, ringWidth: 3, fill: icon.color }
        : { radius: 11, ringWidth: 3, fill: CASING_COLOR, ringColor: icon.color };
  }
}

/** The shadow is a gradient, because a view capture can drop platform shadows. */
const Disc = memo(function Disc({
  radius,
  fill,
  ringWidth,
  ringColor = CASING_COLOR,
  haloRadius,
  arrowHeading,
}: DiscProps): ReactElement {
  const shadowId = useId();
  return (
    <Svg width={MARKER_ICON_SIZE} height={MARKER_ICON_SIZE} viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={shadowId}>
          <Stop offset={0.65} stopColor={SHADOW_COLOR} stopOpacity={0.28} />
          <Stop offset={1} stopColor={SHADOW_COLOR} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {haloRadius !== undefined && <Circle r={haloRadius} fill={fill} fillOpacity={HALO_OPACITY} />}
      <Circle cy={2} r={radius + 4} fill={`url(#${shadowId})`} />
      <Circle r={radius} fill={ringColor} />
      <Circle r={radius - ringWidth} fill={fill} />
      {arrowHeading !== undefined && (
        <Path
          d={ARROW_PATH}
          fill={CASING_COLOR}
          transform={`rotate(${arrowHeading}) scale(${radius / VEHICLE_RADIUS})`}
        />
      )}
    </Svg>
  );
});

const styles = StyleSheet.create({
  container: {
    width: MARKER_ICON_SIZE,
    height: MARKER_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  text: { position: 'absolute', color: CASING_COLOR, fontFamily: fontFamilies.bold, fontSize: 14 },
  smallText: { fontSize: 11 },
});
