import { useTranslation } from 'react-i18next';

import { AlertRow } from '@/components/alerts/alert-row';
import { CardGroup, EmptyState, SectionHeader, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { formatAge } from '@/utils/duration';

import type { WidgetProps } from './widget-props';

const AGE_RESOLUTION_MS = 10_000;

function EventAge({ timestamp }: { timestamp: string }) {
  const now = useNow(AGE_RESOLUTION_MS);
  return <Text variant="secondary">{formatAge(timestamp, now)}</Text>;
}

export function LatestEventsWidget({ dashboard }: WidgetProps) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const alerts = dashboard.alerts?.latest ?? [];
  const link = {
    label: t('ui.seeAll'),
    accessibilityLabel: t('dashboard.events.seeAll'),
    onPress: () => openScreen('Alerts'),
  };

  return (
    <>
      <SectionHeader
        title={t('dashboard.events.title')}
        link={alerts.length > 0 ? link : undefined}
      />
      <CardGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} right={<EventAge timestamp={alert.ts} />} />
        ))}
        {alerts.length === 0 && (
          <EmptyState
            compact
            icon="notifications-outline"
            title={t('dashboard.events.empty')}
            message={t('dashboard.events.emptyMessage')}
          />
        )}
      </CardGroup>
    </>
  );
}
