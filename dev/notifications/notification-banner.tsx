import { useEffect, useState, useSyncExternalStore } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { lightTheme, radii, shadows, sizes, spacing, typography } from '@/constants/theme';
import type { AlertNotification } from '@/services/notifications/notification-service';

import type { FakeNotificationService } from './fake-notification-service';

const VISIBILITY_TIME_MS = 5000;

/** Stands in for the banner that the phone shows above the app. */
export function NotificationBanner({ service }: { service: FakeNotificationService }) {
  const latest = useSyncExternalStore(service.delivered.subscribe, service.delivered.get).at(-1);
  const [dismissed, setDismissed] = useState<AlertNotification>();

  useEffect(() => {
    const timer = setTimeout(() => setDismissed(latest), VISIBILITY_TIME_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  if (!latest || latest === dismissed || latest.isSilent) return null;

  return (
    <Pressable
      role="button"
      testID="notification-banner"
      style={styles.banner}
      onPress={() => {
        setDismissed(latest);
        service.openNotification(latest.alertId);
      }}
    >
      <Image source={require('../../assets/icon.png')} style={styles.icon} />
      <View style={styles.text}>
        <Text style={styles.title}>{latest.title}</Text>
        <Text style={styles.body}>{latest.body}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: lightTheme.colors.surface,
    boxShadow: shadows.floating,
  },
  icon: { width: sizes.tile, height: sizes.tile, borderRadius: radii.small },
  text: { flex: 1 },
  title: { ...typography.label, color: lightTheme.colors.text },
  body: { ...typography.secondary, color: lightTheme.colors.textSecondary },
});
