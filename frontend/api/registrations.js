import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { buildAppLink } from '../utils/links';
import { apiClient } from './client';
import { paymentKeys } from './payments';
import { testKeys } from './tests';
import { walletKeys } from './wallet';

/** @typedef {import('./schema').components['schemas']} Schemas */

const POLL_INTERVAL_MS = 4000;

function invalidateAfterPayment(queryClient) {
  for (const queryKey of [testKeys.all, walletKeys.all, paymentKeys.all]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

function storeRegistration(queryClient, /** @type {Schemas['RegistrationResponse']} */ registration) {
  queryClient.setQueryData(testKeys.detail(registration.testId), (test) => test && { ...test, registration });
}

/** @returns {Promise<Schemas['RegistrationResponse']>} */
function refreshRegistration(registrationId) {
  return apiClient.post(`/registrations/${registrationId}/refresh`);
}

/** Registers for `test` with a payment method. For a card it stays pending until the checkout page closes. */
export function useRegister(/** @type {Schemas['CatalogDetail']} */ test) {
  const queryClient = useQueryClient();
  const { browser } = useServices();
  return useMutation({
    async mutationFn(/** @type {Schemas['PaymentMethod'] | undefined} */ method) {
      const body = { testId: test.id, method, expectedFeeInr: test.feeInr };
      const registration = await apiClient.post('/registrations', body);
      storeRegistration(queryClient, registration);
      if (!registration.checkoutUrl) return;
      await browser.openCheckout(registration.checkoutUrl, buildAppLink(`tests/${test.id}`));
      // A failed refresh is not a failed payment, and polling repeats it.
      await refreshRegistration(registration.id).then(
        (latest) => storeRegistration(queryClient, latest),
        () => {},
      );
    },
    // Also after an error: a request whose response was lost may have registered the student.
    onSettled: () => invalidateAfterPayment(queryClient),
  });
}

/** Asks about a pending card payment until it settles, also after the app was killed during checkout. */
export function usePendingPaymentPolling(/** @type {Schemas['RegistrationResponse'] | null} */ registration) {
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['registrations', registration?.id, registration?.paymentId, registration?.status],
    async queryFn() {
      const latest = await refreshRegistration(registration.id);
      if (latest.payment?.status !== 'pending' || latest.status !== registration.status) {
        invalidateAfterPayment(queryClient);
      }
      return latest;
    },
    enabled: registration?.payment?.status === 'pending',
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}
