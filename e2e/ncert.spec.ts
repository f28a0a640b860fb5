import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { createAccount, getEditorAccount, signIn } from './support/accounts';
import { API_URL } from './support/environment';
import { pressButton } from './support/player';

async function writeSolution(page: Page, chapter: string, questionNo: string): Promise<void> {
  await pressButton(page, 'New solution');
  await page.getByLabel('Chapter', { exact: true }).fill(chapter);
  await page.getByLabel('Exercise', { exact: true }).fill('1.10');
  await page.getByLabel('Question no.', { exact: true }).fill(questionNo);
  const body = page.getByLabel('Solution', { exact: true });
  await body.fill(`The answer is $x = ${questionNo}$.`);
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add image to Solution');
  const figure = await page.screenshot({ clip: { x: 0, y: 0, width: 200, height: 100 } });
  await (await chooser).setFiles({ name: 'figure.png', mimeType: 'image/png', buffer: figure });
  await expect(body).toHaveValue(/\/uploads\//);
  await pressButton(page, 'Save solution');
  await expect(body).toBeHidden();
}

/** Only a downloaded figure has a blob URL in the browser preview. */
async function expectSavedFigure(page: Page): Promise<void> {
  const figure = page.locator('img[src^="blob:"]');
  await expect(figure).toBeVisible();
  await expect(figure).not.toHaveJSProperty('naturalWidth', 0);
}

test('a student reads an editor’s solutions in order, and again after an offline restart', async ({
  page,
  browser,
}) => {
  const chapter = `Waves ${randomUUID()}`;
  const editorPage = await (await browser.newContext()).newPage();
  await signIn(editorPage, await getEditorAccount());
  await editorPage.goto('/ncert?classLevel=XII');
  await writeSolution(editorPage, chapter, '10');
  await writeSolution(editorPage, chapter, '2');
  await editorPage.context().close();

  await signIn(page, await createAccount());
  await page.getByRole('link', { name: 'NCERT' }).click();
  await page.getByRole('button', { name: chapter }).click();
  await page.getByRole('button', { name: 'Exercise 1.10' }).click();
  await page.getByRole('button', { name: 'Question 2' }).click();
  await pressButton(page, 'Next solution');
  await expect(page.getByLabel('The answer is x = 10.')).toBeVisible();
  await expectSavedFigure(page);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/ncert');
  await pressButton(page, 'Read 2 saved solutions');
  await page.getByRole('button', { name: 'Question 10' }).click();
  await expect(page.getByLabel('The answer is x = 10.')).toBeVisible();
  await expectSavedFigure(page);
  await pressButton(page, 'Previous solution');
  await expect(page.getByLabel('The answer is x = 2.')).toBeVisible();
});
