import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OperatorStatusPill } from '@/components/assets/operator-status-pill';
import { useCallOperator } from '@/components/operators/use-call-operator';
import { Avatar, Button, Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { OperatorRead } from '@/types/api';

export function SummaryCard({ operator }: { operator: OperatorRead }) {
  const { t } = useTranslation();
  const callOperator = useCallOperator();
  const { name, phone, status } = operator;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} size={56} />
        <View style={styles.identity}>
          <Text variant="compactTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text selectable color="textSecondary">
            {phone ?? t('operators.noPhone')}
          </Text>
        </View>
        <OperatorStatusPill status={status} />
      </View>
      <Button
        variant={phone ? 'filled' : 'tonal'}
        icon="call"
        label={t('operators.call')}
        accessibilityLabel={t('operators.callLabel', { name })}
        onPress={() => callOperator(operator)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
});
