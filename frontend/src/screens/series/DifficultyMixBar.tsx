import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { difficultyLabels, type Difficulty } from '@/lib/labels';
import { radii, useTheme, type ColorName } from '@/theme';

import { listDifficultyShares } from './difficultyMix';

const segmentColors: Record<Difficulty, ColorName> = {
  simple: 'chartGreen',
  intermediate: 'chartAmber',
  difficult: 'chartRed',
};

export function DifficultyMixBar({ mix }: { mix: Schemas['DifficultyMix'] }): ReactElement | null {
  const { colors } = useTheme();
  const shares = listDifficultyShares(mix);
  if (shares.length === 0) return null;

  // The no-break space keeps a percentage on the line of its level.
  const summary = shares
    .map(
      ({ difficulty, percent }) => `${percent}%\u00A0${difficultyLabels[difficulty].toLowerCase()}`,
    )
    .join(' · ');
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ difficulty, percent }) => (
          <View
            key={difficulty}
            style={[
              styles.segment,
              { flexGrow: percent, backgroundColor: colors[segmentColors[difficulty]] },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 6, height: 6, borderRadius: radii.full },
});
