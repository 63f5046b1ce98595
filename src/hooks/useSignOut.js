import { useMutation } from '@tanstack/react-query';

import { revokeSession } from '../api/auth';
import { endSession } from '../stores/sessionStore';

/** @import { UseMutationResult } from '@tanstack/react-query' */

/** @returns {UseMutationResult<void>} Signs out on this phone even if the server is unreachable. */
export function useSignOut() {
  return useMutation({ mutationFn: revokeSession, onSettled: () => endSession() });
}
