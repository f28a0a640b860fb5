import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaletteLegend } from '@/components/attempt/PaletteLegend';
import { PaletteShape } from '@/components/attempt/PaletteShape';
import {
  countAnswered,
  countPaletteStates,
  PALETTE_STATES,
  paletteStateLabels,
} from '@/components/attempt/paletteState';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { useAttempt } from '@/store/attempts/attemptHooks';
import { updateAttempt } from '@/store/attempts/attemptStore';
import { queueSubmission } from '@/store/attempts/localAttempt';
import { spacing } from '@/theme';

import type { PaperTab } from '@/components/attempt/paperLayout';
import type { Player } from './playerActions';

type Props = { player: Player; phaseIndex: number; isOpen: boolean; onClose: () => void };

export function SubmitDrawer({ player, phaseIndex, isOpen, onClose }: Props): ReactElement {
  const { attemptId, layout } = player;
  const answeredCount = useAttempt(attemptId, ({ answers }) =>
    countAnswered(layout.questions, answers),
  );
  const laterNames = layout.tabs
    .filter((tab) => tab.phaseIndex > phaseIndex)
    .map(({ name }) => name);
  const total = formatCount(layout.questions.length, 'question');
  return (
    <ConfirmDrawer
      isOpen={isOpen}
      onClose={onClose}
      title="Submit test?"
      message={`You have answered ${answeredCount ?? 0} of ${total}. You can’t change them after you submit.`}
      confirmLabel="Submit"
      cancelLabel="Keep going"
      onConfirm={() => updateAttempt(attemptId, queueSubmission)}
    >
      {laterNames.length > 0 && (
        <Banner
          tone="warning"
          title={`${laterNames.join(', ')} will be left unanswered`}
          message="Submitting ends the whole test. The next part opens when the timer reaches zero."
        />
      )}
      <Card>
        {layout.tabs.map((tab, index) => (
          <SummaryRow key={index} attemptId={attemptId} tab={tab} />
        ))}
      </Card>
      <PaletteLegend />
    </ConfirmDrawer>
  );
}

function SummaryRow({ attemptId, tab }: { attemptId: string; tab: PaperTab }): ReactElement | null {
  const counts = useAttempt(attemptId, ({ answers }) => countPaletteStates(tab.questions, answers));
  if (!counts) return null;
  const spokenCounts = PALETTE_STATES.map(
    (state) => `${counts[state]} ${paletteStateLabels[state].toLowerCase()}`,
  );
  return (
    <View accessible aria-label={`${tab.name}: ${spokenCounts.join(', ')}`} style={styles.row}>
      <Text variant="row" style={styles.name}>
        {tab.name}
      </Text>
      {PALETTE_STATES.map((state) => (
        <PaletteShape key={state} state={state} size={26} value={counts[state]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});
