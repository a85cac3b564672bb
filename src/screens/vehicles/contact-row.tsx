import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OperatorSlot } from '@/components/assets/use-operator-assignment';
import { useCallOperator } from '@/components/operators/use-call-operator';
import { Avatar, IconButton, ListRow } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/context/session';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { OperatorContact } from '@/types/api';

export function ContactRow({ contact, slot }: { contact: OperatorContact; slot: OperatorSlot }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const callOperator = useCallOperator();
  const isCurrentUser = useCurrentUser().operatorId === contact.id;
  return (
    <View style={styles.row}>
      <ListRow
        title={contact.name}
        subtitle={t(`vehicles.${slot}`)}
        left={<Avatar name={contact.name} />}
        hasChevron={false}
        onPress={() => openScreen('OperatorProfile', { operatorId: contact.id })}
        style={styles.contact}
      />
      {!isCurrentUser && (
        <IconButton
          icon="call-outline"
          label={t('operators.callLabel', { name: contact.name })}
          size={sizes.touchTarget}
          onPress={() => callOperator(contact)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  contact: { flex: 1 },
});
