import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { BareInput, type BareInputProps } from './BareInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldFrame, getFieldBoxStyle, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';

export type TextFieldProps = BareInputProps &
  FieldFrameProps & {
    icon?: IconComponent;
    isPassword?: boolean;
    /** Shows a counter. Longer text is kept, so that validation can ask to shorten it. */
    maxCharacterCount?: number;
    /** A control at the end of the box, such as a small submit button. */
    trailing?: ReactNode;
  };

export function TextField({
  label,
  labelAction,
  hint,
  error,
  icon,
  isPassword = false,
  maxCharacterCount,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = maxCharacterCount !== undefined && (
    <CharacterCounter text={inputProps.value ?? ''} maxCount={maxCharacterCount} />
  );

  return (
    <FieldFrame label={label} labelAction={labelAction} hint={hint} error={error} counter={counter}>
      <View
        style={[
          getFieldBoxStyle(theme, { hasError: error !== undefined, isFocused }),
          (isPassword || trailing !== undefined) && styles.boxWithButton,
        ]}
      >
        {icon && <Icon icon={icon} size={20} color="textMuted" />}
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, inputProps.style]}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxWithButton: { paddingRight: spacing.xs },
  multiline: { minHeight: 120, maxHeight: 260, textAlignVertical: 'top' },
});
