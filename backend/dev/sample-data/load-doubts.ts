import { randomUUID } from 'node:crypto';

import type { INestApplicationContext } from '@nestjs/common';

import { addMs, HOUR_MS, MINUTE_MS } from '../../src/common/durations.js';
import { ModerationService } from '../../src/doubts/moderation.service.js';
import { PostingService } from '../../src/doubts/posting.service.js';
import type { User } from '../../src/users/users.schemas.js';
import type { FakeClock } from '../fake-clock.js';
import { SAMPLE_THREADS, type SampleAuthor, type SampleThread } from './doubt-threads.js';
import { getRequired } from './get-required.js';
import type { SampleData } from './load-sample-data.js';

const THREAD_INTERVAL_MS = 7 * HOUR_MS;
const REPLY_INTERVAL_MS = 25 * MINUTE_MS;

export async function loadDoubts(
  app: INestApplicationContext,
  clock: FakeClock,
  sampleData: SampleData,
): Promise<void> {
  const now = clock.now();
  for (const [index, thread] of SAMPLE_THREADS.entries()) {
    clock.setTime(addMs(now, (index - SAMPLE_THREADS.length) * THREAD_INTERVAL_MS));
    await loadThread(app, clock, sampleData, thread);
  }
  clock.setTime(now);
}

async function loadThread(
  app: INestApplicationContext,
  clock: FakeClock,
  sampleData: SampleData,
  thread: SampleThread,
): Promise<void> {
  const postingService = app.get(PostingService);
  const moderationService = app.get(ModerationService);
  const { subject, title, body, replies = [], reportCount = 0 } = thread;
  const id = randomUUID();
  const author = getAuthor(sampleData, thread.author);
  const questionId = thread.hasLinkedQuestion
    ? findSubmittedQuestionId(sampleData, author, subject)
    : undefined;
  await postingService.createThread(author, { id, subject, title, body, questionId });

  for (const reply of replies) {
    clock.advance(REPLY_INTERVAL_MS);
    const input = { id: randomUUID(), body: reply.body };
    await postingService.createReply(getAuthor(sampleData, reply.author), id, input);
    if (reply.isAccepted) await moderationService.acceptReply(author, id, input.id);
  }
  for (const reporter of sampleData.cohort.slice(0, reportCount)) {
    await moderationService.reportPost(reporter, id, 'spam');
  }
}

function getAuthor({ testLogins, cohort }: SampleData, author: SampleAuthor): User {
  return typeof author === 'number'
    ? getRequired(new Map(cohort.entries()), author)
    : testLogins[author];
}

function findSubmittedQuestionId(
  { attempts, tests }: SampleData,
  user: User,
  subject: SampleThread['subject'],
): string | undefined {
  return tests
    .filter((test) =>
      attempts.some(({ userId, testId }) => userId === user.id && testId === test.id),
    )
    .flatMap((test) => test.sections.flatMap((section) => section.questions))
    .find((question) => question.topic.subject === subject)?.id;
}
