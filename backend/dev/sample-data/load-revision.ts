import type { INestApplicationContext } from '@nestjs/common';

import { addMs, DAY_MS } from '../../src/common/durations.js';
import { NotebookService } from '../../src/revision/notebook.service.js';
import { ReviewsService } from '../../src/revision/reviews.service.js';
import type { AnnotationChange, Card } from '../../src/revision/revision.schemas.js';
import type { FakeClock } from '../fake-clock.js';
import type { SampleData } from './load-sample-data.js';
import { Random } from './random.js';

const CARD_COUNT = 100;
const UNREVIEWED_CARD_COUNT = 8;
const CORRECT_SHARE = 0.85;

/** Model-written; repeated over the notebook, newest card first. */
const ANNOTATIONS: (AnnotationChange | null)[] = [
  { cause: 'concept', note: 'Read this part of the chapter again before the next mock.' },
  { cause: 'calculation', isBookmarked: true },
  null,
  { cause: 'concept' },
  { cause: 'misread', note: 'Underline what is asked, and check the units.' },
  { cause: 'calculation' },
  { cause: 'guess' },
  { cause: 'concept' },
];

/** Tags the test student's mistakes, and reviews the older ones on each day that they fell due. */
export async function loadRevision(
  app: INestApplicationContext,
  clock: FakeClock,
  { testLogins: { student } }: SampleData,
): Promise<void> {
  const now = clock.now();
  const notebookService = app.get(NotebookService);
  const query = { limit: CARD_COUNT, isBookmarked: undefined, hasNote: undefined };
  const { items: cards } = await notebookService.listCards(student.id, query);
  for (const [index, { questionId }] of cards.entries()) {
    const change = ANNOTATIONS[index % ANNOTATIONS.length];
    if (change) {
      await notebookService.updateAnnotation(student.id, questionId, change);
    }
  }

  const random = new Random('revision');
  const lastReviewAt = addMs(now, -DAY_MS);
  for (const card of cards.slice(UNREVIEWED_CARD_COUNT)) {
    let { dueAt } = card;
    while (dueAt !== null && new Date(dueAt) <= lastReviewAt) {
      clock.setTime(new Date(dueAt));
      ({ dueAt } = await reviewCard(app, student.id, card, random.getBoolean(CORRECT_SHARE)));
    }
  }
  clock.setTime(now);
}

async function reviewCard(
  app: INestApplicationContext,
  userId: string,
  { questionId }: Card,
  isCorrect: boolean,
): Promise<Card> {
  const { question, reviewCount } = await app.get(NotebookService).getCard(userId, questionId);
  const [range] = question.numericRanges;
  const correctValue = range ? range.min.toFixed(2) : question.correctOptions;
  const input = { value: isCorrect ? correctValue : null, reviewCount };
  return (await app.get(ReviewsService).reviewCard(userId, questionId, input)).card;
}
