import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { createAccount, getEditorAccount, signIn } from './support/accounts';
import { readData } from './support/api';
import { pressButton } from './support/player';

/** Two valid questions, and one whose first option a spreadsheet has turned into a date. */
function buildQuestionFile(): string {
  const tag = randomUUID();
  return [
    'Question;Option A;Option B;Option C;Option D;Correct answer;Solution;Subject;Chapter',
    `Solve $2x = 6$ (${tag});One;Two;Three;Four;C;Divide by 2.;Maths;Equations`,
    `Find $\\sqrt{2}$ (${tag});;;;;1.41 to 1.42;Square it.;Maths;Equations`,
    `Halve 1 (${tag});02-Jan;Two;Three;Four;A;Divide by 2.;Maths;Equations`,
  ].join('\r\n');
}

async function chooseFile(
  page: Page,
  content: string,
  name: string = 'equations.csv',
): Promise<void> {
  await page.goto('/editor/imports');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('an editor previews a file, publishes it, downloads the report and finds it adds nothing twice', async ({
  page,
}) => {
  const content = buildQuestionFile();
  await signIn(page, await getEditorAccount());

  await chooseFile(page, content);
  await page.getByRole('switch', { name: 'Publish', exact: true }).click();
  await page.getByRole('tab', { name: 'Samples' }).click();
  await expect(page.getByLabel('Option C: Three. Correct answer')).toBeVisible();
  await page.getByRole('button', { name: 'Import and publish' }).click();

  await expect(page.getByText('The spreadsheet turned this into a date or time')).toBeVisible();
  await expect(page.getByLabel('Published: 2')).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByText('Download', { exact: true }).click();
  expect((await download).suggestedFilename()).toBe('rejected-rows.csv');

  await chooseFile(page, content);
  await expect(page.getByText('Nothing new in this file')).toBeVisible();
});

test('an editor turns a file of drafts into a published test', async ({ page }) => {
  const title = `Paper ${randomUUID()}`;
  await signIn(page, await getEditorAccount());
  await chooseFile(page, buildQuestionFile(), `${title}.csv`);
  await page.getByRole('button', { name: /^Import \d drafts$/ }).click();
  await expect(page.getByRole('button', { name: 'View questions' })).toBeVisible();

  await page.goto('/editor/tests/new');
  await page.getByRole('radio', { name: 'From scratch' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await page.getByRole('button', { name: 'Take an import' }).click();
  await page.getByRole('radio', { name: title }).click();
  await pressButton(page, 'Take these questions');
  await expect(page.getByRole('heading', { name: '2 questions added' })).toBeVisible();
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Choose a series' }).click();
  await pressButton(page, 'Create a new series');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish 2 questions');
  await expect(page.getByText('2 questions still in draft')).toBeHidden();
  await pressButton(page, 'Publish');
  await expect(page.getByText('Students can find this test')).toBeVisible();

  const student = await createAccount();
  const id = page.url().split('/').at(-1) ?? '';
  const paper = await readData(student.api.GET('/tests/{id}', { params: { path: { id } } }));
  expect(paper.sections).toMatchObject([
    { questionType: 'singleMCQ' },
    { questionType: 'numeric' },
  ]);
});
