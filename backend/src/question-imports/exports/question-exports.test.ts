import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';

import { createQuestion, createTopic } from '../../../test/content-factories.js';
import {
  buildFigure,
  importFile,
  listImportedQuestions,
  stageFile,
} from '../../../test/question-import-factories.js';
import { type TestUser, useTestApp } from '../../../test/test-app.js';
import type { Question } from '../../questions/questions.schemas.js';

const app = useTestApp();
const emptyApp = useTestApp();
let editor: TestUser;
let bankQuestions: Question[];

async function download(path: string): Promise<Buffer> {
  return (await editor.get(`/editor/question-files/${path}`).responseType('blob').expect(200)).body;
}

/** What an export carries. Upload ids differ between databases. */
function getContent(question: Question) {
  const {
    type,
    text,
    imageUrl,
    options,
    correctOptions,
    numericRanges,
    explanation,
    difficulty,
    sourceYear,
    status,
  } = question;
  const content = {
    type,
    text,
    imageUrl,
    options,
    correctOptions,
    numericRanges,
    explanation,
    difficulty,
    sourceYear,
    status,
    topic: { ...question.topic, id: undefined },
  };
  return JSON.stringify(content).replaceAll(/\/uploads\/[\w-]+/g, 'image');
}

beforeAll(async () => {
  editor = await app.createUser('editor');
  const { url } = (await editor.post('/uploads').attach('file', await buildFigure('red'), 'a.png'))
    .body;
  const topic = await createTopic(editor, {
    subject: 'Biology',
    chapter: '=Genetics',
    exams: ['jeeAdvanced', 'neet'],
  });
  bankQuestions = [
    await createQuestion(editor, {
      text: '=1+1, "quoted"\nनया',
      options: ['-4', '=x', '+2', '@a'],
      sourceYear: 2019,
    }),
    await createQuestion(editor, {
      options: ['O', 'A', 'B', 'AB'],
      correctOptions: [1],
      topicId: topic.id,
    }),
    await createQuestion(editor, {
      type: 'multiMCQ',
      options: ['01:02', "'-4", '#N/A', 'x'],
      correctOptions: [2],
    }),
    await createQuestion(editor, {
      type: 'numeric',
      numericRanges: [
        { min: -1.5, max: -1.25 },
        { min: 8, max: 8 },
      ],
    }),
    await createQuestion(editor, {
      imageUrl: url,
      explanation: `See ![Graph](${url})`,
      difficulty: 'difficult',
    }),
    await createQuestion(editor, {
      status: 'draft',
      options: [],
      correctOptions: [],
      explanation: '',
      topicId: null,
    }),
  ];
});

describe('export', () => {
  it('re-imports unchanged into an empty database', async () => {
    const otherEditor = await emptyApp.createUser('editor');

    const { id } = await importFile(emptyApp, otherEditor, await download('export'));

    expect((await listImportedQuestions(otherEditor, id)).map(getContent)).toEqual(
      bankQuestions.map(getContent),
    );
  });

  it.each(['csv', 'zip'])('as %s holds only duplicates for its own database', async (format) => {
    const result = await stageFile(editor, await download(`export?format=${format}`));

    expect(result).toMatchObject({
      rowCount: bankQuestions.length,
      duplicateCount: bankQuestions.length,
    });
  });

  it('has no cell that a spreadsheet would run as a formula', async () => {
    const cells: string[] = parse(await download('export?format=csv'), { bom: true }).flat();

    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });

  it("follows the bank's filters", async () => {
    const rows = parse(await download('export?format=csv&subject=Biology'), {
      bom: true,
      columns: true,
    });

    expect(rows).toMatchObject([{ option_a: 'O' }]);
  });

  it('is refused to a student', async () => {
    await (await app.createUser('student')).get('/editor/question-files/export').expect(403);
  });
});

describe('template', () => {
  it('imports its examples as drafts, even with publishing on', async () => {
    const result = await importFile(
      emptyApp,
      await emptyApp.createUser('editor'),
      await download('template'),
    );

    expect(result).toMatchObject({ rowCount: 3, draftCount: 3 });
  });
});
