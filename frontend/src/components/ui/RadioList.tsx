import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import type { SelectProps } from './selectOption';
import { Text } from './Text';

/** Full-width choices, for a picker drawer or a wizard step. */
export function RadioList<Value extends string>({
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={styles.list}>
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
              styles.option,
              { backgroundColor: isSelected ? colors.accentTint : colors.card },
            ]}
          >
            <View style={styles.text}>
              <Text variant="row" color={isSelected ? 'accentText' : 'text'}>
                {option.label}
              </Text>
              {option.description ? (
                <Text variant="meta" color="textSecondary">
                  {option.description}
                </Text>
              ) : null}
            </View>
            {isSelected && <Icon icon={Check} size={20} color="accentText" />}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  text: { flex: 1, gap: 2 },
});
