import { useMutation } from '@tanstack/react-query';

import { requestPasswordReset } from '@/api/auth';
import { getErrorMessage, hasErrorCode } from '@/api/errors';

interface ResetMailRequest {
  sendMail: (email: string) => void;
  isSending: boolean;
  /** The address of the request that succeeded. */
  sentEmail: string | undefined;
  failureMessage: string | undefined;
  resetRequest: () => void;
}

function getFailureMessage(error: unknown): string {
  return hasErrorCode(error, 'rateLimited')
    ? 'Too many links were asked for. Use the latest one, or try again in an hour.'
    : getErrorMessage(error);
}

export function useResetMailRequest(): ResetMailRequest {
  const request = useMutation({ mutationFn: requestPasswordReset });
  return {
    sendMail: (email) => {
      if (!request.isPending) request.mutate(email);
    },
    isSending: request.isPending,
    sentEmail: request.isSuccess ? request.variables : undefined,
    failureMessage: request.isError ? getFailureMessage(request.error) : undefined,
    resetRequest: request.reset,
  };
}
