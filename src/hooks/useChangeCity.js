import { useMutation } from '@tanstack/react-query';

import { updateCustomer } from '../api/customers';
import { showErrorToast } from '../components/ToastHost';
import { setCustomer } from '../stores/sessionStore';

/** @import { UseMutateFunction } from '@tanstack/react-query' */
/** @import { Customer } from '../api/schema' */

/** @returns {UseMutateFunction<Customer, Error, string>} Saves a city id in the profile. */
export function useChangeCity() {
  const mutation = useMutation({
    mutationFn: (cityId) => updateCustomer({ cityId }),
    onSuccess: setCustomer,
    onError: showErrorToast,
  });
  return mutation.mutate;
}
