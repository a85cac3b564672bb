import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Pill, PressableScale, showToast, Switch, Text } from '@/components/ui';
import { GEOFENCE_TYPE_TONES } from '@/constants/geofence-type';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useSetGeofenceActive } from '@/hooks/use-geofences';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { GeofenceRead } from '@/types/api';
import { getErrorMessage } from '@/utils/error-message';
import { joinDetails, preventWrapping } from '@/utils/text';

import { GeofenceThumbnail } from './geofence-thumbnail';

/** `isActive` is the requested value while the request is pending, so a failure reverts it. */
function useActiveToggle({ id, name, active }: GeofenceRead) {
  const { t } = useTranslation();
  const { isPending, variables, mutateAsync } = useSetGeofenceActive();
  // The list recycles cards, so the pending request may be for another geofence.
  const isActive = isPending && variables.id === id ? variables.active : active;

  async function setIsActive(value: boolean) {
    try {
      await mutateAsync({ id, active: value });
    } catch (error) {
      const messageKey = value ? 'geofences.activateFailed' : 'geofences.pauseFailed';
      showToast(t(messageKey, { name, reason: getErrorMessage(error) }), 'error');
    }
  }

  return { isActive, setIsActive };
}

export function GeofenceCard({ geofence }: { geofence: GeofenceRead }) {
  const { t } = useTranslation();
  const { formatLength, formatSpeed } = useFormatters();
  const isOffline = useIsOffline();
  const openScreen = useOpenScreen();
  const { isActive, setIsActive } = useActiveToggle(geofence);
  const { id, name, type, radiusM, vertices, speedLimitKmh, vehiclesInsideCount } = geofence;

  const tone = isActive ? GEOFENCE_TYPE_TONES[type] : 'grey';
  const shapeLabel = radiusM
    ? t('geofences.circleWithRadius', { radius: formatLength(radiusM) })
    : t('geofences.shapes.polygon');
  const typeLabel = speedLimitKmh
    ? t('geofences.speedLimit', { speed: formatSpeed(speedLimitKmh) })
    : t(`geofences.types.${type}`);
  const vehicleCountLabel =
    vehiclesInsideCount > 0 &&
    preventWrapping(t('geofences.vehiclesInside', { count: vehiclesInsideCount }));

  return (
    <Card style={styles.card}>
      <PressableScale
        style={styles.summary}
        onPress={() => openScreen('GeofenceEditor', { geofenceId: id })}
      >
        <GeofenceThumbnail vertices={vertices} tone={tone} />
        <View style={styles.details}>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary">{joinDetails(shapeLabel, vehicleCountLabel)}</Text>
          <Pill
            tone={tone}
            label={joinDetails(typeLabel, !isActive && t('geofences.paused'))}
            style={styles.pill}
          />
        </View>
      </PressableScale>
      <Switch
        label={t('geofences.activeSwitch', { name })}
        value={isActive}
        disabled={isOffline}
        onValueChange={(value) => void setIsActive(value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  pill: { marginTop: spacing.xs },
});
