import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Pill, Text } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { CommandRead, CommandState } from '@/types/api';
import { joinDetails } from '@/utils/text';

const STATE_TONES: Record<CommandState, Tone> = {
  queued: 'grey',
  sent: 'blue',
  acknowledged: 'green',
  failed: 'red',
  timeout: 'amber',
};

function describeOutcome(command: CommandRead, t: TFunction): string | null {
  const { type, state, confirmed, failureReason } = command;
  if (state === 'acknowledged') return null;
  if (confirmed) return t('commands.outcomes.confirmedLate');
  if (failureReason) return t(`commands.failureReasons.${failureReason}`);
  if (state === 'queued' && type === 'engine_lock') return t('commands.outcomes.queuedLock');
  return state === 'failed' ? null : t(`commands.outcomes.${state}`);
}

export function CommandHistoryRow({ command }: { command: CommandRead }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { type, state, response, createdAt, createdByName } = command;
  const senderName = createdByName ?? t('commands.history.automaticSender');
  const outcome = describeOutcome(command, t);

  return (
    <View accessible aria-live="polite" style={styles.row}>
      <ListRow
        title={t(`commands.types.${type}.name`)}
        subtitle={joinDetails(formatDateTime(createdAt), senderName)}
        subtitleLineCount={2}
        pill={<Pill tone={STATE_TONES[state]} label={t(`commands.states.${state}`)} />}
        style={styles.summary}
      />
      {outcome ? (
        <Text variant="secondary" color="text">
          {outcome}
        </Text>
      ) : null}
      {response ? (
        <Text variant="secondary" selectable>
          {t('commands.history.response', { response })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  summary: { minHeight: 0, paddingVertical: 0 },
});
