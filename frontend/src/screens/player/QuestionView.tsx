import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { countAnswered } from '@/components/attempt/paletteState';
import { ImageZoomContext } from '@/components/rich-text/ImageZoomContext';
import { getSpokenText } from '@/components/rich-text/richDocument';
import { Badge } from '@/components/ui/Badge';
import { OptionRow } from '@/components/ui/OptionRow';
import { useAttempt } from '@/store/attempts/attemptHooks';
import { layout, spacing } from '@/theme';

import { NumericAnswer } from './NumericAnswer';
import type { PlayerQuestion } from '@/components/attempt/paperLayout';
import { selectOption, type Player } from './playerActions';
import { PreloadedText } from './PreloadedText';
import { QuestionHeading } from './QuestionHeading';

type Props = { player: Player; question: PlayerQuestion };

/** Each part selects its own state, so an answer does not render the question's text again. */
export const QuestionView = memo(function QuestionView({ player, question }: Props): ReactElement {
  const { questions } = player.layout;
  const scrollRef = useRef<ScrollView>(null);
  // The option rows and the keypad stay mounted between questions; only the rich text is keyed.
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [question]);

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <QuestionHeading question={question} questionCount={questions.length} />
      <QuestionNotes player={player} question={question} />
      <PreloadedText player={player} question={question} />
      {question.type === 'numeric' ? (
        <NumericAnswer player={player} question={question} />
      ) : (
        <View role={question.type === 'singleMCQ' ? 'radiogroup' : 'group'} style={styles.options}>
          {question.options.map((document, index) => (
            <Option key={index} {...{ player, question, document, index }} />
          ))}
        </View>
      )}
    </ScrollView>
  );
});

function QuestionNotes({ player, question: { id, section } }: Props): ReactElement | null {
  const { maxAnsweredCount, questions } = section;
  const isMarked = useAttempt(player.attemptId, ({ answers }) => answers[id]?.marked === true);
  const limitNote = useAttempt(player.attemptId, ({ answers }) =>
    maxAnsweredCount === null
      ? null
      : `Answer any ${maxAnsweredCount} of ${questions.length} · ${countAnswered(questions, answers)} answered`,
  );
  if (!isMarked && !limitNote) return null;
  return (
    <View style={styles.notes}>
      {limitNote ? <Badge label={limitNote} tone="info" /> : null}
      {isMarked && <Badge label="Marked for review" tone="accent" icon={Bookmark} />}
    </View>
  );
}

type OptionProps = Props & { document: PlayerQuestion['text']; index: number };

function Option({ player, question, document, index }: OptionProps): ReactElement {
  const isSelected = useAttempt(player.attemptId, ({ answers }) => {
    const value = answers[question.id]?.value;
    return Array.isArray(value) && value.includes(index);
  });
  return (
    <OptionRow
      index={index}
      state={isSelected ? 'selected' : 'idle'}
      isMultiple={question.type === 'multiMCQ'}
      accessibilityText={getSpokenText(document)}
      onPress={() => selectOption(player, question, index)}
    >
      <ImageZoomContext value={false}>
        <PreloadedText player={player} question={question} optionIndex={index} />
      </ImageZoomContext>
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  options: { gap: spacing.sm },
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.sm },
});
