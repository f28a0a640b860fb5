import { beforeAll, describe, expect, it } from 'vitest';

import { createQuestion, createTopic } from '../../test/content-factories.js';
import {
  buildFigure,
  buildFileRow,
  buildQuestionCsv,
  getImport,
  importFile,
  IMPORTS_PATH,
  listImportedQuestions,
  listRejections,
  stageFile,
  uploadFile,
} from '../../test/question-import-factories.js';
import { buildXlsx, buildZip } from '../../test/table-file-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { DAY_MS } from '../common/durations.js';

const app = useTestApp();
let editor: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
});

async function getPreview(content: string | Buffer) {
  const { id } = await stageFile(editor, content);
  return (await editor.get(`${IMPORTS_PATH}/${id}/preview`).expect(200)).body;
}

async function listRejectionCodes(content: string | Buffer) {
  const { id } = await importFile(app, editor, content);
  return (await listRejections(editor, id)).map(({ rowNumber, code }) => [rowNumber, code]);
}

describe('uploading', () => {
  it('is refused to a student', async () => {
    await uploadFile(await app.createUser('student'), buildQuestionCsv([{}])).expect(403);
  });

  it('needs a file', async () => {
    await editor.post(IMPORTS_PATH, {}).expect(400);
  });

  it('refuses a body that ends inside the file', async () => {
    const body =
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nquestion';

    await editor.post(IMPORTS_PATH).type('multipart/form-data; boundary=x').send(body).expect(400);
  });

  it('counts new, duplicate and rejected rows', async () => {
    const csv = buildQuestionCsv([{ question: 'Twice' }, { question: 'Twice' }, { answer: 'E' }]);

    expect(await stageFile(editor, csv)).toMatchObject({
      status: 'ready',
      rowCount: 3,
      pendingCount: 1,
      duplicateCount: 1,
      rejectedCount: 1,
    });
  });

  it('writes neither questions nor topics', async () => {
    const { id } = await stageFile(editor, buildQuestionCsv([{ chapter: 'Unwritten' }]));
    await app.runBackgroundWork();

    expect(await listImportedQuestions(editor, id)).toEqual([]);
    expect((await editor.get('/editor/topics?search=Unwritten')).body.items).toEqual([]);
  });

  it('names the cause for a file that is not UTF-8', async () => {
    const response = await uploadFile(
      editor,
      Buffer.from(buildQuestionCsv([{ question: '27 °C' }]), 'latin1'),
    );

    expect(response.body).toMatchObject({ status: 400, code: 'fileNotUtf8' });
  });
});

describe('preview', () => {
  it('lists the ignored columns', async () => {
    expect((await getPreview(buildQuestionCsv([{ Author: 'Meera' }]))).ignoredColumns).toEqual([
      'Author',
    ]);
  });

  it('warns of pictures placed in a workbook', async () => {
    const row = buildFileRow();
    const workbook = await buildXlsx(
      { Sheet: [Object.keys(row), Object.values(row)] },
      { 'xl/media/image1.png': 'x' },
    );

    expect((await getPreview(workbook)).hasEmbeddedImages).toBe(true);
  });

  it('lists only the topics that the bank lacks', async () => {
    await createTopic(editor, { chapter: 'Optics', name: 'Lenses' });
    const csv = buildQuestionCsv(
      ['lenses', 'Mirrors', 'Mirrors'].map((topic) => ({ chapter: 'Optics', topic })),
    );

    expect((await getPreview(csv)).newTopics).toEqual([
      { subject: 'Physics', chapter: 'Optics', name: 'Mirrors', questionCount: 2 },
    ]);
  });

  it('typesets the first question of each type', async () => {
    const preview = await getPreview(
      buildQuestionCsv([{ question: 'Find $x^2$' }, {}, { answer: 'AD' }]),
    );

    expect(preview.samples).toMatchObject([
      { rowNumber: 2, correctOptions: [1] },
      { rowNumber: 4, correctOptions: [0, 3] },
    ]);
    expect(preview.glyphs).not.toEqual({});
  });
});

