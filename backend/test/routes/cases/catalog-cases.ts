import {
  buildTestInput,
  createQuestion,
  createSeries,
  createTest,
  importQuestions,
  createTopic,
} from '../../content-factories.js';
import {
  allowEditor,
  allowStudentsAndEditor,
  type RouteCases,
  type RouteContext,
  type RouteInput,
  withBody,
} from '../route-case.js';

const SERIES_BODY = { title: 'Optics', exam: 'neet', kind: 'mock', priceInr: 0 };

async function createSeriesInput({ editor }: RouteContext): Promise<RouteInput> {
  return { params: { id: (await createSeries(editor)).id } };
}

async function createTestInput({ editor }: RouteContext): Promise<RouteInput> {
  return { params: { id: (await createTest(editor)).id } };
}

async function createSelectionInput({ editor }: RouteContext): Promise<RouteInput> {
  return { body: { questionIds: [(await createQuestion(editor)).id] } };
}

export const CATALOG_CASES: RouteCases = {
  'GET /series': [allowStudentsAndEditor(200)],
  'GET /series/{id}': [allowStudentsAndEditor(200), createSeriesInput],
  'GET /tests/{id}': [allowStudentsAndEditor(200), createTestInput],

  'GET /editor/overview': [allowEditor(200)],
  'GET /editor/series': [allowEditor(200)],
  'POST /editor/series': [allowEditor(201), () => ({ body: SERIES_BODY })],
  'PUT /editor/series/{id}': [allowEditor(200), withBody(createSeriesInput, SERIES_BODY)],
  'PUT /editor/series/{id}/published': [
    allowEditor(200),
    withBody(createSeriesInput, { published: false }),
  ],
  'DELETE /editor/series/{id}': [allowEditor(204), createSeriesInput],

  'GET /editor/tests': [allowEditor(200)],
  'POST /editor/tests': [
    allowEditor(201),
    async ({ editor }) => ({ body: await buildTestInput(editor) }),
  ],
  'GET /editor/tests/{id}': [allowEditor(200), createTestInput],
  'PUT /editor/tests/{id}': [
    allowEditor(200),
    async ({ editor }) => {
      const test = await createTest(editor);
      return { params: { id: test.id }, body: test };
    },
  ],
  'PUT /editor/tests/{id}/published': [
    allowEditor(200),
    withBody(createTestInput, { published: false }),
  ],
  'POST /editor/tests/{id}/duplicate': [allowEditor(201), createTestInput],
  'DELETE /editor/tests/{id}': [allowEditor(204), createTestInput],

  'GET /editor/test-builder/patterns': [allowEditor(200)],
  'POST /editor/test-builder/fill': [
    allowEditor(200),
    () => ({ body: { sections: [{ questionType: 'singleMCQ', questionCount: 2 }] } }),
  ],
  'POST /editor/test-builder/split-import': [
    allowEditor(200),
    async ({ app, editor }) => {
      const { importId } = await importQuestions(app, [
        { topicId: (await createTopic(editor)).id },
      ]);
      return { body: { exam: 'jeeMain', importId } };
    },
  ],
  'POST /editor/test-builder/review': [allowEditor(200), createSelectionInput],
  'POST /editor/test-builder/preview': [allowEditor(200), createSelectionInput],
};
