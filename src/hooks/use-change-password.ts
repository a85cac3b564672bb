import { useMutation } from '@tanstack/react-query';

import { changePassword } from '@/services/endpoints/auth';

export function useChangePassword() {
  // gcTime 0 removes the passwords from the mutation cache when the form unmounts.
  return useMutation({ mutationFn: changePassword, gcTime: 0 });
}
