import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { setServerErrors } from '@/api/formErrors';
import { updateProfile } from '@/api/me';
import { DisplayNameField } from '@/components/account/AccountFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ACCOUNT_FIELD_WORDING, displayNameSchema } from '@/lib/accountFields';
import { showToast } from '@/lib/toast';
import { zodResolver } from '@/lib/zodResolver';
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
      <DisplayNameField
        control={form.control}
        name="displayName"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => !isSubmitting && submit()}
      />
      {errors.root?.server?.message && <Banner tone="error" title={errors.root.server.message} />}
    </Screen>
  );
}
