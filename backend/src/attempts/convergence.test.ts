import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createRunningAttempt,
  submitAttempt,
  type TestFixture,
} from '../../test/attempt-factories.js';
import { createQuestion, createQuestions, createTest } from '../../test/content-factories.js';
import { useTestApp } from '../../test/test-app.js';
import type { AnswerValue } from '../grading/grading.schemas.js';
import { type AnswerBatch, exitActionSchema } from './answers.schemas.js';

const app = useTestApp();

/** Two single-correct questions of which one counts, a multi-correct and a numeric question. */
async function createMixedTest(): Promise<TestFixture> {
  const editor = await app.createUser('editor');
  const singleIds = (await createQuestions(editor, 2)).map(({ id }) => id);
  const multi = await createQuestion(editor, { type: 'multiMCQ' });
  const numeric = await createQuestion(editor, { type: 'numeric' });
  const test = await createTest(editor, {
    sections: [
      { questionIds: singleIds, maxAnsweredCount: 1 },
      { questionIds: [multi.id], hasPartialMarking: true },
      { questionIds: [numeric.id] },
    ],
  });
  return { editor, testId: test.id, questionIds: [...singleIds, multi.id, numeric.id] };
}

/** Stamps come from a small set, so that the two devices often tie. */
function generateBatch(questionIds: string[]): fc.Arbitrary<AnswerBatch> {
  const stamp = fc.nat(3).map((seconds) => seconds * 1000);
  const option = fc.nat(1).map((index) => [index]);
  const values: fc.Arbitrary<AnswerValue>[] = [
    option,
    option,
    fc.subarray([0, 1, 2, 3]),
    fc.constantFrom('5', '5.0', '6', '-'),
  ];
  const changes = questionIds.map((questionId, index) =>
    fc.record(
      {
        questionId: fc.constant(questionId),
        value: fc.option(values[index]!),
        marked: fc.boolean(),
        changedAtMs: stamp,
      },
      { requiredKeys: ['questionId', 'changedAtMs'] },
    ),
  );
  const visit = fc.record({
    questionId: fc.constantFrom(...questionIds),
    startMs: stamp,
    endMs: stamp.map((durationMs) => 3000 + durationMs),
    exitAction: fc.constantFrom(undefined, ...exitActionSchema.options),
  });
  return fc.record({
    answers: fc.array(fc.oneof(...changes), { maxLength: 8 }),
    visits: fc.array(visit, { maxLength: 3 }),
  });
}

/** Sends each round of batches concurrently, submits `lastBatches`, and returns what was graded. */
async function deliver(test: TestFixture, rounds: AnswerBatch[][], lastBatches: AnswerBatch[]) {
  const { student, attempt, path } = await createRunningAttempt(app, test);
  for (const round of rounds) {
    await Promise.all(round.map((batch) => student.put(`${path}/answers`, batch).expect(200)));
  }
  const { answers, result } = await submitAttempt(student, attempt.id, {
    answers: lastBatches.flatMap((batch) => batch.answers),
    visits: lastBatches.flatMap((batch) => batch.visits),
  });
  const { responses } = (await student.get(`${path}/solutions`).expect(200)).body;
  return { answers, responses, score: result.score, sections: result.sections };
}

it(
  'converges for any order, duplication and retry of batches from two devices',
  { timeout: 120_000 },
  async () => {
    const test = await createMixedTest();
    const batches = fc.array(generateBatch(test.questionIds), { minLength: 2, maxLength: 6 });
    // A round has one request per device. A batch that no round delivers is retried with the submit.
    const schedule = fc.array(fc.array(fc.nat(5), { minLength: 1, maxLength: 2 }), {
      minLength: 2,
      maxLength: 8,
    });

    await fc.assert(
      fc.asyncProperty(batches, schedule, async (allBatches, indexRounds) => {
        const rounds = indexRounds.map((indexes) =>
          indexes.map((index) => allBatches[index % allBatches.length]!),
        );
        const lostBatches = allBatches.filter((batch) => !rounds.flat().includes(batch));

        expect(await deliver(test, rounds, lostBatches)).toEqual(
          await deliver(test, [], allBatches),
        );
      }),
      { seed: 20_270_113, numRuns: 40 },
    );
  },
);
