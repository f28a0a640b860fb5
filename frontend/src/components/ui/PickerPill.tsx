import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout, LIMITED_FONT_SCALE, radii, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { PickerDrawer } from './PickerDrawer';
import { PressableScale } from './PressableScale';
import { findOptionLabel, type SelectProps } from './selectOption';
import { Text } from './Text';

type Props<Value extends string> = SelectProps<Value> & { title: string };

/** A compact trigger that shows the chosen option and opens a `PickerDrawer`. */
export function PickerPill<Value extends string>(props: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = findOptionLabel(props);
  return (
    <>
      <PressableScale
        aria-label={selectedLabel ? `${props.title}: ${selectedLabel}` : props.title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, { backgroundColor: colors.card }]}
      >
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.label}
        >
          {selectedLabel ?? props.title}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </PressableScale>
      <PickerDrawer {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
