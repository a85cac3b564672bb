import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Dot, Figure, Text, TextLink } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { VEHICLE_STATUS_TONES, VEHICLE_STATUSES } from '@/constants/vehicle-status';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { StatusCounts } from '@/types/api';
import { formatNumber } from '@/utils/numbers';

import type { WidgetProps } from './widget-props';

/** With a longer count, the legend's four items do not fit on one line. */
const MAX_SINGLE_LINE_COUNT = 99;

function StatusProportions({ counts }: { counts: StatusCounts }) {
  const { tones } = useAppTheme();
  const statuses = VEHICLE_STATUSES.filter((status) => counts[status] > 0);
  return (
    <View style={styles.bar}>
      {statuses.map((status) => (
        <View
          key={status}
          style={[
            styles.segment,
            { flex: counts[status], backgroundColor: tones[VEHICLE_STATUS_TONES[status]].fill },
          ]}
        />
      ))}
    </View>
  );
}

function StatusLegend({ counts }: { counts: StatusCounts }) {
  const { t } = useTranslation();
  const hasTwoColumns =
    useIsNarrowScreen() || Math.max(...Object.values(counts)) > MAX_SINGLE_LINE_COUNT;
  return (
    <View style={styles.legend}>
      {VEHICLE_STATUSES.map((status) => (
        <View
          key={status}
          accessible
          style={[styles.legendItem, hasTwoColumns && styles.halfWidth]}
        >
          <Dot tone={VEHICLE_STATUS_TONES[status]} />
          <Text variant="secondary">
            <Text variant="chip" weight="bold" tabular>
              {formatNumber(counts[status])}
            </Text>{' '}
            {t(`labels.vehicleStatus.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ActiveVehiclesWidget({ dashboard }: WidgetProps) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  if (!dashboard.fleet?.vehicles.length) return null;
  const counts = dashboard.fleet.statusCounts;
  const total = formatNumber(sum(Object.values(counts)));

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="secondary">{t('dashboard.activeVehicles.title')}</Text>
        <TextLink
          label={t('dashboard.activeVehicles.openMap')}
          onPress={() => openScreen('LiveMap')}
        />
      </View>
      <Figure
        size="large"
        value={formatNumber(counts.online + counts.idle)}
        unit={t('dashboard.activeVehicles.total', { total })}
      />
      <StatusProportions counts={counts} />
      <StatusLegend counts={counts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -2,
  },
  bar: { flexDirection: 'row', gap: 3, marginTop: spacing.sm, marginBottom: 10 },
  segment: { minWidth: spacing.sm, height: spacing.sm, borderRadius: radii.round },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  halfWidth: { minWidth: '48%' },
});
