import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';
import { showToast } from '@/services/toast';
import { preventOrphan } from '@/utils/text';

import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Sheet, type SheetControlProps } from './sheet';
import { Text } from './text';

interface ConfirmationSheetProps extends SheetControlProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The confirming button. Pressing it does not close the sheet. */
  action: ButtonProps;
  isDestructive?: boolean;
  /** Set to false if `action` sends no request, to keep it enabled offline. */
  requiresNetwork?: boolean;
  cancelLabel?: string;
  /** Why the action failed. Shown as a toast if the user closed the sheet during the request. */
  error?: string;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  icon,
  title,
  message,
  action,
  isDestructive = false,
  requiresNetwork = true,
  cancelLabel,
  error,
  children,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const isBlockedOffline = useIsOffline() && requiresNetwork;

  const showErrorIfClosed = useEffectEvent((errorMessage: string) => {
    if (!isOpen) showToast(errorMessage, 'error');
  });
  useEffect(() => {
    if (error) showErrorIfClosed(error);
  }, [error]);

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={isDestructive ? 'red' : 'brand'} size={64} isRound />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {preventOrphan(title)}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? <Banner tone="red" message={error} /> : null}
      {isBlockedOffline && !error && (
        <Banner icon="cloud-offline-outline" message={t('ui.offline.action')} />
      )}
      <View style={styles.buttons}>
        <Button
          variant={isDestructive ? 'danger' : 'filled'}
          {...action}
          disabled={isBlockedOffline || action.disabled}
        />
        <Button variant="outline" label={cancelLabel ?? t('ui.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: 2 },
  title: { marginTop: spacing.xs },
  buttons: { gap: spacing.sm, paddingTop: 2 },
});
