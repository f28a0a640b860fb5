import {
  buildAnswers,
  createSimpleTest,
  sitTest,
  startAttempt,
  type TestFixture,
  WRONG,
} from '../../attempt-factories.js';
import { createQuestion, createTest } from '../../content-factories.js';
import {
  allowStudentsAndEditor,
  type RouteCases,
  type RouteContext,
  type RouteInput,
  type Statuses,
} from '../route-case.js';

const ATTEMPT_OWNER_ONLY: Statuses = [401, 200, 404, 403, 403, 404];
const STUDENT_AND_LINKED_MENTOR: Statuses = [401, 200, 403, 200, 403, 403];

/** `student` has answered the one question of a new test wrongly. */
export async function createMistake({
  editor,
  student,
}: RouteContext): Promise<TestFixture & Record<'attemptId' | 'questionId' | 'topicId', string>> {
  const { id: questionId, topicId } = await createQuestion(editor);
  const questionIds = [questionId];
  const { id: testId } = await createTest(editor, { sections: [{ questionIds }] });
  const { id: attemptId } = await sitTest(student, { testId, questionIds }, [WRONG]);
  return { editor, testId, questionIds, attemptId, questionId, topicId: topicId ?? '' };
}

async function createRunningInput({ app, student }: RouteContext): Promise<RouteInput> {
  const { testId } = await createSimpleTest(app, 1);
  return { params: { id: (await startAttempt(student, testId)).id } };
}

async function createAnswerInput({ app, student }: RouteContext): Promise<RouteInput> {
  const { testId, questionIds } = await createSimpleTest(app, 1);
  const { id } = await startAttempt(student, testId);
  const visits = [{ questionId: questionIds[0], startMs: 0, endMs: 1000 }];
  return { params: { id }, body: { answers: buildAnswers(questionIds, [WRONG]), visits } };
}

async function createSubmittedInput(context: RouteContext): Promise<RouteInput> {
  return { params: { id: (await createMistake(context)).attemptId } };
}

async function createReportInput(context: RouteContext): Promise<RouteInput> {
  const { attemptId } = await createMistake(context);
  return { params: { id: attemptId }, query: { studentId: context.student.id } };
}

export const ATTEMPT_CASES: RouteCases = {
  'POST /attempts': [
    allowStudentsAndEditor(200),
    async ({ editor }) => ({ body: { testId: (await createTest(editor)).id } }),
  ],
  'GET /attempts/{id}': [ATTEMPT_OWNER_ONLY, createSubmittedInput],
  'GET /attempts/{id}/paper': [ATTEMPT_OWNER_ONLY, createRunningInput],
  'PUT /attempts/{id}/answers': [ATTEMPT_OWNER_ONLY, createAnswerInput],
  'POST /attempts/{id}/submit': [ATTEMPT_OWNER_ONLY, createAnswerInput],
  'POST /attempts/{id}/discard': [ATTEMPT_OWNER_ONLY, createRunningInput],
  'GET /attempts/{id}/solutions': [ATTEMPT_OWNER_ONLY, createSubmittedInput],

  'GET /home': [allowStudentsAndEditor(200)],
  'GET /leaderboard': [
    allowStudentsAndEditor(200),
    async (context) => ({ query: { testId: (await createMistake(context)).testId } }),
  ],

  'GET /reports': [STUDENT_AND_LINKED_MENTOR, createReportInput],
  'GET /reports/attempts': [STUDENT_AND_LINKED_MENTOR, createReportInput],
  'GET /reports/topics': [STUDENT_AND_LINKED_MENTOR, createReportInput],
  'GET /reports/knowledge': [STUDENT_AND_LINKED_MENTOR, createReportInput],
  'GET /reports/causes': [STUDENT_AND_LINKED_MENTOR, createReportInput],
  'GET /reports/strategy': [STUDENT_AND_LINKED_MENTOR, createReportInput],
  'GET /reports/attempts/{id}/strategy': [STUDENT_AND_LINKED_MENTOR, createReportInput],
  'GET /reports/attempts/{id}/insights': [ATTEMPT_OWNER_ONLY, createSubmittedInput],
  // Each student gets their own mistakes in the topic.
  'GET /reports/topics/{id}/mistakes': [
    [401, 200, 200, 403, 403, 403],
    async (context) => ({ params: { id: (await createMistake(context)).topicId } }),
  ],
};
