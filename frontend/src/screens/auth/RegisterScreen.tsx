import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { registerAccount } from '@/api/auth';
import { setServerErrors } from '@/api/formErrors';
import { DisplayNameField, EmailField, PasswordField } from '@/components/account/AccountFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import {
  ACCOUNT_FIELD_WORDING,
  displayNameSchema,
  emailSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from '@/lib/accountFields';
import { zodResolver } from '@/lib/zodResolver';

import { clearCredentialsDraft, useCredentialsDraftStore } from './credentialsDraftStore';
import { PrivacyPolicyLink } from './PrivacyPolicyLink';

const registrationSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function RegisterScreen(): ReactElement {
  const draft = useCredentialsDraftStore();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { displayName: '', ...draft },
  });
  const { errors, isSubmitting } = form.formState;
  useEffect(() => clearCredentialsDraft, []);

  const submit = form.handleSubmit(async (registration) => {
    try {
      await registerAccount(registration);
    } catch (error) {
      setServerErrors(form, error, ACCOUNT_FIELD_WORDING);
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="Create an account" />}
      footer={<Button label="Create account" isLoading={isSubmitting} onPress={() => submit()} />}
    >
      <Text variant="title">Welcome to Kasoti</Text>
      {errors.root?.server?.message && <Banner tone="error" title={errors.root.server.message} />}
      <DisplayNameField
        control={form.control}
        name="displayName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        hint={NEW_PASSWORD_HINT}
        placeholder="Choose a password"
        autoComplete="new-password"
        onSubmitEditing={() => !isSubmitting && submit()}
      />
      <PrivacyPolicyLink />
    </Screen>
  );
}
