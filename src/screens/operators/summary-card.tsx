import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OperatorStatusPill } from '@/components/assets/operator-status-pill';
import { useCallOperator } from '@/components/operators/use-call-operator';
import { Avatar, Button, Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentUser, usePermission } from '@/context/session';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { OperatorRead } from '@/types/api';

export function SummaryCard({ operator }: { operator: OperatorRead }) {
  const { t } = useTranslation();
  const callOperator = useCallOperator();
  const openScreen = useOpenScreen();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const { id, name, phone, status } = operator;
  const isCurrentUser = useCurrentUser().operatorId === id;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} size={56} />
        <View style={styles.identity}>
          <Text variant="compactTitle">{name}</Text>
          <View style={styles.details}>
            <Text selectable color="textSecondary">
              {phone ?? t('operators.noPhone')}
            </Text>
            <OperatorStatusPill status={status} />
          </View>
        </View>
      </View>
      {phone !== null && !isCurrentUser && (
        <Button
          icon="call"
          label={t('operators.call')}
          accessibilityLabel={t('operators.callLabel', { name })}
          onPress={() => callOperator(operator)}
        />
      )}
      {phone === null && canEdit && (
        <Button
          variant="tonal"
          icon="add"
          label={t('operators.addPhone')}
          disabled={isOffline}
          onPress={() => openScreen('OperatorForm', { operatorId: id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
