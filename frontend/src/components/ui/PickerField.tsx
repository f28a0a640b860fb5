import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { FieldFrame, getFieldBoxStyle, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { PickerDrawer } from './PickerDrawer';
import { PressableScale } from './PressableScale';
import { findOptionLabel, type SelectProps } from './selectOption';
import { Text } from './Text';

type Props<Value extends string> = SelectProps<Value> & FieldFrameProps & { placeholder: string };

/** A form field whose value is chosen in a `PickerDrawer`. */
export function PickerField<Value extends string>({
  label,
  labelAction,
  hint,
  error,
  placeholder,
  ...selectProps
}: Props<Value>): ReactElement {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = findOptionLabel(selectProps);
  return (
    <FieldFrame label={label} labelAction={labelAction} hint={hint} error={error}>
      <PressableScale
        aria-label={`${label}: ${selectedLabel ?? placeholder}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={getFieldBoxStyle(theme, { hasError: error !== undefined, isFocused: isOpen })}
      >
        <Text variant="input" color={selectedLabel ? 'text' : 'textMuted'} style={styles.value}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} size={20} color="textMuted" />
      </PressableScale>
      <PickerDrawer
        {...selectProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
