import { changePassword } from '@/services/endpoints/auth';

import { useApiMutation } from './use-api-mutation';

export function useChangePassword() {
  // gcTime 0 removes the passwords from the mutation cache when the form unmounts.
  return useApiMutation({ mutationFn: changePassword, gcTime: 0 });
}
