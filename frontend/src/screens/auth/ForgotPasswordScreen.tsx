import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { EmailField } from '@/components/account/AccountFields';
import { ResetMailSent } from '@/components/account/ResetMailSent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useResetMailRequest } from '@/hooks/useResetMailRequest';
import { emailSchema } from '@/lib/accountFields';
import { zodResolver } from '@/lib/zodResolver';

import { clearCredentialsDraft, useCredentialsDraftStore } from './credentialsDraftStore';

const resetRequestSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen(): ReactElement {
  const email = useCredentialsDraftStore((draft) => draft.email);
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email } });
  const { sendMail, isSending, sentEmail, failureMessage, resetRequest } = useResetMailRequest();
  const submit = form.handleSubmit((values) => sendMail(values.email));
  useEffect(() => clearCredentialsDraft, []);

  const header = <ScreenHeader title="Reset password" />;
  if (sentEmail) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button label="Back to sign in" onPress={() => router.dismissTo('/sign-in')} />
            <Button label="I did not get it" variant="ghost" onPress={resetRequest} />
          </>
        }
      >
        <ResetMailSent
          message={`If ${sentEmail} has an account, a link to choose a new password is on its way.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Send link" isLoading={isSending} onPress={() => submit()} />}
    >
      <Text variant="title">Forgot your password?</Text>
      <Text color="textSecondary">
        Enter the email of your account, and we will send you a link to choose a new one.
      </Text>
      <EmailField
        control={form.control}
        name="email"
        autoFocus={email === ''}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      {failureMessage && <Banner tone="error" title={failureMessage} />}
    </Screen>
  );
}
