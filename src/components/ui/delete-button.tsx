import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOffline } from '@/hooks/use-is-offline';
import { getErrorMessage } from '@/utils/error-message';

import { ConfirmationSheet } from './confirmation-sheet';
import { IconButton } from './icon-button';

interface DeleteButtonProps {
  /** The label of the icon button and of the confirming button. */
  label: string;
  title: string;
  message: string;
  /** A rejection is shown in the sheet, which then stays open. */
  onDelete: () => Promise<void>;
}

/** A trash button that asks for confirmation. It is disabled while offline. */
export function DeleteButton({ label, title, message, onDelete }: DeleteButtonProps) {
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const mutation = useMutation({ mutationFn: onDelete, onSuccess: closeSheet });

  function openSheet() {
    mutation.reset();
    setIsSheetOpen(true);
  }

  return (
    <>
      <IconButton
        variant="dangerTonal"
        icon="trash-outline"
        label={label}
        disabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        isDestructive
        icon="trash"
        title={title}
        message={message}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        action={{ label, loading: mutation.isPending, onPress: () => mutation.mutate() }}
      />
    </>
  );
}
