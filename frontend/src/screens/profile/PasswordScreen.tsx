import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { signInMethodsQueryOptions } from '@/api/auth';
import { ResetMailSent } from '@/components/account/ResetMailSent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useResetMailRequest } from '@/hooks/useResetMailRequest';
import { useCurrentUser } from '@/store/authStore';

import { ChangePasswordForm } from './ChangePasswordForm';

/** Changes the password. A user who has none, or has forgotten it, gets a reset link. */
export function PasswordScreen(): ReactElement {
  const { email } = useCurrentUser();
  const methodsQuery = useQuery(signInMethodsQueryOptions);
  const { sendMail, isSending, sentEmail, failureMessage } = useResetMailRequest();

  const header = <ScreenHeader title="Password" />;
  const mailFailure = failureMessage && <Banner tone="error" title={failureMessage} />;

  if (sentEmail) {
    return (
      <Screen
        header={header}
        footer={<Button label="Done" onPress={() => router.dismissTo('/profile')} />}
      >
        <ResetMailSent
          message={`A link is on its way to ${sentEmail}. After choosing a password, you will sign in again.`}
        />
      </Screen>
    );
  }
  if (methodsQuery.data?.hasPassword) {
    return (
      <ChangePasswordForm
        header={header}
        isSendingMail={isSending}
        onForgotPassword={() => sendMail(email)}
      >
        {mailFailure}
      </ChangePasswordForm>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        methodsQuery.data && (
          <Button label="Email me a link" isLoading={isSending} onPress={() => sendMail(email)} />
        )
      }
    >
      <QueryView query={methodsQuery} skeleton={<SkeletonList rowCount={2} rowHeight={76} />}>
        {() => (
          <EmptyState
            illustration="locked"
            title="You sign in with Google"
            message="Your account has no password. To sign in with your email too, we can send you a link to choose one."
          />
        )}
      </QueryView>
      {mailFailure}
    </Screen>
  );
}
