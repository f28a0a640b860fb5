import { randomBytes } from 'node:crypto';

import type { NcertInput } from '../../../src/ncert/ncert.schemas.js';
import {
  allowEditor,
  allowStudentsAndEditor,
  type RouteCases,
  type RouteContext,
  type RouteInput,
} from '../route-case.js';

const SOLUTIONS_CSV =
  'class,subject,chapter,exercise,question_no,solution\nXI,Physics,Waves,14.1,1,It doubles.\n';

function buildSolution(): NcertInput {
  return {
    classLevel: 'XI',
    subject: 'Physics',
    chapter: 'Motion in a Plane',
    exercise: '3.1',
    questionNo: randomBytes(8).toString('hex'),
    body: 'Resolve the velocity.',
  };
}

async function createSolutionInput({ editor }: RouteContext): Promise<RouteInput> {
  const { body } = await editor.post('/editor/ncert/solutions', buildSolution()).expect(201);
  const { id, classLevel, subject, chapter } = body;
  return { params: { id }, query: { classLevel, subject, chapter } };
}

function buildFileInput(): RouteInput {
  return { file: Buffer.from(SOLUTIONS_CSV) };
}

export const NCERT_CASES: RouteCases = {
  'GET /ncert/chapters': [allowStudentsAndEditor(200), createSolutionInput],
  'GET /ncert/exercises': [allowStudentsAndEditor(200), createSolutionInput],
  'GET /ncert/solutions': [allowStudentsAndEditor(200), createSolutionInput],
  'GET /ncert/solutions/{id}': [allowStudentsAndEditor(200), createSolutionInput],

  'POST /editor/ncert/solutions': [allowEditor(201), () => ({ body: buildSolution() })],
  'GET /editor/ncert/solutions/{id}': [allowEditor(200), createSolutionInput],
  'PUT /editor/ncert/solutions/{id}': [
    allowEditor(200),
    async (context) => ({
      ...(await createSolutionInput(context)),
      body: { ...buildSolution(), version: 1 },
    }),
  ],
  'DELETE /editor/ncert/solutions/{id}': [allowEditor(204), createSolutionInput],
  'GET /editor/ncert/imports/template': [allowEditor(200)],
  'POST /editor/ncert/imports/preview': [allowEditor(200), buildFileInput],
  'POST /editor/ncert/imports': [allowEditor(200), buildFileInput],
};
