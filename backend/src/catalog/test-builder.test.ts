import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import {
  createQuestion,
  createTest,
  createTopic,
  importQuestions,
} from '../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import type { QuestionInput } from '../questions/questions.schemas.js';
import type { ExamPattern, FillResult } from './test-builder.schemas.js';

const app = useTestApp();
let editor: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
});

function repeatRow(count: number, row: Partial<QuestionInput>): Partial<QuestionInput>[] {
  return Array.from({ length: count }, () => row);
}

/** Creates a chapter with these questions, and returns a one-question section that draws on it. */
async function createChapter(rows: Partial<QuestionInput>[]) {
  const { id: topicId, chapter } = await createTopic(editor, {
    chapter: randomUUID(),
    exams: ['boards'],
  });
  const { results, importId } = await importQuestions(
    app,
    rows.map((row) => ({ ...row, topicId })),
  );
  const section = { questionType: 'singleMCQ', questionCount: 1, chapters: [chapter] };
  return { ids: results.map(({ id }) => id), importId, section };
}

async function fillSections(request: object): Promise<FillResult> {
  return (await editor.post('/editor/test-builder/fill', request).expect(200)).body;
}

async function getPattern(id: string): Promise<ExamPattern> {
  const { body } = await editor.get('/editor/test-builder/patterns').expect(200);
  return body.items.find((pattern: ExamPattern) => pattern.id === id);
}

describe('exam patterns', () => {
  it.each([
    ['jeeMain', 75, 300],
    ['jeeAdvanced2026Paper1', 48, 180],
    ['jeeAdvanced2026Paper2', 54, 180],
    ['neet', 180, 720],
    ['mhtCetPcm', 150, 200],
    ['mhtCetPcb', 200, 200],
  ])('%s has %d questions for %d marks', async (id, expectedCount, expectedScore) => {
    const { sections } = await getPattern(id);

    const marks = sections.flatMap((section) =>
      Array<number>(section.questionCount).fill(section.marksCorrect),
    );

    expect([marks.length, marks.reduce((sum, value) => sum + value)]).toEqual([
      expectedCount,
      expectedScore,
    ]);
  });

  it('builds a JEE Main mock with a pattern, a fill and a create request', async () => {
    for (const subject of ['Physics', 'Chemistry', 'Mathematics'] as const) {
      const { id: topicId } = await createTopic(editor, { subject });
      await importQuestions(app, [
        ...repeatRow(22, { topicId }),
        ...repeatRow(6, { topicId, type: 'numeric' }),
      ]);
    }

    const pattern = await getPattern('jeeMain');
    const filled = await fillSections(pattern);
    const sections = pattern.sections.map((section, index) => ({
      ...section,
      questionIds: filled.sections[index]!.questionIds,
    }));
    const test = await createTest(editor, { ...pattern, kind: 'mock', sections });

    expect(test).toMatchObject({
      questionCount: 75,
      maxScore: 300,
      durationMin: 180,
      published: true,
      warnings: [],
    });
  });
});

describe('POST /editor/test-builder/fill', () => {
  it('follows the difficulty mix', async () => {
    const { section } = await createChapter(
      (['simple', 'intermediate', 'difficult'] as const).flatMap((difficulty) =>
        repeatRow(4, { difficulty }),
      ),
    );
    const difficultyMix = { simple: 70, intermediate: 0, difficult: 30 };

    const { questions } = await fillSections({
      sections: [{ ...section, questionCount: 4, difficultyMix }],
    });

    expect(questions.map(({ difficulty }) => difficulty).sort()).toEqual([
      'difficult',
      'simple',
      'simple',
      'simple',
    ]);
  });

  it('skips drafts, open questions and other types, and says how many qualify', async () => {
    const { ids, section } = await createChapter([
      {},
      { status: 'draft' },
      { isOpenForPractice: true },
      { type: 'numeric' },
    ]);

    const { sections } = await fillSections({ sections: [{ ...section, questionCount: 3 }] });

    expect(sections).toEqual([
      {
        questionIds: [ids[0]],
        shortfalls: [{ difficulty: null, requestedCount: 3, qualifyingCount: 1 }],
      },
    ]);
  });

  it('repeats no question of another section or of the test so far', async () => {
    const { ids, section } = await createChapter([{}, {}]);

    const { sections } = await fillSections({
      sections: [section, section],
      excludedQuestionIds: [ids[0]],
    });

    expect(sections).toMatchObject([{ questionIds: [ids[1]] }, { questionIds: [] }]);
  });

  it('prefers a question that no test contains', async () => {
    const { ids, section } = await createChapter(repeatRow(30, {}));
    await createTest(editor, { sections: [{ questionIds: ids.slice(1) }] });

    expect((await fillSections({ sections: [section] })).sections).toMatchObject([
      { questionIds: [ids[0]] },
    ]);
  });
});

