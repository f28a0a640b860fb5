import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/theme';

import { EMPTY_RANGE, type RangeValues } from './numericRanges';

type Props = {
  ranges: RangeValues[];
  /** Messages by field path: `numericRanges` or `numericRanges.0.max`. */
  fieldErrors: Partial<Record<string, string>>;
  onChange: (ranges: RangeValues[]) => void;
};

const MAX_RANGE_COUNT = 10;
// The numeric keypads of iOS have no minus key.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumericRangeInputs({ ranges, fieldErrors, onChange }: Props): ReactElement {
  function changeRange(index: number, changes: Partial<RangeValues>): void {
    onChange(
      ranges.map((range, rangeIndex) => (rangeIndex === index ? { ...range, ...changes } : range)),
    );
  }

  function removeRange(index: number): void {
    onChange(ranges.filter((_, rangeIndex) => rangeIndex !== index));
  }

  return (
    <>
      {ranges.map(({ min, max }, index) => {
        const label = index === 0 ? 'Answer' : `Answer ${index + 1}`;
        return (
          <View key={index} style={styles.range}>
            <View style={styles.bound}>
              <TextField
                label={label}
                keyboardType={KEYBOARD_TYPE}
                value={min}
                onChangeText={(text) => changeRange(index, { min: text })}
                error={fieldErrors[`numericRanges.${index}.min`] ?? fieldErrors.numericRanges}
              />
            </View>
            <View style={styles.bound}>
              <TextField
                label="Up to"
                aria-label={`${label} up to`}
                labelAction={
                  index > 0 ? { label: 'Remove', onPress: () => removeRange(index) } : undefined
                }
                placeholder="Optional"
                keyboardType={KEYBOARD_TYPE}
                value={max}
                onChangeText={(text) => changeRange(index, { max: text })}
                error={fieldErrors[`numericRanges.${index}.max`]}
              />
            </View>
          </View>
        );
      })}
      <Text variant="meta" color="textMuted">
        Fill in “Up to” to accept a range. Both ends count as correct.
      </Text>
      {ranges.length < MAX_RANGE_COUNT && (
        <Button
          variant="outline"
          size="small"
          icon={Plus}
          label="Accept another answer"
          onPress={() => onChange([...ranges, EMPTY_RANGE])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: spacing.md },
  bound: { flex: 1 },
});
