import { describe, expect, it } from 'vitest';

import { createQuestion, createTest } from '../../test/content-factories.js';
import { useTestApp } from '../../test/test-app.js';

const app = useTestApp();

describe('GET /editor/overview', () => {
  it('counts the content and lists the drafts', async () => {
    const editor = await app.createUser('editor');
    const { seriesId } = await createTest(editor);
    const draftTest = await createTest(editor, { seriesId, published: false });
    const draftQuestion = await createQuestion(editor, { status: 'draft', topicId: null });

    const { body } = await editor.get('/editor/overview').expect(200);

    expect(body).toMatchObject({
      counts: {
        topicCount: 2,
        questionCount: 3,
        draftQuestionCount: 1,
        incompleteQuestionCount: 1,
        seriesCount: 1,
        draftSeriesCount: 0,
        testCount: 2,
        draftTestCount: 1,
        visibleTestCount: 1,
      },
      draftQuestions: [{ id: draftQuestion.id }],
      draftTests: [{ id: draftTest.id }],
    });
  });
});