describe('splitting into sections', () => {
  const mixedRows = [{}, { type: 'numeric' }, {}] as const;

  it('gives each section of an import its default marks', async () => {
    const { importId } = await createChapter([...mixedRows]);

    const { body } = await editor
      .post('/editor/test-builder/split-import', { exam: 'jeeMain', importId })
      .expect(200);

    expect(body.sections).toMatchObject([
      { name: 'Physics', marksWrong: -1 },
      { name: 'Physics', marksWrong: 0 },
      { name: 'Physics', marksWrong: -1 },
    ]);
  });

  it('keeps the file order of an import', async () => {
    const { ids, importId } = await createChapter([...mixedRows]);

    const { body } = await editor
      .post('/editor/test-builder/split-import', { exam: 'jeeMain', importId })
      .expect(200);

    expect(body).toMatchObject({
      isOrderKept: true,
      sections: ids.map((id) => ({ questionIds: [id] })),
    });
  });

  it('groups an import whose file order needs more than 20 sections', async () => {
    const { importId } = await createChapter(Array.from({ length: 10 }, () => mixedRows).flat());

    const { body } = await editor
      .post('/editor/test-builder/split-import', { exam: 'jeeMain', importId })
      .expect(200);

    expect(body).toMatchObject({
      isOrderKept: false,
      sections: [{ questionCount: 20 }, { questionCount: 10 }],
    });
  });

  it('asks for a row range when an import exceeds 300 questions', async () => {
    const { importId } = await createChapter(repeatRow(301, {}));

    const { body } = await editor
      .post('/editor/test-builder/split-import', { exam: 'jeeMain', importId })
      .expect(400);

    expect(body.errors).toMatchObject([{ field: 'lastRowNumber', code: 'tooManyQuestions' }]);
  });
});

describe('reviewing a selection', () => {
  it('warns of open and reused questions', async () => {
    const open = await createQuestion(editor, { isOpenForPractice: true });
    const reused = (await createTest(editor)).questions[0]!;

    const { body } = await editor
      .post('/editor/test-builder/review', { questionIds: [open.id, reused.id] })
      .expect(200);

    expect(body.warnings).toEqual([
      { questionId: open.id, code: 'openForPractice' },
      { questionId: reused.id, code: 'inAnotherTest' },
    ]);
  });

  it('does not count the test being edited as another test', async () => {
    const test = await createTest(editor);

    const { body } = await editor.post('/editor/test-builder/review', {
      questionIds: test.sections[0]!.questionIds,
      testId: test.id,
    });

    expect(body.warnings).toEqual([]);
  });

  it('previews the typeset questions in order', async () => {
    const { ids } = await createChapter([{ text: 'Earlier' }, { text: 'Later' }]);

    const { body } = await editor
      .post('/editor/test-builder/preview', { questionIds: ids.toReversed() })
      .expect(200);

    expect(body.questions).toMatchObject(
      ['Later', 'Earlier'].map((text) => ({ textDocument: { blocks: [{ inlines: [{ text }] }] } })),
    );
  });
});
