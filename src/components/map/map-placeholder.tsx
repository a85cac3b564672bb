import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useTopInset } from '@/hooks/use-top-inset';

interface MapPlaceholderProps extends ComponentProps<typeof Banner> {
  /** The height of a header that is taller than `MapHeader`. */
  headerHeight?: number;
}

/** Covers the area of a map with a banner that says why there is none. */
export function MapPlaceholder({ headerHeight = 0, ...bannerProps }: MapPlaceholderProps) {
  const styles = useStyles();
  const paddingTop = Math.max(headerHeight, useTopInset() + sizes.control) + spacing.sm;
  return (
    <View style={[styles.placeholder, { paddingTop }]}>
      <Banner {...bannerProps} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  placeholder: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
}));
