import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { NumericKey } from '@/store/attempts/numericInput';
import { radii, spacing, useTheme } from '@/theme';

type Props = {
  onPressKey: (key: NumericKey) => void;
  /** A `TypedNumber`. */
  children: ReactNode;
};

const KEYS: NumericKey[] = ['7', '8', '9', '4', '5', '6', '1', '2', '3', '0', '.', '-'];
const KEY_NAMES: Partial<Record<NumericKey, string>> = { '.': 'Decimal point', '-': 'Minus sign' };

function toDisplayText(text: string): string {
  return text.replace('-', '−');
}

/** The exam's on-screen keypad. The system keyboard would cover the question. */
export function NumericKeypad({ onPressKey, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.field, { borderColor: colors.accentText }]}>
        {children}
        <IconButton
          icon={Delete}
          label="Backspace"
          variant="plain"
          onPress={() => onPressKey('backspace')}
        />
      </View>
      <View style={styles.keypad}>
        {KEYS.map((key) => (
          <PressableScale
            key={key}
            aria-label={KEY_NAMES[key] ?? key}
            haptic
            onPress={() => onPressKey(key)}
            style={[styles.key, { backgroundColor: colors.card }]}
          >
            <Text variant="section">{toDisplayText(key)}</Text>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

export function TypedNumber({ typedText }: { typedText: string }): ReactElement {
  const text = toDisplayText(typedText);
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={`Your answer: ${text || 'empty'}`}
      style={styles.typed}
    >
      {text ? (
        <Text variant="stat" isTabular>
          {text}
        </Text>
      ) : (
        <Text color="textMuted">Up to 2 decimal places</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto', gap: spacing.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.input,
  },
  typed: { flex: 1 },
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 50,
    borderRadius: radii.input,
  },
});
