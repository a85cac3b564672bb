import { secondsInMinute } from 'date-fns/constants';
import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_APPEARANCE } from '@/components/alerts/alert-presentation';
import { Card, Figure, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { AlertRead } from '@/types/api';
import { formatDuration } from '@/utils/duration';

import { getLimitComparison } from './limit-comparison';

/** Percentages of the bar's width. */
const VALUE_POSITION = 80;
const MIN_LIMIT_POSITION = 20;

/** The value against its limit, or a description of an alert that measures nothing. */
export function ValueCard({ alert }: { alert: AlertRead }) {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const formatters = useFormatters();
  const comparison = getLimitComparison(alert, formatters);

  if (!comparison) {
    const duration = formatDuration((alert.value ?? 0) * secondsInMinute);
    const zone = t(`alertDetail.zones.${alert.geofence?.type ?? 'alert'}`);
    return (
      <Card variant="inset">
        <Text>{t(`alertDetail.descriptions.${alert.kind}`, { duration, zone })}</Text>
      </Card>
    );
  }

  const { tone } = SEVERITY_APPEARANCE[alert.severity];
  const limitPosition = clamp(
    VALUE_POSITION / comparison.ratio,
    MIN_LIMIT_POSITION,
    VALUE_POSITION,
  );
  const segments = [
    { flex: limitPosition, backgroundColor: tones.green.fill },
    { flex: VALUE_POSITION - limitPosition, backgroundColor: tones[tone].fill },
    { flex: 100 - VALUE_POSITION, backgroundColor: colors.divider },
  ].filter(({ flex }) => flex > 0);

  return (
    <Card variant="inset">
      <View style={styles.figures}>
        <Figure size="large" {...comparison.figure} />
        <Text variant="label" tone={tone} align="right" style={styles.excess}>
          {comparison.excessLabel}
        </Text>
      </View>
      <View style={styles.bar}>
        {segments.map((segment) => (
          <View key={segment.backgroundColor} style={[styles.segment, segment]} />
        ))}
      </View>
      <Text variant="secondary" align="center" style={{ left: `${limitPosition - 50}%` }}>
        {comparison.limitLabel}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  excess: { flex: 1 },
  bar: { flexDirection: 'row', gap: 3, marginTop: spacing.sm, marginBottom: spacing.xs },
  segment: { height: 8, borderRadius: radii.round },
});
