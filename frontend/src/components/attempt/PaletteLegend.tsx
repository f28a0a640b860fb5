import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { PaletteShape } from './PaletteShape';
import { PALETTE_STATES, paletteStateLabels, type PaletteCounts } from './paletteState';

export function PaletteLegend({ counts }: { counts?: PaletteCounts }): ReactElement {
  return (
    <View style={styles.legend}>
      {PALETTE_STATES.map((state) => (
        <View
          key={state}
          accessible
          aria-label={counts && `${paletteStateLabels[state]}: ${counts[state]}`}
          style={styles.entry}
        >
          <PaletteShape state={state} size={26} value={counts?.[state]} />
          <Text variant="meta" style={styles.label}>
            {paletteStateLabels[state]}
            {state === 'answeredAndMarked' && (
              <Text variant="caption" color="textMuted">
                {'  '}(will be evaluated)
              </Text>
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  entry: {
    flexBasis: '50%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
});
