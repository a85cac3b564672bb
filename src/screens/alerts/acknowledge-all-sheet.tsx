import { useTranslation } from 'react-i18next';

import { Card, ConfirmationSheet, showToast, Text } from '@/components/ui';
import { useAcknowledgeAlerts, useSelectionSummary } from '@/hooks/use-alerts';
import type { AlertSelection } from '@/types/api';
import type { AlertFilter } from '@/utils/alert-filter';
import { formatAlertCount } from '@/utils/alert-text';
import { getErrorMessage } from '@/utils/error-message';
import { joinDetails } from '@/utils/text';

import { useFilterLabels } from './use-alert-filter';

interface AcknowledgeAllSheetProps {
  /** The alerts that were listed when the user asked. Null closes the sheet. */
  selection: AlertSelection | null;
  filter: AlertFilter;
  onClose: () => void;
}

export function AcknowledgeAllSheet({ selection, filter, onClose }: AcknowledgeAllSheetProps) {
  const { t } = useTranslation();
  const labels = useFilterLabels(filter);
  const summary = useSelectionSummary(selection);
  const mutation = useAcknowledgeAlerts();
  const count = summary.data?.unacknowledgedCount;

  function closeSheet() {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  function acknowledgeSelection() {
    if (!selection) return;
    mutation.mutate(selection, {
      onSuccess(acknowledgedCount) {
        onClose();
        showToast(t('alerts.acknowledgeAll.done', { count: acknowledgedCount }));
      },
    });
  }

  return (
    <ConfirmationSheet
      isOpen={selection !== null}
      onClose={closeSheet}
      icon="checkmark-done-outline"
      title={t('alerts.acknowledgeAll.title')}
      message={t('alerts.acknowledgeAll.message')}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      action={{
        label:
          count === undefined
            ? t('alerts.acknowledgeAll.label')
            : t('alerts.acknowledgeAll.confirm', { count, countLabel: formatAlertCount(count) }),
        loading: summary.isLoading || mutation.isPending,
        disabled: count === 0,
        onPress: acknowledgeSelection,
      }}
    >
      <Card variant="inset">
        <Text variant="label" align="center">
          {joinDetails(
            labels.period,
            labels.severity,
            labels.vehicle || t('alerts.filters.allVehicles'),
          )}
        </Text>
      </Card>
    </ConfirmationSheet>
  );
}
