import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { setServerErrors } from '@/api/formErrors';
import { updateProfile } from '@/api/me';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ACCOUNT_FIELD_WORDING, DISPLAY_NAME_HINT, displayNameSchema } from '@/lib/accountFields';
import { showToast } from '@/lib/toast';
import { useCurrentUser } from '@/store/authStore';

const nameFormSchema = z.object({ displayName: displayNameSchema });

export function EditNameScreen(): ReactElement {
  const { displayName } = useCurrentUser();
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { displayName } });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (changes) => {
    try {
      await updateProfile(changes);
      showToast('Name saved', 'success');
      router.dismissTo('/profile');
    } catch (error) {
      setServerErrors(form, error, ACCOUNT_FIELD_WORDING);
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="Your name" />}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={() => submit()} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint={DISPLAY_NAME_HINT}
        icon={UserRound}
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => !isSubmitting && submit()}
      />
      {errors.root?.server?.message && <Banner tone="error" title={errors.root.server.message} />}
    </Screen>
  );
}
