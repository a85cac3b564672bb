import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, PressableScale, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { BehaviorScore } from '@/types/api';
import type { DayRange } from '@/utils/days';

import { getIdleFigure, getScoreChange } from './score-presentation';
import { ScoreRing } from './score-ring';

function ScoreChange({ score }: { score: BehaviorScore }) {
  const { t } = useTranslation();
  const change = getScoreChange(score);
  if (!change?.count) return null;
  const { count, direction, icon, tone } = change;
  const label = t(`behavior.change.${direction}`, { count, period: t('behavior.change.period') });
  return (
    <View accessible role="img" aria-label={label} style={styles.change}>
      <Icon name={icon} tone={tone} size={13} />
      <Text variant="pill" tone={tone}>
        {count}
      </Text>
    </View>
  );
}

/** A `CardGroup` or `CardRow` row that opens the operator's score over the same range. */
export function ScoreRow({ score, range }: { score: BehaviorScore; range: DayRange }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { operatorId, operatorName, harshCount, speedingCount } = score;
  const idle = getIdleFigure(score.idleMinutes);

  return (
    <PressableScale
      onPress={() => openScreen('OperatorBehavior', { operatorId, ...range })}
      style={styles.row}
    >
      <Avatar name={operatorName} />
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {operatorName}
          </Text>
          <ScoreChange score={score} />
        </View>
        <Text variant="secondary">
          {score.rating
            ? t('behavior.counts', { harshCount, speedingCount, ...idle })
            : t('behavior.noTrips')}
        </Text>
      </View>
      <ScoreRing summary={score} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.sm },
  name: { flexShrink: 1 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
