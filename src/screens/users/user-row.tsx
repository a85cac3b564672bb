import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Pill, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/context/session';
import type { UserRead } from '@/types/api';

export function UserRow({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  const { id, name, email, role, active } = user;
  const isCurrentUser = useCurrentUser().id === id;

  return (
    <View accessible style={styles.row}>
      <Avatar name={name} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {isCurrentUser ? t('users.ownName', { name }) : name}
          </Text>
          <Pill label={t(`labels.role.${role}`)} tone={active ? 'brand' : 'grey'} />
        </View>
        <Text variant="secondary" numberOfLines={1}>
          {email}
        </Text>
        {!active && (
          <Text variant="secondary" tone="red">
            {t('users.deactivated')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
