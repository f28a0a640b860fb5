import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { changePassword } from '@/api/auth';
import { setServerErrors } from '@/api/formErrors';
import { PasswordField } from '@/components/account/AccountFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ACCOUNT_FIELD_WORDING, NEW_PASSWORD_HINT, newPasswordSchema } from '@/lib/accountFields';
import { showToast } from '@/lib/toast';
import { zodResolver } from '@/lib/zodResolver';

const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.'),
  newPassword: newPasswordSchema,
});

const FIELD_WORDING = {
  currentPassword: 'That is not your current password.',
  newPassword: ACCOUNT_FIELD_WORDING.password,
};

type Props = PropsWithChildren<{
  header: ReactElement;
  isSendingMail: boolean;
  onForgotPassword: () => void;
}>;

export function ChangePasswordForm({
  header,
  isSendingMail,
  onForgotPassword,
  children,
}: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (change) => {
    try {
      await changePassword(change);
      showToast('Password changed', 'success');
      router.dismissTo('/profile');
    } catch (error) {
      setServerErrors(form, error, FIELD_WORDING);
    }
  });

  return (
    <Screen
      header={header}
      footer={<Button label="Change password" isLoading={isSubmitting} onPress={() => submit()} />}
    >
      <Text color="textSecondary">
        You will stay signed in on this phone, and be signed out everywhere else.
      </Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        labelAction={{
          label: isSendingMail ? 'Sending…' : 'Forgot it?',
          onPress: onForgotPassword,
        }}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        onSubmitEditing={() => !isSubmitting && submit()}
      />
      {errors.root?.server?.message && <Banner tone="error" title={errors.root.server.message} />}
      {children}
    </Screen>
  );
}
