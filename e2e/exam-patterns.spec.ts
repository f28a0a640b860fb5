import { expect, test, type Page } from '@playwright/test';

import { createAccount, getEditorAccount, signIn } from './support/accounts';
import { readData } from './support/api';
import { createQuestions, publishTest } from './support/content';
import { API_URL } from './support/environment';
import { chooseOption, pressButton, startTest, submitTest } from './support/player';

/** A black PNG of 1 by 1 pixel. */
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12NgYGAAAAAEAAEnNCcKAAAAAElFTkSuQmCC';

function createPlainQuestions(texts: string[]): Promise<string[]> {
  return createQuestions(
    texts.map((text) => ({ text, options: ['1', '2', '3', '4'], explanation: 'Count.' })),
  );
}

async function startAsNewStudent(page: Page, testId: string): Promise<void> {
  await signIn(page, await createAccount());
  await startTest(page, testId);
}

async function uploadImage(): Promise<string> {
  const { api } = await getEditorAccount();
  const form = new FormData();
  form.set('file', new File([Buffer.from(PNG_BASE64, 'base64')], 'figure.png'));
  const request = api.POST('/uploads', { body: { file: '' }, bodySerializer: () => form });
  return (await readData(request)).url;
}

test('answers given offline in two timed phases are all graded', async ({ page, context }) => {
  const questionIds = await createPlainQuestions(['Physics question', 'Mathematics question']);
  const sections = [
    { name: 'Physics', questionIds: questionIds.slice(0, 1), marksCorrect: 1, phaseIndex: 0 },
    { name: 'Mathematics', questionIds: questionIds.slice(1), marksCorrect: 2, phaseIndex: 1 },
  ];
  const testId = await publishTest({ durationMin: 180, phaseDurationsMin: [90, 90], sections });
  await page.clock.install();
  await startAsNewStudent(page, testId);

  await context.setOffline(true);
  await chooseOption(page, 'A');
  await page.clock.fastForward('01:30:00');
  await expect(page.getByText('Mathematics question')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Physics' })).toHaveCount(0);
  await chooseOption(page, 'A');
  await submitTest(page);
  await context.setOffline(false);

  await expect(page.getByLabel('Score: 3 of 3')).toBeVisible();
});

test('an optional question can be answered once another is cleared', async ({ page }) => {
  const questionIds = await createPlainQuestions(['First choice', 'Second choice']);
  const sections = [{ name: 'Physics', questionIds, maxAnsweredCount: 1 }];
  await startAsNewStudent(page, await publishTest({ durationMin: 10, sections }));

  await chooseOption(page, 'B');
  await pressButton(page, 'Save & Next');
  await chooseOption(page, 'A');
  await expect(page.getByText('Clear one answer first.')).toBeVisible();
  await pressButton(page, 'Previous question');
  await pressButton(page, 'Clear Response');
  await pressButton(page, 'Save & Next');
  await chooseOption(page, 'A');
  await submitTest(page);

  await expect(page.getByLabel('Score: 4 of 4')).toBeVisible();
});

test('a figure that was never viewed is shown after an offline restart', async ({ page }) => {
  const imageUrl = await uploadImage();
  const questionIds = await createPlainQuestions(['No figure', `![A pulley](${imageUrl})`]);
  const testId = await publishTest({
    durationMin: 10,
    sections: [{ name: 'Physics', questionIds }],
  });
  const download = page.waitForResponse(API_URL + imageUrl);
  await startAsNewStudent(page, testId);
  await download;
  await expect(page.getByText('Saving for offline use')).toHaveCount(0);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await pressButton(page, 'Save & Next');

  const figure = page.getByRole('button', { name: 'A pulley. Zoom in' });
  await expect(figure.locator('img')).toHaveJSProperty('naturalWidth', 1);
});
