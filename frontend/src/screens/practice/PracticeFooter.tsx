import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDuration } from '@/lib/format';

import { countQuestions, NO_FILTERS, planTest, type DraftProps } from './practiceDraft';
import { openPlayer, useStartPractice } from './useStartPractice';

export function PracticeFooter(props: DraftProps & { testId: string }): ReactElement {
  const { testId, draft, overview } = props;
  const start = useStartPractice();
  const { matchCount, questionCount, durationMin } = planTest(overview, draft);
  if (matchCount === 0) return <NoMatches {...props} />;

  function startPractice(): void {
    const { exam, source, chapters, difficulties } = draft;
    const input = {
      id: testId,
      exam,
      source,
      chapters: chapters.length > 0 ? chapters : undefined,
      difficulties: difficulties.length > 0 ? difficulties : undefined,
      questionCount,
      durationMin: draft.durationMin ?? undefined,
    };
    start.mutate(input, { onSuccess: openPlayer });
  }

  const matchText = formatCount(matchCount, 'question matches', 'questions match');
  const isShort = matchCount < draft.questionCount;
  return (
    <>
      {start.isError && (
        <Banner tone="error" title="Practice didn’t start" message={getErrorMessage(start.error)} />
      )}
      <Text
        variant="meta"
        color={isShort ? 'warning' : 'textMuted'}
        align="center"
        aria-live="polite"
      >
        {isShort ? `Only ${matchText}` : `${matchText} · private and unranked`}
      </Text>
      <Button
        label={`Start ${formatCount(questionCount, 'question')} · ${formatDuration(durationMin * 60)}`}
        isLoading={start.isPending}
        onPress={startPractice}
      />
    </>
  );
}

/** Offers the smallest change of the choices that finds questions. */
function NoMatches({ draft, overview, onChange }: DraftProps): ReactElement {
  const alternatives = [
    { label: 'Use any difficulty', changes: { difficulties: [] } },
    { label: 'Use all questions', changes: { source: NO_FILTERS.source } },
    { label: 'Use all chapters', changes: { chapters: [] } },
  ];
  const { label, changes } = alternatives.find(
    (alternative) => countQuestions(overview.groups, { ...draft, ...alternative.changes }) > 0,
  ) ?? { label: 'Clear filters', changes: NO_FILTERS };
  return (
    <>
      <Text variant="meta" color="warning" align="center" aria-live="polite">
        No questions match these choices
      </Text>
      <Button variant="secondary" label={label} onPress={() => onChange(changes)} />
    </>
  );
}
