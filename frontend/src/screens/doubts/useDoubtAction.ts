import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { invalidateDoubts } from '@/api/doubts';
import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/lib/toast';

/** A one-tap change outside a drawer: it refreshes the doubts and reports its outcome in a toast. */
export function useDoubtAction(): UseMutationResult<
  void,
  unknown,
  { sendRequest: () => Promise<void>; successMessage: string }
> {
  return useMutation({
    mutationFn: ({ sendRequest }) => sendRequest(),
    onSuccess: (_result, { successMessage }) => showToast(successMessage, 'success'),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: invalidateDoubts,
  });
}
