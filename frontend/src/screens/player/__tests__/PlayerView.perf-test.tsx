import { act, fireEvent, screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';

import { createPaperLayout } from '@/components/attempt/paperLayout';
import { AppProviders } from '@/components/navigation/AppProviders';
import { startLocalAttempt } from '@/store/attempts/attemptLifecycle';
import { tickAttempt, useAttemptStore } from '@/store/attempts/attemptStore';
import { getLocalAttempt } from '@test/attemptRuntime';
import { ATTEMPT_ID, serveAttempt } from '@test/fakeAttemptApi';
import { buildPaper } from '@test/fixtures/papers';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import { PlayerView } from '../PlayerView';

// reassure renders one component, outside the router.
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const paper = buildPaper(
  [
    { questionCount: 45 },
    { name: 'Chemistry', questionCount: 45 },
    { name: 'Biology', questionCount: 90 },
  ],
  { durationMin: 180 },
);
const player = { attemptId: ATTEMPT_ID, layout: createPaperLayout(paper) };

async function startNewAttempt(): Promise<void> {
  useAttemptStore.setState({ loadStatus: 'ready', attempts: {} });
  serveAttempt(paper);
  await startLocalAttempt(paper.testId);
}

/** reassure needs real timers, so the tick is called directly, with the clock a second later. */
function tickOneSecond(): void {
  const attempt = getLocalAttempt();
  const clock = { ...attempt.clock, elapsedMs: attempt.clock.elapsedMs + 1000 };
  act(() => tickAttempt({ ...attempt, clock }));
}

function measurePlayer(scenario: () => void): Promise<unknown> {
  return measureRenders(<PlayerView player={player} />, {
    wrapper: AppProviders,
    beforeEach: startNewAttempt,
    scenario: async () => scenario(),
  });
}

beforeEach(() => signInAs(buildUser()));

test('opening a 180-question paper', async () => {
  await measurePlayer(() => undefined);
});

test('opening it and 10 timer ticks', async () => {
  await measurePlayer(() => {
    for (let count = 0; count < 10; count += 1) tickOneSecond();
  });
});

test('opening it and 4 answer taps', async () => {
  await measurePlayer(() => {
    for (const option of screen.getAllByRole('radio')) fireEvent.press(option);
  });
});

test('opening it and 10 next questions', async () => {
  await measurePlayer(() => {
    for (let count = 0; count < 10; count += 1) fireEvent.press(screen.getByText('Save & Next'));
  });
});
