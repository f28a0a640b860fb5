import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { signInWithGoogle } from '@/api/auth';
import { ApiError, getErrorMessage, hasErrorCode } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { logger } from '@/lib/logger';
import type { GoogleSignIn } from '@/services/googleSignIn';

function getFailureMessage(error: unknown): string {
  if (hasErrorCode(error, 'emailTaken')) {
    return 'This email already has an account. Sign in with its password.';
  }
  const isConnectionOrLimit = error instanceof ApiError && [0, 429].includes(error.status);
  return isConnectionOrLimit
    ? getErrorMessage(error)
    : 'Google sign-in did not work. Try again, or use your email.';
}

export function GoogleSignInButton({ googleSignIn }: { googleSignIn: GoogleSignIn }): ReactElement {
  const signIn = useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) await signInWithGoogle(idToken);
    },
    onError: (error) => logger.warn('Google sign-in failed', { error }),
  });

  return (
    <>
      <Button
        label="Continue with Google"
        variant="outline"
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.isError && <Banner tone="error" title={getFailureMessage(signIn.error)} />}
    </>
  );
}
