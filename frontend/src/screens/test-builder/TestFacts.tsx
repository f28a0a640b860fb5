import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Cover } from '@/components/illustrations/Cover';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { formatDuration, formatNumber } from '@/lib/format';
import type { Difficulty } from '@/lib/labels';
import { DifficultyMixBar } from '@/screens/series/DifficultyMixBar';

import { getTotalMinutes, listQuestionIds, type TestDraft } from './testDraft';

type Props = { draft: TestDraft; questions: Schemas['Question'][] };

/** The cover and the totals of a test. */
export function TestFacts({ draft, questions }: Props): ReactElement {
  const { sections } = draft;
  const [subject, ...otherSubjects] = new Set(sections.map((section) => section.subject));
  const maxScore = sections.reduce(
    (sum, { marksCorrect, maxAnsweredCount, questionIds }) =>
      sum + marksCorrect * (maxAnsweredCount ?? questionIds.length),
    0,
  );
  const countQuestions = (level: Difficulty): number =>
    questions.filter(({ difficulty }) => difficulty === level).length;

  return (
    <>
      <Cover
        item={draft}
        subject={otherSubjects.length === 0 ? subject : null}
        caption={draft.series?.title}
      />
      <Card>
        <StatGrid>
          <StatTile label="Questions" value={formatNumber(listQuestionIds(sections).length)} />
          <StatTile label="Marks" value={formatNumber(maxScore)} />
          <StatTile label="Time" value={formatDuration(getTotalMinutes(draft) * 60)} />
        </StatGrid>
        <DifficultyMixBar
          mix={{
            simple: countQuestions('simple'),
            intermediate: countQuestions('intermediate'),
            difficult: countQuestions('difficult'),
          }}
        />
      </Card>
    </>
  );
}
