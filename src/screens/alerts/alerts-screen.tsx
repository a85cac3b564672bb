import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, PagedList, RoundButton, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAlerts } from '@/hooks/use-alerts';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useUnacknowledgedAlertCount } from '@/hooks/use-unacknowledged-alert-count';
import type { AlertSelection } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import type { AlertFilter } from '@/utils/alert-filter';
import { formatAlertCount } from '@/utils/alert-text';

import { AcknowledgeAllSheet } from './acknowledge-all-sheet';
import { AlertFilters } from './alert-filters';
import { EmptyAlerts } from './empty-alerts';
import { buildListItems, renderListItem } from './list-items';
import { useAlertFilter } from './use-alert-filter';
import { useDeferredAlerts } from './use-deferred-alerts';
import { useListActivity } from './use-list-activity';

export function AlertsScreen({ route }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const { getDay } = useFormatters();
  const isOffline = useIsOffline();
  const count = useUnacknowledgedAlertCount();
  const { filter, updateFilter } = useAlertFilter(route.params?.vehicleId);
  const query = useAlerts(filter);
  const { isActive, listProps, scrollToTop, resetActivity } = useListActivity();
  const { alerts, selection, deferredCount } = useDeferredAlerts(query.data, isActive);
  const items = useMemo(() => buildListItems(alerts, getDay), [alerts, getDay]);
  const [pendingSelection, setPendingSelection] = useState<AlertSelection | null>(null);

  useEffect(scrollToTop, [scrollToTop, filter.vehicleId]);

  function changeFilter(changes: Partial<AlertFilter>) {
    resetActivity();
    updateFilter(changes);
  }

  return (
    <Screen
      title={t('alerts.title')}
      titleVariant="collapsing"
      subtitle={
        count === undefined
          ? undefined
          : t('alerts.subtitle', { count, countLabel: formatAlertCount(count) })
      }
      actions={
        count ? (
          <RoundButton
            icon="checkmark-done-outline"
            label={t('alerts.acknowledgeAll.label')}
            disabled={isOffline || alerts.length === 0}
            onPress={() => setPendingSelection(selection)}
          />
        ) : null
      }
    >
      <PagedList
        {...listProps}
        testID="alert-list"
        layout="rows"
        query={query}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderListItem}
        header={<AlertFilters filter={filter} onChange={changeFilter} />}
        empty={<EmptyAlerts filter={filter} onChange={changeFilter} />}
      />
      {deferredCount > 0 && (
        <View aria-live="polite" style={styles.newAlerts}>
          <Chip
            selected
            isFloating
            icon="arrow-up"
            label={t('alerts.newAlerts', { count: deferredCount })}
            onPress={resetActivity}
          />
        </View>
      )}
      <AcknowledgeAllSheet
        selection={pendingSelection}
        filter={filter}
        onClose={() => setPendingSelection(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newAlerts: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
