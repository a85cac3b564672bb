import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCallOperator } from '@/components/operators/use-call-operator';
import { Button, Icon, IconButton, showToast, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { usePermission } from '@/context/session';
import { useAcknowledgeAlert } from '@/hooks/use-alerts';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { AlertDetail } from '@/types/api';
import { getErrorMessage } from '@/utils/error-message';

export function AlertActions({ alert }: { alert: AlertDetail }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const callOperator = useCallOperator();
  const canAcknowledge = usePermission('acknowledge_alerts');
  const { operatorContact, playableTripId } = alert;

  return (
    <View style={styles.row}>
      {operatorContact && (
        <IconButton
          icon="call-outline"
          label={t('alertDetail.call', { name: operatorContact.name })}
          onPress={() => callOperator(operatorContact)}
        />
      )}
      {playableTripId !== null && (
        <IconButton
          icon="play-outline"
          label={t('alertDetail.play')}
          onPress={() => openScreen('TripPlayback', { tripId: playableTripId, at: alert.ts })}
        />
      )}
      {canAcknowledge && !alert.acknowledgedAt ? (
        <AcknowledgeButton alertId={alert.id} />
      ) : (
        <AcknowledgementStatus acknowledgedAt={alert.acknowledgedAt} />
      )}
    </View>
  );
}

function AcknowledgeButton({ alertId }: { alertId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isNarrowScreen = useIsNarrowScreen();
  const { mutate, isPending } = useAcknowledgeAlert();
  return (
    <Button
      compact={isNarrowScreen}
      icon={isNarrowScreen ? undefined : 'checkmark'}
      label={t('alertDetail.acknowledge')}
      loading={isPending}
      disabled={isOffline}
      style={styles.fill}
      onPress={() =>
        mutate(alertId, { onError: (error) => showToast(getErrorMessage(error), 'error') })
      }
    />
  );
}

function AcknowledgementStatus({ acknowledgedAt }: Pick<AlertDetail, 'acknowledgedAt'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const tone = acknowledgedAt ? 'green' : 'grey';
  const backgroundColor = useAppTheme().tones[tone].tint;

  return (
    <View accessible aria-live="polite" style={[styles.status, { backgroundColor }]}>
      <Icon name={acknowledgedAt ? 'checkmark-done' : 'time-outline'} tone={tone} />
      {acknowledgedAt ? (
        <View style={styles.fill}>
          <Text variant="chip" tone={tone}>
            {t('labels.acknowledged')}
          </Text>
          <Text variant="caption" tone={tone}>
            {formatDateTime(acknowledgedAt)}
          </Text>
        </View>
      ) : (
        <Text variant="chip" tone={tone} style={styles.fill}>
          {t('alertDetail.notAcknowledged')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
