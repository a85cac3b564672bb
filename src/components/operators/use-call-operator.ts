import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '@/components/ui';
import type { OperatorContact } from '@/types/api';

type Contact = Pick<OperatorContact, 'name' | 'phone'>;

/** Returns a function that opens the dialer, or shows a toast with the reason that it cannot. */
export function useCallOperator(): (operator: Contact | null | undefined) => void {
  const { t } = useTranslation();

  return (operator) => {
    if (!operator) {
      showToast(t('call.noOperator'), 'info');
      return;
    }
    const { name, phone } = operator;
    if (!phone) {
      showToast(t('call.noPhone', { name }), 'info');
      return;
    }
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => {
      showToast(t('call.noDialer', { name, phone }), 'error');
    });
  };
}
