import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/theme';

import { listOpenQuestions, type PlayerQuestion } from '@/components/attempt/paperLayout';
import { changeValue, leaveQuestion, openQuestion, type Player } from './playerActions';

type Props = {
  player: Player;
  question: PlayerQuestion;
  /** Called when a Next button is pressed on the last open question. */
  onReachEnd: () => void;
};

export function PlayerFooter({ player, question, onReachEnd }: Props): ReactElement {
  const questions = listOpenQuestions(player.layout, question.section.phaseIndex);
  const index = questions.indexOf(question);
  const previousQuestion = questions[index - 1];
  const nextQuestion = questions[index + 1];

  function goToNext(exitAction: 'saveAndNext' | 'markAndNext'): void {
    leaveQuestion(player, question, exitAction, nextQuestion ?? question);
    if (!nextQuestion) onReachEnd();
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          variant="outline"
          size="small"
          label="Mark for Review & Next"
          onPress={() => goToNext('markAndNext')}
          style={styles.smallButton}
        />
        <Button
          variant="outline"
          size="small"
          label="Clear Response"
          onPress={() => changeValue(player, question, () => null)}
          style={styles.smallButton}
        />
      </View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous question"
          size={50}
          isDisabled={!previousQuestion}
          onPress={() => previousQuestion && openQuestion(player, previousQuestion)}
        />
        <Button label="Save & Next" onPress={() => goToNext('saveAndNext')} style={styles.fill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  smallButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  fill: { flex: 1 },
});
