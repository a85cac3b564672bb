import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProtectionNote } from '@/components/trips/protection-note';
import { Card, ConfirmationSheet, FormTextField, RoundButton, showToast } from '@/components/ui';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useUpdateTrip } from '@/hooks/use-trips';
import type { TripRead } from '@/types/api';
import { getErrorMessage } from '@/utils/error-message';

const MAX_REASON_LENGTH = 200;

type Action = 'protect' | 'unprotect';

/** Protects a trip or removes its protection, each after a confirmation. */
export function ProtectionButton({ trip }: { trip: TripRead }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useUpdateTrip(trip.id);
  const [pendingAction, setPendingAction] = useState<Action>();
  // Held outside the sheet, so that a swipe does not discard the reason.
  const form = useForm({ defaultValues: { reason: '' } });
  const availableAction = trip.protected ? 'unprotect' : 'protect';

  function openSheet(): void {
    mutation.reset();
    setPendingAction(availableAction);
  }

  function confirmAction(action: Action): void {
    const update =
      action === 'protect' ? { protected: true, ...form.getValues() } : { protected: false };
    mutation.mutate(update, {
      onSuccess() {
        setPendingAction(undefined);
        form.reset();
        showToast(t(`protectedTrips.${action}.done`));
      },
    });
  }

  function getSheetProps(action: Action) {
    const error = action === availableAction ? mutation.error : null;
    return {
      isOpen: pendingAction === action,
      onClose: () => setPendingAction(undefined),
      title: t(`protectedTrips.${action}.title`),
      message: t(`protectedTrips.${action}.message`),
      error: error ? getErrorMessage(error) : undefined,
      action: {
        label: t(`protectedTrips.${action}.action`),
        loading: mutation.isPending,
        onPress: () => confirmAction(action),
      },
    };
  }

  return (
    <>
      <RoundButton
        variant={trip.protected ? 'filled' : 'floating'}
        icon={trip.protected ? 'shield-checkmark' : 'shield-outline'}
        label={t(`protectedTrips.${availableAction}.action`)}
        disabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmationSheet icon="shield-checkmark-outline" {...getSheetProps('protect')}>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('protectedTrips.protect.reason')}
          placeholder={t('protectedTrips.protect.reasonPlaceholder')}
          hint={t('protectedTrips.protect.reasonHint', { maxLength: MAX_REASON_LENGTH })}
          maxLength={MAX_REASON_LENGTH}
          returnKeyType="done"
        />
      </ConfirmationSheet>
      <ConfirmationSheet isDestructive icon="shield-outline" {...getSheetProps('unprotect')}>
        {trip.protection && (
          <Card variant="inset">
            <ProtectionNote protection={trip.protection} />
          </Card>
        )}
      </ConfirmationSheet>
    </>
  );
}
