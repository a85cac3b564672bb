import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, IconTile, ListRow } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useSession } from '@/context/session';

/** A `CardGroup` row that signs out after a confirmation. */
export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    void signOut();
  }

  return (
    <>
      <ListRow
        title={t('signOut.action')}
        titleTone="red"
        left={<IconTile icon="log-out-outline" tone="red" size={sizes.menuTile} />}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        requiresNetwork={false}
        icon="log-out-outline"
        title={t('signOut.title')}
        message={t('signOut.message')}
        action={{ label: t('signOut.action'), onPress: confirmSignOut }}
      />
    </>
  );
}
