import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { radii } from '@/constants/theme';
import { makeStyles, useAppTheme } from '@/hooks/use-app-theme';
import { useIsOffline } from '@/hooks/use-is-offline';
import { buildImageSource } from '@/services/api-client';

export const FULL_PHOTO_ASPECT_RATIO = 2.04;
export const ROW_PHOTO_WIDTH = 52;

const FADE_DURATION_MS = 150;
const VAN_BODY_PATH =
  'M16 16h29c2 0 3.4.9 4.4 2.5l4.4 7.5 3.8 1.4c1.5.6 2.4 1.8 2.4 3.4V37a2 2 0 0 1-2 2H14a2 2 0 0 1-2-2V20a4 4 0 0 1 4-4Z';
const VAN_WINDOW_PATH = 'M40 19.5h4.8c.8 0 1.4.4 1.8 1l3.4 6H40Z';
const WHEEL_CENTERS_X = [22, 50];

function VanSilhouette() {
  const { colors } = useAppTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 72 56" opacity={0.4}>
      <Path d={VAN_BODY_PATH} fill={colors.brand} />
      <Path d={VAN_WINDOW_PATH} fill={colors.brandContainer} />
      {WHEEL_CENTERS_X.map((centerX) => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={39}
          r={5}
          fill={colors.brand}
          stroke={colors.brandContainer}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

type PhotoSize = 'list' | 'full';

/** The image cache is keyed by URL alone, so a photo that has loaded once also loads offline. */
function PhotoLayer({ photoUrl, size }: { photoUrl: string; size: PhotoSize }) {
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);
  // `photoUrl` always has a query string, which holds the photo's version.
  const source = useMemo(() => buildImageSource(`${photoUrl}&size=${size}`), [photoUrl, size]);

  return (
    <Image
      // The image does not retry a failed request, so it is remounted when the connection returns.
      key={String(hasFailed && isOffline)}
      source={source}
      recyclingKey={photoUrl}
      cachePolicy="memory-disk"
      contentFit="cover"
      transition={FADE_DURATION_MS}
      onLoad={() => setHasFailed(false)}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface VehiclePhotoProps {
  photoUrl: string | null | undefined;
  /** `full` is drawn over `list`, which is usually cached and so shows at once, and offline. */
  size?: PhotoSize;
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** The silhouette shows while the photo loads, if loading fails, and if there is no photo. */
export function VehiclePhoto({
  photoUrl,
  size = 'list',
  width = 72,
  height = 56,
  radius = radii.tile,
  style,
}: VehiclePhotoProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius: radius }, style]}>
      <VanSilhouette />
      {photoUrl ? <PhotoLayer photoUrl={photoUrl} size="list" /> : null}
      {photoUrl && size === 'full' ? <PhotoLayer photoUrl={photoUrl} size="full" /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.brandContainer },
}));