describe('importing', () => {
  it('keeps the order of the file', async () => {
    const texts = ['Zinc', 'Argon', 'Neon'];
    const { id } = await importFile(
      app,
      editor,
      buildQuestionCsv(texts.map((question) => ({ question }))),
    );

    expect((await listImportedQuestions(editor, id)).map(({ text }) => text)).toEqual(texts);
  });

  it('stores drafts that are closed for practice by default', async () => {
    const { id } = await importFile(app, editor, buildQuestionCsv([{}]), {});

    expect(await listImportedQuestions(editor, id)).toMatchObject([
      { status: 'draft', isOpenForPractice: false },
    ]);
  });

  it('publishes and opens for practice on request', async () => {
    const { id } = await importFile(app, editor, buildQuestionCsv([{}]), {
      publish: true,
      openForPractice: true,
    });

    expect(await listImportedQuestions(editor, id)).toMatchObject([
      { status: 'published', isOpenForPractice: true },
    ]);
  });

  it('keeps a row without an explanation as a draft', async () => {
    const result = await importFile(app, editor, buildQuestionCsv([{}, { explanation: '' }]));

    expect(result).toMatchObject({
      status: 'completed',
      publishedCount: 1,
      draftCount: 1,
      pendingCount: 0,
    });
  });

  it('adds nothing the second time', async () => {
    const csv = buildQuestionCsv([{}, {}]);
    await importFile(app, editor, csv);

    expect(await importFile(app, editor, csv)).toMatchObject({
      status: 'completed',
      publishedCount: 0,
      duplicateCount: 2,
    });
  });

  it('skips a question that another import added after the preview', async () => {
    const csv = buildQuestionCsv([{}]);
    const { id } = await stageFile(editor, csv);
    await importFile(app, editor, csv);

    await editor.post(`${IMPORTS_PATH}/${id}/start`, {});
    await app.runBackgroundWork();

    expect(await getImport(editor, id)).toMatchObject({ draftCount: 0, duplicateCount: 1 });
  });

  it('gives the test builder the whole paper, rows skipped as duplicates included', async () => {
    const inBank = await createQuestion(editor, { correctOptions: [1] });
    const csv = buildQuestionCsv([{}, { question: inBank.text }, {}, { question: inBank.text }]);
    const { id: importId } = await importFile(app, editor, csv);
    const [first, last] = await listImportedQuestions(editor, importId);

    const response = await editor.post('/editor/test-builder/split-import', {
      exam: 'jeeMain',
      importId,
    });

    expect(response.body.sections).toMatchObject([
      { questionIds: [first!.id, inBank.id, last!.id] },
    ]);
  });

  it('leaves the exams of an existing topic alone when the file names none', async () => {
    await createTopic(editor, { chapter: 'Waves', name: 'Waves', exams: ['neet'] });
    const { id } = await importFile(app, editor, buildQuestionCsv([{ chapter: 'Waves' }]));

    expect(await listImportedQuestions(editor, id)).toMatchObject([{ topic: { exams: ['neet'] } }]);
  });

  it('gives a new topic the exams of its subject when the file names none', async () => {
    const { id } = await importFile(app, editor, buildQuestionCsv([{ subject: 'Botany' }]));

    expect(await listImportedQuestions(editor, id)).toMatchObject([
      { topic: { exams: ['neet', 'mhtCet', 'boards'] } },
    ]);
  });
});

describe('rejected rows', () => {
  it('reports an invalid formula by row and column, and imports the other rows', async () => {
    const result = await importFile(
      app,
      editor,
      buildQuestionCsv([{}, { option_c: String.raw`$\frac{1$` }]),
    );

    expect(result.publishedCount).toBe(1);
    expect(await listRejections(editor, result.id)).toMatchObject([
      { rowNumber: 3, column: 'option_c', code: 'invalidRichText' },
    ]);
  });

  it('reports a cell that became a date', async () => {
    expect(await listRejectionCodes(buildQuestionCsv([{ option_a: '02-Jan' }]))).toEqual([
      [2, 'dateCell'],
    ]);
  });

  it('rejects every numbered key of a file that has the key 0', async () => {
    const csv = buildQuestionCsv([{ answer: '2' }, { answer: 'C' }, { answer: '0' }]);

    expect(await listRejectionCodes(csv)).toEqual([
      [2, 'zeroBasedAnswers'],
      [4, 'zeroBasedAnswers'],
    ]);
  });

  it('imports neither of two equal questions with different keys', async () => {
    const csv = buildQuestionCsv(['A', 'B'].map((answer) => ({ question: 'Disputed', answer })));

    expect(await importFile(app, editor, csv)).toMatchObject({
      publishedCount: 0,
      rejectedCount: 2,
    });
  });

  it('reports a question that the bank has with another key', async () => {
    const { text } = await createQuestion(editor, { correctOptions: [0] });

    expect(await listRejectionCodes(buildQuestionCsv([{ question: text, answer: 'B' }]))).toEqual([
      [2, 'answerDiffersInBank'],
    ]);
  });

  it('pages the report', async () => {
    const { id } = await stageFile(editor, buildQuestionCsv([{ answer: 'E' }, { answer: 'F' }]));
    const path = `${IMPORTS_PATH}/${id}/rejections?limit=1`;
    const { nextCursor } = (await editor.get(path)).body;

    expect((await editor.get(`${path}&cursor=${nextCursor}`)).body).toMatchObject({
      items: [{ rowNumber: 3 }],
      nextCursor: null,
    });
  });

  it('downloads the report without a cell that would run as a formula', async () => {
    const { id } = await stageFile(editor, buildQuestionCsv([{ answer: '=1+1' }]));

    expect((await editor.get(`${IMPORTS_PATH}/${id}/rejections/file`)).text).toMatch(
      /^"2","answer",.*,"'=1\+1"\r$/m,
    );
  });
});

