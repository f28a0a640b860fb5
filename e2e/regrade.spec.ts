import { expect, type Page, test } from '@playwright/test';

import { getEditorAccount, signIn } from './support/accounts';
import { chooseOption, pressButton, startShortTest, submitTest } from './support/player';

async function reportWrongAnswer(page: Page, comment: string): Promise<void> {
  await pressButton(page, 'Solutions');
  await pressButton(page, 'Report an error');
  await page.getByRole('radio', { name: 'The answer is wrong' }).click();
  await page.getByLabel('Details (optional)').fill(comment);
  await pressButton(page, 'Send report');
  await expect(page.getByText('Thanks. An editor will check this question.')).toBeVisible();
}

test('a reported key is regraded, and the student is told the old and new score', async ({
  page,
  browser,
}) => {
  await startShortTest(page);
  await chooseOption(page, 'B');
  await submitTest(page);
  await expect(page.getByLabel('Score: −1 of 16')).toBeVisible();
  const resultUrl = page.url();
  // The test and its topic share this unique name.
  const name = await page.getByRole('heading', { name: /^Kinematics/ }).innerText();
  await reportWrongAnswer(page, 'It should be B.');

  const editorPage = await browser.newPage();
  await signIn(editorPage, await getEditorAccount());
  await editorPage.getByRole('button', { name }).click();
  await editorPage.getByRole('tab', { name: 'Reports' }).click();
  await expect(editorPage.getByText('It should be B.')).toBeVisible();
  await pressButton(editorPage, 'Regrade');
  await pressButton(editorPage, 'Continue');
  await chooseOption(editorPage, 'B');
  await pressButton(editorPage, 'Continue');
  await expect(editorPage.getByText('1 score will change')).toBeVisible();
  await pressButton(editorPage, 'Start regrade');
  await expect(editorPage.getByText('Regrade complete')).toBeVisible();
  await editorPage.close();

  await page.goto(resultUrl);
  await expect(page.getByText('Your score changed from −1 to 4')).toBeVisible();
  await expect(page.getByLabel('Score: 4 of 16')).toBeVisible();
});
