import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, CardGroup, Footnote, KeyValueRow, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/context/session';
import { useOperator } from '@/hooks/use-operators';

const AVATAR_SIZE = 56;

export function IdentityCard() {
  const { t } = useTranslation();
  const { name, email, role, workspace, operatorId } = useCurrentUser();
  const phone = useOperator(operatorId ?? undefined).data?.phone;

  return (
    <>
      <CardGroup>
        <View style={styles.header}>
          <Avatar name={name} size={AVATAR_SIZE} />
          <View style={styles.identity}>
            <Text variant="compactTitle">{name}</Text>
            <Text selectable color="textSecondary">
              {email}
            </Text>
          </View>
        </View>
        <KeyValueRow label={t('profile.role')} value={t(`labels.role.${role}`)} />
        <KeyValueRow label={t('profile.workspace')} value={workspace.name} />
        {phone ? <KeyValueRow label={t('profile.phone')} value={phone} /> : null}
      </CardGroup>
      {role !== 'admin' && <Footnote>{t('profile.editNote')}</Footnote>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  identity: { flex: 1 },
});
