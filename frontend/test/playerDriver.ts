import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

import { ATTEMPT_ID, serveAttempt, type FakeAttemptApi } from './fakeAttemptApi';
import { fakeDevice } from './fakeDevice';
import { renderApp } from './renderApp';

export const PLAYER_URL = `/attempts/${ATTEMPT_ID}/player`;

/** Launches the app in the player of an attempt that starts now. */
export async function openPlayer(paper?: Schemas['Paper']): Promise<FakeAttemptApi> {
  const server = serveAttempt(paper);
  await launchPlayer();
  return server;
}

export async function launchPlayer(): Promise<void> {
  await renderApp({ url: PLAYER_URL });
  await screen.findByRole('timer');
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await fakeDevice.advanceTime(0);
}

export async function pressOption(letter: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(new RegExp(`^Option ${letter}:`)));
  await fakeDevice.advanceTime(0);
}

export async function submitTest(): Promise<void> {
  await pressButton('Question palette');
  await pressButton('Submit test');
  await pressButton('Submit');
}

/** The timer's value in seconds. Queries that wait advance the fake clock, so it is never round. */
export function readTimerSec(): number {
  const clock: string = screen.getByRole('timer').props['aria-label'].replace('Time left ', '');
  return clock.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}
