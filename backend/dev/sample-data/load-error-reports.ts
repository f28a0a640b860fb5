import type { INestApplicationContext } from '@nestjs/common';

import { addMs, HOUR_MS } from '../../src/common/durations.js';
import type { QuestionReportInput } from '../../src/question-quality/question-reports.schemas.js';
import { QuestionReportsService } from '../../src/question-quality/question-reports.service.js';
import type { FakeClock } from '../fake-clock.js';
import type { SampleData } from './load-sample-data.js';

const TEST_TITLE = 'JEE Main Mock 1';

/** `questionIndex` counts across the paper. */
const REPORTS: (QuestionReportInput & { questionIndex: number })[] = [
  { questionIndex: 3, reason: 'wrongKey', comment: 'I solved it twice and got a different value.' },
  { questionIndex: 3, reason: 'wrongKey', comment: '' },
  { questionIndex: 3, reason: 'wrongExplanation', comment: 'The last step skips too much.' },
  { questionIndex: 22, reason: 'unclearQuestion', comment: 'How should the answer be rounded?' },
  { questionIndex: 31, reason: 'displayProblem', comment: 'It is hard to read on a small phone.' },
  { questionIndex: 56, reason: 'other', comment: 'Is this still in the syllabus?' },
];

/** Files model-written reports, each by another student, in the hours before the clock's time. */
export async function loadErrorReports(
  app: INestApplicationContext,
  clock: FakeClock,
  { tests, attempts, testLogins }: SampleData,
): Promise<void> {
  const now = clock.now();
  const questions = tests
    .filter(({ title }) => title === TEST_TITLE)
    .flatMap(({ sections }) => sections.flatMap((section) => section.questions));
  const cohortAttempts = attempts.filter(
    ({ testTitle, userId }) => testTitle === TEST_TITLE && userId !== testLogins.student.id,
  );
  for (const [index, { questionIndex, ...input }] of REPORTS.entries()) {
    const question = questions[questionIndex];
    const attempt = cohortAttempts[index];
    if (!question || !attempt) {
      throw new Error(`"${TEST_TITLE}" has no question ${questionIndex} or no attempt ${index}`);
    }
    clock.setTime(addMs(now, (index - REPORTS.length) * HOUR_MS));
    await app.get(QuestionReportsService).createReport(attempt.userId, question.id, input);
  }
  clock.setTime(now);
}
