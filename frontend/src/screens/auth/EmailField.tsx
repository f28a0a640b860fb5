import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';

interface EmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Email"
      icon={Mail}
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
    />
  );
}
