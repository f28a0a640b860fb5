import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { signIn } from '@/api/auth';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { EmailField, PasswordField } from '@/components/account/AccountFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { emailSchema } from '@/lib/accountFields';
import { playHaptic } from '@/lib/haptics';
import { zodResolver } from '@/lib/zodResolver';
import { getServices } from '@/services';
import { spacing } from '@/theme';

import { useCredentialsDraftStore } from './credentialsDraftStore';
import { GoogleSignInButton } from './GoogleSignInButton';
import { PrivacyPolicyLink } from './PrivacyPolicyLink';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInForm(): ReactElement {
  const { googleSignIn, ExtraSignInOptions } = getServices();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signInMutation = useMutation({ mutationFn: signIn, onError: () => playHaptic('error') });
  const submit = form.handleSubmit((credentials) => {
    if (!signInMutation.isPending) signInMutation.mutate(credentials);
  });

  function openRegistration(): void {
    useCredentialsDraftStore.setState(form.getValues());
    router.push('/register');
  }

  function openPasswordReset(): void {
    useCredentialsDraftStore.setState({ email: form.getValues('email') });
    router.push('/forgot-password');
  }

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        labelAction={{ label: 'Forgot password?', onPress: openPasswordReset }}
        placeholder="Your password"
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      {signInMutation.isError && (
        <Banner tone="error" title={getErrorMessage(signInMutation.error)} />
      )}
      <Button label="Sign in" isLoading={signInMutation.isPending} onPress={() => submit()} />
      {googleSignIn && <GoogleSignInButton googleSignIn={googleSignIn} />}
      {hasErrorCode(signInMutation.error, 'invalidCredentials') ? (
        <Button
          label="Create an account with this email"
          variant="outline"
          onPress={openRegistration}
        />
      ) : (
        <View style={styles.registrationPrompt}>
          <Text variant="meta" color="textMuted">
            New here?
          </Text>
          <TextLink label="Create an account" onPress={openRegistration} />
        </View>
      )}
      <PrivacyPolicyLink />
      {ExtraSignInOptions && <ExtraSignInOptions />}
    </>
  );
}

const styles = StyleSheet.create({
  registrationPrompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
