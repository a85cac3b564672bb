import { showToast } from '@/components/ui';
import { getSpecificErrorMessage } from '@/utils/error-message';

/** The `mutate` options that report the outcome in a toast. */
export function buildToastCallbacks(successMessage: string) {
  return {
    onSuccess: () => showToast(successMessage),
    onError: (error: Error) => showToast(getSpecificErrorMessage(error), 'error'),
  };
}
