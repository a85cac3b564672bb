import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './confirmation-sheet';

/**
 * Asks before the screen is removed while `isDirty` is true. Render `discardSheet`, and call
 * `allowLeaving` after a successful save, before navigating.
 */
export function useDiscardConfirmation(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function discardChanges() {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  const discardSheet = (
    <ConfirmationSheet
      isOpen={pendingAction !== null}
      onClose={() => setPendingAction(null)}
      isDestructive
      requiresNetwork={false}
      icon="trash"
      title={t('ui.discard.title')}
      message={t('ui.discard.message')}
      action={{ label: t('ui.discard.confirm'), onPress: discardChanges }}
      cancelLabel={t('ui.discard.cancel')}
    />
  );

  return { discardSheet, allowLeaving };
}
