import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { MapHeader } from './map-header';

export const ESTIMATED_PANEL_HEIGHT = 366;

/** In the shape of a screen that has a map above a panel. */
export function MapScreenSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <MapHeader />
      <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.panel}>
        <Skeleton width="65%" height={20} />
        <Skeleton width="50%" />
        <Skeleton height={64} radius={radii.control} />
        <Skeleton height={96} radius={radii.control} />
        <Skeleton height={sizes.control} radius={radii.control} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, mapColors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  panel: {
    height: ESTIMATED_PANEL_HEIGHT,
    gap: spacing.md,
    marginTop: 'auto',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
}));
