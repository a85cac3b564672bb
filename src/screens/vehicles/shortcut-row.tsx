import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/context/session';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { VehicleRead } from '@/types/api';

const SHORTCUTS = [
  { key: 'map', screen: 'LiveMap', icon: 'map-outline', permission: 'view_positions' },
  { key: 'trips', screen: 'Trips', icon: 'trail-sign-outline', permission: 'view_trips' },
  { key: 'alerts', screen: 'Alerts', icon: 'notifications-outline', permission: 'monitor_alerts' },
  { key: 'commands', screen: 'Commands', icon: 'key-outline', permission: 'request_status' },
] as const;

const HISTORY_SHORTCUT_KEYS = ['trips', 'alerts'];
/** At the default text size, the narrowest screen that fits every label in one row. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function ShortcutRow({ vehicle }: { vehicle: VehicleRead }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { permissions } = useCurrentUser();
  const hasTwoColumns = useIsNarrowScreen(MIN_SINGLE_ROW_WIDTH);
  const shortcuts = SHORTCUTS.filter(
    ({ key, permission }) =>
      permissions.includes(permission) &&
      (!vehicle.archived || HISTORY_SHORTCUT_KEYS.includes(key)),
  );

  return (
    <View style={styles.row}>
      {shortcuts.map(({ key, screen, icon }) => (
        <Card
          key={key}
          style={[styles.shortcut, hasTwoColumns && styles.wideShortcut]}
          onPress={() => openScreen(screen, { vehicleId: vehicle.id })}
        >
          <Icon name={icon} size={22} color="brand" />
          <Text variant="pill" numberOfLines={1}>
            {t(`vehicles.profile.${key}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexBasis: 0,
    flexGrow: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  wideShortcut: {
    flexBasis: '40%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
