import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Banner, Button, OptionList } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useReportRecipients } from '@/hooks/use-reports';

const MAX_RECIPIENT_COUNT = 20;

interface EmailFormProps {
  isSending: boolean;
  onSend: (recipientIds: string[]) => void;
}

export function EmailForm({ isSending, onSend }: EmailFormProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [recipientIds, setRecipientIds] = useState<string[]>([]);
  const query = useReportRecipients(useDebouncedValue(text.trim()));
  const count = recipientIds.length;
  const isOverLimit = count > MAX_RECIPIENT_COUNT;

  const options = (query.data ?? []).map(({ id, name, email }) => ({
    value: id,
    label: id === user?.id ? t('users.ownName', { name }) : name,
    description: email,
    left: <Avatar name={name} />,
  }));

  return (
    <>
      <View style={styles.recipients}>
        <OptionList
          role="checkbox"
          options={options}
          selectedValues={recipientIds}
          onPress={({ value }) => setRecipientIds(xor(recipientIds, [value]))}
          search={{
            placeholder: t('reports.share.search'),
            text,
            onChangeText: setText,
            query,
          }}
        />
      </View>
      {isOverLimit && <Banner message={t('reports.share.limit', { count: MAX_RECIPIENT_COUNT })} />}
      <Button
        icon="paper-plane-outline"
        label={count > 0 ? t('reports.share.send', { count }) : t('reports.share.choose')}
        loading={isSending}
        disabled={count === 0 || isOverLimit || isOffline}
        onPress={() => onSend(recipientIds)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  recipients: { flex: 1, gap: spacing.md, overflow: 'hidden' },
});
