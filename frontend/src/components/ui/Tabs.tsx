import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, LIMITED_FONT_SCALE, spacing, useTheme } from '@/theme';

import { PressableScale } from './PressableScale';
import { SelectionScroller } from './SelectionScroller';
import type { SelectProps } from './selectOption';
import { Text } from './Text';

/** Underlined tabs that share the width, and scroll when they do not fit. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.divider }]}>
      <SelectionScroller
        role="tablist"
        options={options}
        value={value}
        contentStyle={styles.content}
        optionStyle={styles.option}
        renderOption={(option) => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              role="tab"
              aria-selected={isSelected}
              haptic
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <View style={[styles.label, isSelected && { borderColor: colors.accentText }]}>
                <Text
                  variant="row"
                  color={isSelected ? 'text' : 'textMuted'}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {option.label}
                </Text>
              </View>
            </PressableScale>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  option: { flexGrow: 1 },
  tab: { alignItems: 'center', paddingHorizontal: 1 },
  label: {
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
