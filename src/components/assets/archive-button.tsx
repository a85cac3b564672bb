import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmationSheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePermission } from '@/context/session';
import { useIsOffline } from '@/hooks/use-is-offline';

import type { AssetKind } from './asset-kind';
import { buildToastCallbacks } from './mutation-toasts';

interface ArchiveButtonProps {
  kind: AssetKind;
  name: string;
  isArchived: boolean;
  setArchived: (archived: boolean) => Promise<unknown>;
  /** Shown in the confirmation. */
  warning?: ReactNode;
}

/** Archives after a confirmation, or restores. Renders nothing for a role that may not edit. */
export function ArchiveButton({
  kind,
  name,
  isArchived,
  setArchived,
  warning,
}: ArchiveButtonProps) {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: setArchived });

  function archiveAsset() {
    setIsConfirming(false);
    mutate(true, buildToastCallbacks(t(`${kind}.archive.done`, { name })));
  }

  function restoreAsset() {
    mutate(false, buildToastCallbacks(t(`${kind}.archive.restored`, { name })));
  }

  if (!canEdit) return null;
  return (
    <>
      <Button
        variant={isArchived ? 'filled' : 'dangerTonal'}
        icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
        label={t(isArchived ? `${kind}.archive.restore` : `${kind}.archive.action`)}
        loading={isPending}
        disabled={isOffline}
        onPress={isArchived ? restoreAsset : () => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        icon="archive"
        title={t(`${kind}.archive.title`, { name })}
        message={t(`${kind}.archive.message`)}
        action={{ label: t(`${kind}.archive.action`), onPress: archiveAsset }}
      >
        {warning}
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
