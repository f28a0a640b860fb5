import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme';

import { Chip } from './Chip';
import { SelectionScroller } from './SelectionScroller';
import type { SelectProps } from './selectOption';

type Props<Value extends string> = SelectProps<Value> & {
  /** Pass true inside padded content, so that the row still scrolls to the screen's edges. */
  isInsideGutter?: boolean;
};

export function ChipRow<Value extends string>({
  options,
  value,
  onChange,
  isInsideGutter = false,
}: Props<Value>): ReactElement {
  return (
    <View style={isInsideGutter && styles.fullBleed}>
      <SelectionScroller
        role="radiogroup"
        options={options}
        value={value}
        contentStyle={styles.content}
        renderOption={(option) => (
          <Chip
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -layout.gutter },
  content: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingVertical: spacing.xs },
});
