import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useUnacknowledgedAlertCount } from '@/hooks/use-unacknowledged-alert-count';
import { DEFAULT_ALERT_FILTER } from '@/utils/alert-filter';

import type { AlertFiltersProps } from './alert-filters';

export function EmptyAlerts({ filter, onChange }: AlertFiltersProps) {
  const { t } = useTranslation();
  const unacknowledgedCount = useUnacknowledgedAlertCount();
  const isFiltered = !isEqual(filter, DEFAULT_ALERT_FILTER);

  function getAction() {
    // The tab's badge also counts alerts that are older than the date range.
    if (unacknowledgedCount && (filter.needsAttention || !isFiltered)) {
      return {
        label: t('alerts.empty.showUnacknowledged'),
        onPress: () =>
          onChange({ ...DEFAULT_ALERT_FILTER, period: 'allTime', needsAttention: true }),
      };
    }
    return isFiltered
      ? { label: t('alerts.empty.clearFilters'), onPress: () => onChange(DEFAULT_ALERT_FILTER) }
      : undefined;
  }

  return (
    <EmptyState
      icon="notifications-off-outline"
      title={t('alerts.empty.title')}
      message={t(isFiltered ? 'alerts.empty.filtered' : 'alerts.empty.unfiltered')}
      action={getAction()}
    />
  );
}
