import { useMutation } from '@tanstack/react-query';

import { apiClient } from '../api/client';
import { setToken } from '../api/token';

export default function useSignOut() {
  return useMutation({
    mutationFn: () => apiClient.post('/auth/sign-out'),
    onSettled: () => setToken(''),
    meta: { isErrorInline: true },
  });
}
