import { expect, type Locator, type Page } from '@playwright/test';

interface ChoiceQuestion {
  text: string;
  options: string[];
  correctLetter: 'A' | 'B' | 'C' | 'D';
  explanation: string;
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Creates a Physics topic for JEE Main in the open topic drawer, and waits until it closes. */
export async function submitTopicForm(
  page: Page,
  { chapter, name }: { chapter: string; name: string },
): Promise<void> {
  const drawer = page.getByRole('dialog');
  await getField(page, 'Chapter').fill(chapter);
  await getField(page, 'Topic name').fill(name);
  await drawer.getByRole('checkbox', { name: 'JEE Main' }).click();
  await drawer.getByRole('button', { name: 'Create topic' }).click();
  await expect(drawer).toHaveCount(0);
}

/** Fills the open question editor with a single-correct question. */
export async function fillChoiceQuestion(page: Page, question: ChoiceQuestion): Promise<void> {
  await getField(page, 'Question').fill(question.text);
  for (const [index, option] of question.options.entries()) {
    await getField(page, `Option ${'ABCD'[index]}`).fill(option);
  }
  await page.getByRole('radio', { name: `Option ${question.correctLetter} is correct` }).click();
  await getField(page, 'Explanation').fill(question.explanation);
}

export async function chooseTopic(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Topic: / }).click();
  await page.getByRole('searchbox', { name: 'Search topics' }).fill(name);
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
