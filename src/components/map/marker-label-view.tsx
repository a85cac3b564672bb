import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { applyOpacity, fontFamilies, radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import type { MarkerIcon } from '@/types/map';

export const MAX_LABEL_WIDTH = 132;

interface MarkerLabelViewProps {
  text: string;
  /** Transparent space between the marker's coordinate and the pill. */
  offset: number;
}

export function getLabelOffset(icon: MarkerIcon): number {
  return icon.kind === 'vehicle' && icon.hasHalo ? 24 : 20;
}

export function MarkerLabelView({ text, offset }: MarkerLabelViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.shadow, { marginTop: offset }]}>
      <View style={styles.pill}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  shadow: {
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: 0.5,
    paddingBottom: 1.5,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.text, 0.12),
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  text: { color: colors.text, fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 16 },
}));
