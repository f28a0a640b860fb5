import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { layout, spacing, useTheme } from '@/theme';

import { FORMULA_SNIPPETS, type Snippet } from './snippets';

type Props = {
  label: string;
  onInsert: (snippet: Snippet) => void;
  /** Pinned beside the scrolling symbols. */
  trailing?: ReactNode;
};

export function SymbolBar({ label, onInsert, trailing }: Props): ReactElement {
  const { colors } = useTheme();
  const divider = { borderColor: colors.divider };
  return (
    <View role="toolbar" aria-label={label} style={[styles.bar, divider]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.symbols}
      >
        {FORMULA_SNIPPETS.map((snippet) => (
          <PressableScale
            key={snippet.name}
            aria-label={snippet.name}
            haptic
            onPress={() => onInsert(snippet)}
            style={styles.symbol}
          >
            <Text variant="row" color="accentText">
              {snippet.symbol}
            </Text>
          </PressableScale>
        ))}
      </ScrollView>
      {trailing ? <View style={[styles.trailing, divider]}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  symbols: { paddingHorizontal: spacing.xs },
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  trailing: { justifyContent: 'center', borderLeftWidth: 1 },
});
