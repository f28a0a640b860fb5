import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tabs } from '@/components/ui/Tabs';
import { Text } from '@/components/ui/Text';
import { layout, spacing, useTheme } from '@/theme';

import type { PaperTab, PlayerQuestion } from '@/components/attempt/paperLayout';
import { openQuestion, type Player } from './playerActions';

type Props = { player: Player; question: PlayerQuestion };

function describePhase(tabs: PaperTab[], phaseIndex: number, phaseCount: number): string {
  const nextNames = tabs.filter((tab) => tab.phaseIndex === phaseIndex + 1).map(({ name }) => name);
  const note = nextNames.length > 0 ? `Next: ${nextNames.join(', ')}` : 'Earlier parts are closed';
  return `Part ${phaseIndex + 1} of ${phaseCount} · ${note}`;
}

/** The tabs of the current phase. A tab opens its first question. */
export function SectionTabs({ player, question }: Props): ReactElement {
  const { colors } = useTheme();
  const { tabs, paper } = player.layout;
  const { phaseIndex } = question.section;
  const options = tabs.flatMap((tab, index) =>
    tab.phaseIndex === phaseIndex ? [{ value: String(index), label: tab.name }] : [],
  );

  function openTab(value: string): void {
    const firstQuestion = tabs[Number(value)]?.questions[0];
    if (firstQuestion && Number(value) !== question.tabIndex) openQuestion(player, firstQuestion);
  }

  return (
    <>
      <Tabs options={options} value={String(question.tabIndex)} onChange={openTab} />
      {paper.phases.length > 1 && (
        <View style={[styles.phase, { backgroundColor: colors.accentTint }]}>
          <Text variant="caption" color="accentText" align="center">
            {describePhase(tabs, phaseIndex, paper.phases.length)}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  phase: { paddingHorizontal: layout.gutter, paddingVertical: spacing.xs },
});
