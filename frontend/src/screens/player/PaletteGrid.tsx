import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PaletteLegend } from '@/components/attempt/PaletteLegend';
import { PaletteShape } from '@/components/attempt/PaletteShape';
import {
  countPaletteStates,
  getPaletteState,
  paletteStateLabels,
} from '@/components/attempt/paletteState';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { useAttempt } from '@/store/attempts/attemptHooks';
import { layout, radii, spacing, useTheme } from '@/theme';

import type { PlayerQuestion } from '@/components/attempt/paperLayout';

type Props = {
  attemptId: string;
  questions: PlayerQuestion[];
  currentQuestionId: string;
  onSelect: (question: PlayerQuestion) => void;
};

const CELL_SIZE = 50;
const HORIZONTAL_INSET = 2 * (layout.gutter + spacing.sm);

/** The legend and the cells. Each cell selects its own state, so an answer renders only one. */
export function PaletteGrid({
  attemptId,
  questions,
  currentQuestionId,
  onSelect,
}: Props): ReactElement {
  const gridWidth = Math.min(useWindowDimensions().width, layout.columnWidth) - HORIZONTAL_INSET;
  const columnCount = Math.floor(gridWidth / CELL_SIZE);
  return (
    <>
      <CountedLegend attemptId={attemptId} questions={questions} />
      <Card style={styles.grid}>
        {questions.map((question) => (
          <View
            key={question.id}
            style={[styles.column, { width: Math.floor(gridWidth / columnCount) }]}
          >
            <PaletteCell
              attemptId={attemptId}
              question={question}
              isCurrent={question.id === currentQuestionId}
              onSelect={onSelect}
            />
          </View>
        ))}
      </Card>
    </>
  );
}

function CountedLegend({
  attemptId,
  questions,
}: Pick<Props, 'attemptId' | 'questions'>): ReactElement {
  const counts = useAttempt(attemptId, ({ answers }) => countPaletteStates(questions, answers));
  return <PaletteLegend counts={counts} />;
}

type CellProps = Pick<Props, 'attemptId' | 'onSelect'> & {
  question: PlayerQuestion;
  isCurrent: boolean;
};

function PaletteCell({ attemptId, question, isCurrent, onSelect }: CellProps): ReactElement {
  const { colors } = useTheme();
  const state =
    useAttempt(attemptId, ({ answers }) => getPaletteState(answers[question.id])) ?? 'notVisited';
  return (
    <PressableScale
      aria-label={`Question ${question.number}, ${paletteStateLabels[state].toLowerCase()}`}
      accessibilityState={{ selected: isCurrent }}
      haptic
      onPress={() => onSelect(question)}
      style={[styles.cell, isCurrent && { borderColor: colors.accentText }]}
    >
      <PaletteShape state={state} size={38} value={question.number} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  column: { alignItems: 'center', paddingVertical: 1 },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.tile,
  },
});
