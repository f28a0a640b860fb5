import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { FieldFrame, getFieldBoxStyle, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type Props = FieldFrameProps & {
  selectedLabel: string | undefined;
  placeholder: string;
  isOpen: boolean;
  onPress: () => void;
};

/** A form field that shows a chosen value and opens the drawer in which it is chosen. */
export function PickerTrigger({
  selectedLabel,
  placeholder,
  isOpen,
  onPress,
  ...frameProps
}: Props): ReactElement {
  const theme = useTheme();
  const hasError = frameProps.error !== undefined;
  return (
    <FieldFrame {...frameProps}>
      <PressableScale
        aria-label={`${frameProps.label}: ${selectedLabel ?? placeholder}`}
        aria-expanded={isOpen}
        onPress={() => onPress()}
        style={getFieldBoxStyle(theme, { hasError, isFocused: isOpen })}
      >
        <Text variant="input" color={selectedLabel ? 'text' : 'textMuted'} style={styles.value}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} size={20} color="textMuted" />
      </PressableScale>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
