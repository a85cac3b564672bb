import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, shadows, sizes, spacing, type Tone } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useTopInset } from '@/hooks/use-top-inset';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

const VISIBILITY_TIME_MS = { success: 2500, info: 3500, error: 5000 };
/** Clears the header's button row, so that Back stays reachable while a toast shows. */
const HEADER_CLEARANCE = sizes.touchTarget + spacing.xl;

export function showToast(message: string, type: keyof typeof VISIBILITY_TIME_MS = 'success') {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIME_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ icon, tone, message }: { icon: IconName; tone: Tone; message?: string }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.card}>
      <IconTile icon={icon} tone={tone} size={32} isRound />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon="checkmark" tone="green" message={text1} />,
  info: ({ text1 }) => <ToastCard icon="information" tone="blue" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert" tone="red" message={text1} />,
};

/** Mounted once, after the navigator, so that toasts appear over screens and sheets. */
export function ToastHost() {
  const topInset = useTopInset();
  return <Toast config={toastConfig} topOffset={topInset + HEADER_CLEARANCE} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.content,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
