import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RATING_TONES } from '@/components/behavior/score-presentation';
import {
  DividedRows,
  KeyValueRow,
  Pill,
  QueryState,
  RoundButton,
  Sheet,
  Skeleton,
  Text,
} from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useScoreRules } from '@/hooks/use-behavior';
import { useFormatters } from '@/hooks/use-formatters';
import type { ScoreRules } from '@/types/api';

const EVENT_PENALTIES = ['harsh_accel', 'harsh_brake', 'speeding', 'critical_speeding'] as const;

function RulesExplanation({ rules }: { rules: ScoreRules }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const thresholds = [
    { rating: 'good', score: rules.minGoodScore },
    { rating: 'fair', score: rules.minFairScore },
    { rating: 'poor', score: rules.minFairScore },
  ] as const;

  return (
    <>
      <Text color="textSecondary">
        {t('behavior.rules.summary', { distance: formatDistance(rules.referenceDistanceKm) })}
      </Text>
      <DividedRows>
        {EVENT_PENALTIES.map((penalty) => (
          <KeyValueRow
            key={penalty}
            label={t(`behavior.penalties.${penalty}`)}
            value={t('behavior.rules.perEvent', { points: rules.pointsByPenalty[penalty] })}
          />
        ))}
        <KeyValueRow
          label={t('behavior.rules.idle', { minutes: rules.minIdleMinutes })}
          value={t('behavior.rules.perMinute', { points: rules.pointsByPenalty.idle })}
        />
      </DividedRows>
      <View style={styles.ratings}>
        {thresholds.map(({ rating, score }) => (
          <Pill
            key={rating}
            hasDot
            tone={RATING_TONES[rating]}
            label={t(`behavior.rules.${rating}`, { score })}
          />
        ))}
      </View>
    </>
  );
}

function RulesSkeleton() {
  return (
    <>
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
      <DividedRows>
        {[...EVENT_PENALTIES, 'idle'].map((penalty) => (
          <View key={penalty} style={styles.skeletonRow}>
            <Skeleton width="40%" />
            <Skeleton width="25%" />
          </View>
        ))}
      </DividedRows>
      <Skeleton width="70%" height={sizes.pill} radius={radii.round} />
    </>
  );
}

export function ScoreRulesButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const query = useScoreRules();
  const title = t('behavior.rules.title');
  return (
    <>
      <RoundButton
        icon="information-circle-outline"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <QueryState compact query={query} hasBanner={false} skeleton={<RulesSkeleton />}>
          {(rules) => <RulesExplanation rules={rules} />}
        </QueryState>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 13 },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
