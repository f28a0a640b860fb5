import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label'
> & { label?: string };

export function DisplayNameField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return (
    <FormTextField
      label="Name"
      hint="Others see this name on leaderboards and doubts. A first name is enough."
      icon={UserRound}
      placeholder="Your name"
      autoComplete="given-name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return (
    <FormTextField
      label="Email"
      icon={Mail}
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return <FormTextField label="Password" icon={Lock} isPassword returnKeyType="go" {...props} />;
}
