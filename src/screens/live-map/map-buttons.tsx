import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui';
import { spacing } from '@/constants/theme';

import type { GeofenceLayer } from './use-live-overlays';

/** With the camera's own margin, this keeps a fitted marker's center clear of the buttons. */
export const MAP_BUTTONS_PADDING = 24;

interface MapButtonsProps {
  geofenceLayer: GeofenceLayer;
  onFitAll: () => void;
}

export function MapButtons({ geofenceLayer, onFitAll }: MapButtonsProps) {
  const { t } = useTranslation();
  const { hasGeofences, isVisible, toggleVisibility } = geofenceLayer;

  return (
    <View style={styles.column}>
      {hasGeofences && (
        <RoundButton
          variant={isVisible ? 'floating' : 'filled'}
          icon="layers-outline"
          label={t(isVisible ? 'liveMap.hideGeofences' : 'liveMap.showGeofences')}
          onPress={toggleVisibility}
        />
      )}
      <RoundButton
        variant="floating"
        icon="scan-outline"
        label={t('liveMap.fitAll')}
        onPress={onFitAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The top margin puts the buttons entirely behind the expanded list.
  column: { alignSelf: 'flex-end', gap: 10, marginTop: spacing.xxl, marginRight: spacing.lg },
});
