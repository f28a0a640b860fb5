import { expect, test, type Page } from '@playwright/test';

import { createAccount, getEditorAccount, signIn } from './support/accounts';
import { readData } from './support/api';
import { chooseTopic, fillChoiceQuestion, getField, submitTopicForm } from './support/authoring';

const TOPIC = { chapter: 'Units and dimensions', name: 'SI units' };
const UNITS = ['newton', 'joule', 'watt', 'pascal'];
const QUESTIONS = [
  { quantity: 'force', correctLetter: 'A' },
  { quantity: 'energy', correctLetter: 'B' },
  { quantity: 'power', correctLetter: 'C' },
] as const;

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function writeQuestions(page: Page): Promise<void> {
  await clickButton(page, 'Write a question');
  await chooseTopic(page, TOPIC.name);
  for (const [index, { quantity, correctLetter }] of QUESTIONS.entries()) {
    await expect(getField(page, 'Question')).toBeEmpty();
    await fillChoiceQuestion(page, {
      text: `What is the SI unit of ${quantity}?`,
      options: UNITS,
      correctLetter,
      explanation: `The SI unit of ${quantity} is the ${UNITS[index]}.`,
    });
    await clickButton(page, index < QUESTIONS.length - 1 ? 'Save and add another' : 'Publish');
  }
}

async function createPublishedSeries(page: Page): Promise<void> {
  await clickButton(page, 'Create a series');
  await getField(page, 'Title').fill('First steps');
  for (const heading of ['Tests and their order', 'Set a price', 'Review']) {
    await clickButton(page, 'Continue');
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  }
  await page.getByRole('switch', { name: 'Published' }).click();
  await clickButton(page, 'Save series');
}

async function buildAndPublishTest(page: Page): Promise<void> {
  await clickButton(page, 'New test');
  await page.getByRole('radio', { name: 'From scratch' }).click();
  await clickButton(page, 'Continue');
  await getField(page, 'Duration in minutes').fill('3');
  await clickButton(page, 'Continue');
  await clickButton(page, /Pick by hand/);
  for (const { quantity } of QUESTIONS) {
    await page.getByRole('checkbox', { name: `unit of ${quantity}` }).click();
  }
  await clickButton(page, 'Done · 3 questions');
  await clickButton(page, 'Continue');
  await getField(page, 'Title').fill('Units in three minutes');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Publish');
  await expect(page.getByText('Students can find this test')).toBeVisible();
}

test('acceptance check 1: from an empty database, an editor publishes a test that a student sees', async ({
  page,
  browser,
}) => {
  const editor = await getEditorAccount();
  for (const path of ['/editor/topics', '/editor/questions', '/editor/series'] as const) {
    expect(await readData(editor.api.GET(path))).toMatchObject({ items: [] });
  }

  await signIn(page, editor);
  await clickButton(page, 'Create a topic');
  await submitTopicForm(page, TOPIC);
  await writeQuestions(page);
  await createPublishedSeries(page);
  await buildAndPublishTest(page);

  const studentPage = await browser.newPage();
  await signIn(studentPage, await createAccount());
  await studentPage.getByRole('tab', { name: 'Series' }).click();
  await clickButton(studentPage, /First steps/);
  await expect(studentPage.getByRole('button', { name: /Units in three minutes/ })).toContainText(
    '3 questions · 3 min',
  );
  await studentPage.close();
});
