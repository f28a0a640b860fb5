import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { layout, LIMITED_FONT_SCALE, radii, spacing, useTheme } from '@/theme';

import { PressableScale } from './PressableScale';
import type { SelectProps } from './selectOption';
import { Text } from './Text';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.card }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isLargeText && styles.contentWidth,
              isSelected && { backgroundColor: colors.accent },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radii.full },
  contentWidth: { flexBasis: 'auto' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.full,
  },
});
