import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { type Account, getEditorAccount, signIn } from './support/accounts';
import { readData, type Schemas } from './support/api';
import { chooseTopic, fillChoiceQuestion, getField, submitTopicForm } from './support/authoring';

const IMAGE_PATH = path.join(__dirname, '../frontend/assets/icon.png');

/** All journeys share one bank, so each finds its own content by a unique word. */
function createMarker(): string {
  return `q${randomUUID().slice(0, 8)}`;
}

async function openEditor(page: Page, questionId: string = 'new'): Promise<Account> {
  const editor = await getEditorAccount();
  await signIn(page, editor);
  await page.goto(`/editor/questions/${questionId}`);
  return editor;
}

/** Returns the matching questions, newest first. */
async function findQuestions(editor: Account, search: string): Promise<Schemas['Question'][]> {
  const params = { query: { search } };
  return (await readData(editor.api.GET('/editor/questions', { params }))).items;
}

async function createDraft(
  marker: string,
  overrides: Partial<Schemas['QuestionInput']> = {},
): Promise<Schemas['QuestionDetail']> {
  const { api } = await getEditorAccount();
  const topic = await readData(
    api.POST('/editor/topics', {
      body: { exams: ['jeeMain'], subject: 'Physics', chapter: 'Authoring', name: marker },
    }),
  );
  const body: Schemas['QuestionInput'] = {
    type: 'numeric',
    text: `${marker} Find the speed.`,
    numericRanges: [{ min: 5, max: 5 }],
    explanation: 'Divide distance by time.',
    topicId: topic.id,
    ...overrides,
  };
  return readData(api.POST('/editor/questions', { body }));
}

test('an editor creates a topic in place and publishes two questions in a row', async ({
  page,
}) => {
  const marker = createMarker();
  const editor = await openEditor(page);
  await fillChoiceQuestion(page, {
    text: `${marker} Which angle gives the longest range?`,
    options: ['30°', '45°', '60°', '90°'],
    correctLetter: 'B',
    explanation: 'The range is greatest when $\\sin 2\\theta = 1$.',
  });
  await page.getByRole('button', { name: 'New topic' }).click();
  await submitTopicForm(page, { chapter: 'Authoring', name: marker });
  await page.getByRole('button', { name: 'Save and add another' }).click();
  await expect(getField(page, 'Question')).toHaveValue('');

  await page.getByRole('radio', { name: 'Numeric' }).click();
  await getField(page, 'Question').fill(`${marker} Find g.`);
  await getField(page, 'Answer').fill('9.8');
  await getField(page, 'Answer up to').fill('9.81');
  await getField(page, 'Explanation').fill('Measure it.');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await page.getByRole('tab', { name: 'Questions' }).click();
  await page.getByRole('searchbox', { name: 'Search questions' }).fill(marker);
  await expect(page.getByRole('button', { name: marker })).toHaveCount(2);
  expect(await findQuestions(editor, marker)).toMatchObject([
    { status: 'published', numericRanges: [{ min: 9.8, max: 9.81 }], topic: { name: marker } },
    { status: 'published', correctOptions: [1], topic: { name: marker } },
  ]);
});

test('the symbol bar writes a formula at the cursor and the preview draws it', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Question').pressSequentially('Find .');
  await page.keyboard.press('ArrowLeft');

  const symbolBar = page.getByRole('toolbar', { name: 'Symbols for Question' });
  await symbolBar.getByRole('button', { name: 'Square root' }).click();
  await page.keyboard.type('49');

  await expect(getField(page, 'Question')).toHaveValue('Find $\\sqrt{49}$.');
  await expect(page.getByLabel(/^Find √\(?49/)).toBeVisible();
});

test('a misspelt command is explained beside its field', async ({ page }) => {
  await openEditor(page);

  await getField(page, 'Question').fill('Find $\\sqr{2}$.');

  await expect(page.getByRole('alert')).toContainText('\\sqr is not a known command');
});

test('an attached image is uploaded and shown in the preview', async ({ page }) => {
  await openEditor(page);
  const fileChooser = page.waitForEvent('filechooser');

  await page.getByRole('button', { name: 'Add image to Question' }).click();
  await (await fileChooser).setFiles(IMAGE_PATH);

  await expect(page.getByRole('button', { name: 'Figure. Zoom in' })).toBeVisible();
});

test('typed text survives a restart of the app', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Question').fill('Half of a question');

  await page.reload();

  await expect(getField(page, 'Question')).toHaveValue('Half of a question');
  await expect(page.getByText('Unsaved changes restored')).toBeVisible();
});

test('publishing lists what is missing until the question is complete', async ({ page }) => {
  const marker = createMarker();
  const { id } = await createDraft(marker, { topicId: null });
  const editor = await openEditor(page, id);
  await page.getByRole('switch', { name: 'Published' }).click();

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByRole('dialog').getByText('Choose a topic.')).toBeVisible();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await chooseTopic(page, marker);
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect.poll(() => findQuestions(editor, marker)).toMatchObject([{ status: 'published' }]);
});

test("two editors' changes to one question are both kept", async ({ page }) => {
  const marker = createMarker();
  const question = await createDraft(marker);
  const editor = await openEditor(page, question.id);
  await getField(page, 'Question').fill(`${marker} Find the average speed.`);
  await editor.api.PUT('/editor/questions/{id}', {
    params: { path: { id: question.id } },
    body: { ...question, explanation: 'Their explanation.' },
  });

  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: 'Combine and review' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect
    .poll(() => findQuestions(editor, marker))
    .toMatchObject([
      { text: `${marker} Find the average speed.`, explanation: 'Their explanation.' },
    ]);
});

test('publishing all matches leaves out the incomplete draft and names it', async ({ page }) => {
  const marker = createMarker();
  await createDraft(marker);
  await createDraft(marker, { text: `${marker} Find the time.`, explanation: '' });
  await signIn(page, await getEditorAccount());
  await page.getByRole('tab', { name: 'Questions' }).click();
  await page.getByRole('searchbox', { name: 'Search questions' }).fill(marker);
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, publish' }).click();

  const drawer = page.getByRole('dialog');
  await expect(drawer.getByRole('heading', { name: '1 question published' })).toBeVisible();
  await expect(
    drawer.getByRole('button', { name: /Find the time.*Needs explanation/ }),
  ).toBeVisible();
});
