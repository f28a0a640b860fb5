import { expect, test, type Locator } from '@playwright/test';

import { createAccount, getEditorAccount, signIn } from './support/accounts';
import { readData, type ApiClient, type Schemas } from './support/api';

const MAX_TAP_COUNT = 15;
const SUBJECTS = ['Physics', 'Chemistry', 'Mathematics'] as const;
const SINGLE_COUNT = 20;
const NUMERIC_COUNT = 5;

function getChapter(subject: Schemas['Subject']): string {
  return `Full mock ${subject}`;
}

async function createSubjectQuestions(api: ApiClient, subject: Schemas['Subject']): Promise<void> {
  const topic = {
    exams: ['jeeMain' as const],
    subject,
    chapter: getChapter(subject),
    name: 'Sums',
  };
  const { id: topicId } = await readData(api.POST('/editor/topics', { body: topic }));
  for (let index = 0; index < SINGLE_COUNT + NUMERIC_COUNT; index += 1) {
    const key =
      index < SINGLE_COUNT
        ? { type: 'singleMCQ' as const, options: ['1', '2', '3', '4'], correctOptions: [0] }
        : { type: 'numeric' as const, numericRanges: [{ min: 1, max: 1 }] };
    const text = `${subject}: what is ${index + 1} less ${index}?`;
    await api.POST('/editor/questions', {
      body: { ...key, text, explanation: 'Subtract.', topicId, status: 'published' },
    });
  }
}

test('an editor builds and publishes a 75-question JEE Main mock in 15 taps or fewer', async ({
  page,
}) => {
  const editor = await getEditorAccount();
  await Promise.all(SUBJECTS.map((subject) => createSubjectQuestions(editor.api, subject)));
  await signIn(page, editor);
  let tapCount = 0;
  const tap = (target: Locator): Promise<void> => {
    tapCount += 1;
    return target.click();
  };
  const tapButton = (name: string): Promise<void> => tap(page.getByRole('button', { name }));

  await tapButton('New test');
  await tap(page.getByRole('radio', { name: 'JEE Main' }));
  await tapButton('Continue');
  await tapButton('Continue');
  await tapButton('Fill all sections');
  // Choosing chapters is optional. It keeps the questions of other journeys out of this test.
  for (const subject of SUBJECTS) {
    await tap(page.getByRole('checkbox', { name: getChapter(subject) }));
  }
  await tapButton('Add 75 questions');
  await tapButton('Continue');
  await tap(page.getByRole('textbox', { name: 'Title' }));
  await page.keyboard.type('Fifteen-tap mock');
  await tapButton('Choose a series');
  await tapButton('Create a new series');
  await tapButton('Continue');
  await tapButton('Publish');
  await expect(page.getByText('Students can find this test')).toBeVisible();

  const student = await createAccount();
  const id = page.url().split('/').at(-1) ?? '';
  const mock = await readData(student.api.GET('/tests/{id}', { params: { path: { id } } }));
  expect(mock).toMatchObject({ questionCount: 75, maxScore: 300, durationMin: 180 });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