describe('images', () => {
  it('stores the images that the image column, markup and an option name', async () => {
    const archive = await buildZip({
      'bank/questions.csv': buildQuestionCsv([
        { image: 'Fig 1.PNG', option_a: 'a.png', explanation: 'See ![Graph](figures/a.png)' },
      ]),
      'bank/figures/fig 1.png': await buildFigure('red'),
      'bank/figures/a.png': await buildFigure('blue'),
    });
    const [question] = await listImportedQuestions(
      editor,
      (await importFile(app, editor, archive)).id,
    );

    await app.anonymous.get(question!.imageUrl!).expect(200);
    expect(question!.options[0]).toMatch(/^!\[\]\(\/uploads\//);
    expect(question!.explanation).toMatch(/^See !\[Graph\]\(\/uploads\//);
  });

  it('counts a question with an image as a duplicate in the second preview', async () => {
    const archive = await buildZip({
      'q.csv': buildQuestionCsv([{ image: 'a.png' }]),
      'a.png': await buildFigure('green'),
    });
    await importFile(app, editor, archive);

    expect(await stageFile(editor, archive)).toMatchObject({ pendingCount: 0, duplicateCount: 1 });
  });

  it('reports missing, ambiguous and unreadable images', async () => {
    const archive = await buildZip({
      'q.csv': buildQuestionCsv(
        ['absent.png', 'twice.png', 'text.png'].map((image) => ({ image })),
      ),
      'a/twice.png': 'x',
      'b/twice.png': 'y',
      'text.png': 'not an image',
    });

    expect(await listRejectionCodes(archive)).toEqual([
      [2, 'imageNotFound'],
      [3, 'ambiguousImage'],
      [4, 'invalidImage'],
    ]);
  });
});

describe('recent imports', () => {
  it('lists the newest first', async () => {
    app.clock.advance(1000);
    const older = await stageFile(editor, buildQuestionCsv([{}]));
    app.clock.advance(1000);
    const newer = await stageFile(editor, buildQuestionCsv([{}]));

    const firstPage = (await editor.get(`${IMPORTS_PATH}?limit=1`)).body;
    const secondPage = (await editor.get(`${IMPORTS_PATH}?limit=1&cursor=${firstPage.nextCursor}`))
      .body;

    expect([...firstPage.items, ...secondPage.items]).toEqual([newer, older]);
  });

  it('discards an import that has not started', async () => {
    const { id } = await stageFile(editor, buildQuestionCsv([{}]));

    await editor.delete(`${IMPORTS_PATH}/${id}`).expect(204);

    await editor.get(`${IMPORTS_PATH}/${id}`).expect(404);
  });

  it('keeps an import that has started', async () => {
    const { id } = await importFile(app, editor, buildQuestionCsv([{}]));

    await editor.delete(`${IMPORTS_PATH}/${id}`).expect(409);
  });

  it('deletes an import that nobody started within a day', async () => {
    const { id } = await stageFile(editor, buildQuestionCsv([{}]));

    app.clock.advance(DAY_MS + 1);
    await app.runBackgroundWork();

    await editor.get(`${IMPORTS_PATH}/${id}`).expect(404);
  });
});
