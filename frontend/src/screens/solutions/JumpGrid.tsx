import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { formatSignedNumber } from '@/lib/format';
import { outcomeLabels, outcomeTones } from '@/lib/labels';
import { layout, radii, spacing, useTheme } from '@/theme';

import { groupBySection, type SolutionEntry } from './solutionEntries';

type Props = {
  entries: SolutionEntry[];
  currentIndex: number;
  onSelect: (questionId: string) => void;
};

const MIN_CELL_WIDTH = 54;

/** Question numbers by section. Each shows its marks, so that colour is not the only cue. */
export function JumpGrid({ entries, currentIndex, onSelect }: Props): ReactElement[] {
  const { tones, colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, layout.columnWidth) - 2 * layout.gutter;
  const columnCount = Math.max(
    1,
    Math.floor(gridWidth / (MIN_CELL_WIDTH * Math.max(1, fontScale))),
  );
  const cellSize: ViewStyle = {
    width: Math.floor((gridWidth + spacing.sm) / columnCount) - spacing.sm,
  };
  const currentId = entries[currentIndex]?.question.id;

  return groupBySection(entries).map((group, groupIndex) => (
    <View key={groupIndex} style={styles.group}>
      <Text role="heading" variant="label" color="textMuted">
        {group.name}
      </Text>
      <View style={styles.grid}>
        {group.entries.map(({ question, response }) => {
          const tone = outcomeTones[response.outcome];
          const isCurrent = question.id === currentId;
          return (
            <PressableScale
              key={question.id}
              aria-label={`Question ${question.number}, ${outcomeLabels[response.outcome]}`}
              accessibilityState={{ selected: isCurrent }}
              haptic
              onPress={() => onSelect(question.id)}
              style={[
                styles.cell,
                cellSize,
                { backgroundColor: tones[tone].tint },
                isCurrent && { borderColor: colors.accentText },
              ]}
            >
              <Text variant="row" isTabular>
                {question.number}
              </Text>
              <Text variant="caption" tone={tone} isTabular>
                {response.outcome === 'skipped' ? '–' : formatSignedNumber(response.marks)}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.tile,
  },
});
