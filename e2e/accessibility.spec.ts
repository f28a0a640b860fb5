import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { createAccount, getEditorAccount, signIn } from './support/accounts';
import { sitShortTest } from './support/attempts';
import { createShortTest, pressButton, startShortTest } from './support/player';

/** Rules about a web document, which have no counterpart in a native app. */
const WEB_DOCUMENT_RULES = [
  // Native screens have no landmarks.
  'landmark-one-main',
  'region',
  // Native scroll views are scrolled by screen readers and keyboards without a tab index.
  'scrollable-region-focusable',
];

/** Waits for the screen's content, then expects no violation in either colour scheme. */
async function expectAccessibleScreen(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // Polls because a theme change or a drawer's entrance can be in progress.
    await expect
      .poll(() => listViolations(page), { message: `${page.url()} in ${colorScheme}` })
      .toEqual([]);
  }
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(WEB_DOCUMENT_RULES)
    // The default mode opens a second page for each scan, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('signing in and registering are accessible', async ({ page }) => {
  await page.goto('/');
  await expectAccessibleScreen(page, 'Forgot password?');
  await page.goto('/register');
  await expectAccessibleScreen(page, 'Welcome to Kasoti');
});

test('a student’s tabs are accessible', async ({ page }) => {
  const student = await createAccount();
  await sitShortTest(student, await createShortTest(), 3);
  await signIn(page, student);

  await expectAccessibleScreen(page, 'Your exams');
  await openTab(page, 'Series');
  await expectAccessibleScreen(page, 'Test series');
  await openTab(page, 'Reports');
  await expectAccessibleScreen(page, 'Recent tests');
  await openTab(page, 'Topics');
  await expectAccessibleScreen(page, 'Accuracy by subject');
  await openTab(page, 'Strategy');
  await expectAccessibleScreen(page, 'Do this next');
  await openTab(page, 'Doubts');
  await expectAccessibleScreen(page, 'Unanswered');
  await openTab(page, 'Profile');
  await expectAccessibleScreen(page, 'Your friend code');
});

test('the player is accessible', async ({ page }) => {
  await startShortTest(page);

  await expectAccessibleScreen(page, 'Question 1');
  await pressButton(page, 'Question palette');
  await expectAccessibleScreen(page, 'Submit test');
});

test('a result, its leaderboard and its solutions are accessible', async ({ page }) => {
  const student = await createAccount();
  const attemptId = await sitShortTest(student, await createShortTest(), 3);
  await signIn(page, student);

  await page.goto(`/attempts/${attemptId}/result`);
  await expectAccessibleScreen(page, 'Percentile');
  await pressButton(page, 'Leaderboard');
  await expectAccessibleScreen(page, 'Weekly');
  await page.goBack();
  await pressButton(page, 'Solutions');
  await expectAccessibleScreen(page, 'Explanation');
  await page.getByRole('button', { name: /Jump to a question/ }).click();
  await expectAccessibleScreen(page, 'Jump to a question');
});

test('a mentor’s screens are accessible', async ({ page }) => {
  const student = await createAccount('Kavya');
  const mentor = await createAccount('Mrs Rao', { role: 'mentor' });
  await sitShortTest(student, await createShortTest(), 3);
  await student.api.POST('/mentors', { body: { code: mentor.user.linkCode } });
  await signIn(page, mentor);

  await expectAccessibleScreen(page, 'Average score');
  await page.getByRole('button', { name: /^Kavya/ }).click();
  await expectAccessibleScreen(page, 'Recent tests');
  await page.getByRole('button', { name: /^Activity/ }).click();
  await expectAccessibleScreen(page, 'Unlink student');
});

test('an editor’s screens are accessible', async ({ page }) => {
  await createShortTest();
  await signIn(page, await getEditorAccount());

  await expectAccessibleScreen(page, 'Console');
  await openTab(page, 'Questions');
  await expectAccessibleScreen(page, /how far does a body/);
  await openTab(page, 'Series');
  await expectAccessibleScreen(page, 'Catalogue');
  await page.goto('/editor/questions/new');
  await expectAccessibleScreen(page, 'New question');
});
