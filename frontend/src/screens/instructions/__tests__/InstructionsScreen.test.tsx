import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { fakeApi } from '@test/fakeApi';
import { ATTEMPT_ID, serveAttempt } from '@test/fakeAttemptApi';
import { setUpFakeDevice } from '@test/fakeDevice';
import { buildSeriesTest } from '@test/fixtures/series';
import { buildUser } from '@test/fixtures/users';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

function buildScheme(overrides: Partial<Schemas['SectionScheme']> = {}): Schemas['SectionScheme'] {
  return {
    name: 'Physics',
    questionType: 'singleMCQ',
    questionCount: 10,
    marksCorrect: 4,
    marksWrong: -1,
    hasPartialMarking: false,
    maxAnsweredCount: null,
    phaseIndex: null,
    ...overrides,
  };
}

async function openInstructions(
  overrides: Partial<Schemas['TestDetail']> = {},
  user?: Schemas['User'],
): Promise<void> {
  serveAttempt();
  fakeApi.on('get', '/tests/{id}', () => ({
    ...buildSeriesTest(),
    seriesId: 'series-1',
    seriesTitle: 'Mechanics',
    isNextAttemptRanked: true,
    phaseDurationsMin: [],
    sections: [buildScheme()],
    ...overrides,
  }));
  await renderApp({ url: '/tests/test-1', user });
  await screen.findByText('Marking scheme');
}

async function acknowledgeAndStart(): Promise<void> {
  fireEvent.press(screen.getByRole('checkbox', { name: 'I have read the instructions' }));
  await pressButton('Start test');
}

setUpFakeDevice();

it('enables Start only with the checkbox, and then opens the player', async () => {
  await openInstructions();
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
  await acknowledgeAndStart();

  expect(await screen.findByText('Text of question 1')).toBeOnTheScreen();
});

it('warns an editor that an attempt locks the test', async () => {
  await openInstructions({ published: false }, buildUser({ role: 'editor' }));

  expect(screen.getByText('Any attempt locks this test, yours too')).toBeOnTheScreen();
});

it('shows a student no warning about locking', async () => {
  await openInstructions();

  expect(screen.queryByText(/locks this test/)).toBeNull();
});

it('says that starting needs a connection', async () => {
  await openInstructions();
  fakeApi.setOffline(true);
  await acknowledgeAndStart();

  expect(await screen.findByText('Starting needs a connection')).toBeOnTheScreen();
});

it("states a multi-correct section's own partial marks", async () => {
  const scheme = buildScheme({ questionType: 'multiMCQ', hasPartialMarking: true, marksWrong: -2 });
  await openInstructions({ sections: [scheme] });

  expect(screen.getByText(/\+1 for each\. Any wrong option gets −2/)).toBeOnTheScreen();
});

it('states a scheme that subjects share once', async () => {
  const sections = [
    buildScheme(),
    buildScheme({ name: 'Chemistry' }),
    buildScheme({ name: 'Mathematics', marksCorrect: 2 }),
  ];
  await openInstructions({ sections });

  expect(screen.getByText('Physics, Chemistry')).toBeOnTheScreen();
  expect(screen.getByText('10 questions in each')).toBeOnTheScreen();
  expect(screen.getByLabelText('+2 if correct, −1 if wrong')).toBeOnTheScreen();
});

it('states how many optional questions may be answered', async () => {
  await openInstructions({ sections: [buildScheme({ maxAnsweredCount: 5 })] });

  expect(screen.getByText('Answer any 5 of 10.')).toBeOnTheScreen();
});

it('lists the timed phases', async () => {
  const sections = [
    buildScheme({ phaseIndex: 0 }),
    buildScheme({ name: 'Biology', phaseIndex: 1 }),
  ];
  await openInstructions({ phaseDurationsMin: [30, 15], sections });

  expect(screen.getByText('Part 2 · 15 min')).toBeOnTheScreen();
});

it('says that a retake is not ranked', async () => {
  await openInstructions({ isNextAttemptRanked: false, attemptCount: 1, status: 'completed' });

  expect(screen.getByText(/Only a first attempt is ranked/)).toBeOnTheScreen();
});

it('continues a running attempt without starting another', async () => {
  await openInstructions({ status: 'inProgress', inProgressAttemptId: ATTEMPT_ID });
  await pressButton('Continue test');

  expect(await screen.findByText('Text of question 1')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/attempts')).toEqual([]);
});

it('offers Checkout in place of Start for a locked test', async () => {
  await openInstructions({ status: 'locked', isLocked: true });

  expect(screen.queryByRole('button', { name: 'Start test' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Unlock the series' }));
  expect(await screen.findByText('Checkout')).toBeOnTheScreen();
});
