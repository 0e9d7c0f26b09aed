import { notifications } from '@mantine/notifications';
import { MutationCache, QueryClient } from '@tanstack/react-query';

import { shouldRetryQuery } from '../../../frontend/api/ApiError';
import { getErrorMessage } from './errorMessages';

/**
 * Every mutation refetches the visible queries, and shows `meta.successMessage` or its error.
 * `meta.isErrorInline` leaves the error to the form.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: shouldRetryQuery, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess(_data, _variables, _context, { meta }) {
      if (meta?.successMessage) notifications.show({ color: 'var(--success)', message: meta.successMessage });
    },
    onError(error, _variables, _context, { meta }) {
      if (!meta?.isErrorInline)
        notifications.show({ color: 'red', message: getErrorMessage(error), autoClose: 10_000 });
    },
    onSettled: () => void queryClient.invalidateQueries(),
  }),
});
