import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing, type Tone, useTheme } from '@/theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  description: string;
  icon: IconComponent;
  tone: Tone;
}

interface ChoiceListProps<Value> {
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceList<Value extends string>({
  choices,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={styles.list}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <PressableScale
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.label}
            accessibilityHint={choice.description}
            haptic
            onPress={() => onChange(choice.value)}
            style={[
              styles.choice,
              { borderColor: isSelected ? colors.accentText : colors.divider },
            ]}
          >
            <IconDisc icon={choice.icon} tone={choice.tone} />
            <View style={styles.text}>
              <Text variant="header">{choice.label}</Text>
              <Text variant="meta" color="textMuted">
                {choice.description}
              </Text>
            </View>
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accentText' : 'inputBorder'}
            />
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  text: { flex: 1, gap: 2 },
});
