import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, shadows, sizes, spacing, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useTopInset } from '@/hooks/use-top-inset';

import { Icon, type IconName } from './icon';
import { Text } from './text';

/** Clears the header's button row, so that Back stays reachable while a toast shows. */
const HEADER_CLEARANCE = sizes.touchTarget + spacing.xxxl;

interface ToastCardProps {
  icon: IconName;
  message?: string;
  background?: ColorName;
}

function ToastCard({ icon, message, background = 'inverseSurface' }: ToastCardProps) {
  const backgroundColor = useAppTheme().colors[background];
  if (!message) return null;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Icon name={icon} color="onInverseSurface" />
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon="checkmark-circle" message={text1} />,
  info: ({ text1 }) => <ToastCard icon="information-circle" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert-circle" background="danger" message={text1} />,
};

/** Mounted once, after the navigator, so that toasts appear over screens and sheets. */
export function ToastHost() {
  const topInset = useTopInset();
  return <Toast config={toastConfig} topOffset={topInset + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.content,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
