import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { getEditorAccount, signIn } from './support/accounts';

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

async function chooseFile(page: Page, content: string): Promise<void> {
  await page.goto('/editor/imports');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'equations.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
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
