import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { toSelectOptions } from '@/lib/labels';
import { spacing } from '@/theme';

type Props<Value extends string> = FieldFrameProps & {
  labels: Record<Value, string>;
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
  role?: 'radio' | 'checkbox';
};

/** A labelled field of chips that wrap. */
export function ChipGroup<Value extends string>({
  labels,
  isSelected,
  onPress,
  role,
  ...frameProps
}: Props<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.chips}>
        {toSelectOptions(labels).map(({ value, label }) => (
          <Chip
            key={value}
            role={role}
            label={label}
            isSelected={isSelected(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
