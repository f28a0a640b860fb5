import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod/v3';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { playHaptic } from '@/lib/haptics';
import { zodResolver } from '@/lib/zodResolver';
import { radii } from '@/theme';

const codeFormSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/\s/g, '').toUpperCase())
    .refine((code) => /^[A-Z0-9]{6}$/.test(code), 'Enter the 6 letters and digits of the code.'),
});

type Props = {
  label: string;
  submitLabel: string;
  unknownCodeWording: string;
  /** A rejection is shown below the field, which keeps its text. */
  onSubmit: (code: string) => Promise<void>;
};

export function CodeForm({
  label,
  submitLabel,
  unknownCodeWording,
  onSubmit,
}: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const { isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ code }) => {
    try {
      await onSubmit(code);
      Keyboard.dismiss();
      form.reset();
    } catch (error) {
      playHaptic('error');
      const isUnknown = hasErrorCode(error, 'unknownCode');
      form.setError('code', { message: isUnknown ? unknownCodeWording : getErrorMessage(error) });
    }
  });

  return (
    <FormTextField
      control={form.control}
      name="code"
      label={label}
      placeholder="6 characters"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => !isSubmitting && submit()}
      trailing={
        <Button
          size="small"
          style={styles.button}
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={() => submit()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 72, borderRadius: radii.tile },
});
