import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { reviewCard } from '@/api/revision';
import type { Schemas } from '@/api/types';
import { RichText } from '@/components/rich-text/RichText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { isRefusal } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { playHaptic } from '@/lib/haptics';
import { type Outcome, questionTypeLabels } from '@/lib/labels';
import { toDecimalString } from '@/store/attempts/numericInput';
import { layout, spacing } from '@/theme';

import { AnswerInput } from './AnswerInput';
import { BookmarkButton } from './BookmarkButton';
import { CardSolutionView } from './CardSolutionView';
import { QuestionSource } from './QuestionSource';
import { ReviewVerdict } from './ReviewVerdict';

type Props = {
  question: Schemas['DueQuestion'];
  glyphs: Schemas['GlyphTable'];
  index: number;
  questionCount: number;
  /** `outcome` is null when the server refused the review. */
  onNext: (outcome: Outcome | null) => void;
};

/** One question of a round: the answer, then its solution. */
export function ReviewStep({
  question,
  glyphs,
  index,
  questionCount,
  onNext,
}: Props): ReactElement {
  const [value, setValue] = useState<Schemas['AnswerValue']>(null);
  const [solution, setSolution] = useState<Schemas['RevisionSolution']>();
  const review = useMutation({
    mutationFn: (answer: Schemas['AnswerValue']) =>
      reviewCard(question.id, { value: answer, reviewCount: question.reviewCount }),
    onSuccess: (reviewed) => {
      playHaptic(reviewed.response.outcome === 'correct' ? 'success' : 'error');
      setSolution(reviewed);
    },
  });
  const isRefused = isRefusal(review.error) || hasErrorCode(review.error, 'cardNotDue');
  const answer = typeof value === 'string' ? toDecimalString(value) : value;

  function applyAnnotation(annotation: Schemas['Annotation']): void {
    setSolution((current) => current && { ...current, card: { ...current.card, ...annotation } });
  }

  const header = (
    <>
      <ScreenHeader
        title={`Question ${index + 1} of ${questionCount}`}
        backIcon={X}
        backLabel="End revision"
        trailing={
          solution && <BookmarkButton annotation={solution.card} onSaved={applyAnnotation} />
        }
      />
      <View style={styles.progress}>
        <ProgressBar
          progress={(index + (solution ? 1 : 0)) / questionCount}
          label="Questions revised"
        />
      </View>
    </>
  );

  const footer =
    solution || isRefused ? (
      <>
        {solution ? (
          <ReviewVerdict solution={solution} />
        ) : (
          <Banner tone="neutral" title="This question is no longer due" />
        )}
        <Button
          label={index + 1 < questionCount ? 'Next question' : 'Finish'}
          onPress={() => onNext(solution?.response.outcome ?? null)}
        />
      </>
    ) : (
      <>
        {review.error && (
          <Banner
            tone="error"
            title="Couldn’t check your answer"
            message={getErrorMessage(review.error)}
          />
        )}
        <View style={styles.actions}>
          <Button
            label="Don’t know"
            variant="outline"
            isDisabled={review.isPending}
            isLoading={review.isPending && review.variables === null}
            style={styles.action}
            onPress={() => review.mutate(null)}
          />
          <Button
            label="Check"
            isDisabled={answer === null}
            isLoading={review.isPending && answer !== null}
            style={styles.action}
            onPress={() => review.mutate(answer)}
          />
        </View>
      </>
    );

  return (
    <Screen header={header} footer={footer}>
      <QuestionSource
        subject={question.subject}
        topicName={question.topicName}
        detail={questionTypeLabels[question.type]}
      />
      <RichText document={question.text} glyphs={glyphs} />
      {solution ? (
        <CardSolutionView solution={solution} onSaved={applyAnnotation} />
      ) : (
        <AnswerInput question={question} glyphs={glyphs} value={value} onChange={setValue} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
