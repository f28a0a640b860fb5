import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildStudent, buildStudentPage } from '@test/fixtures/people';
import { buildUser } from '@test/fixtures/users';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';
import { router } from 'expo-router';

import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

const mentor = buildUser({ role: 'mentor' });
const ACTIVITY_URL = '/students/student-1/activity';
/** Longer than the persister's throttle of one second. */
const PERSISTENCE_WAIT = { timeout: 5000 };

function serveStudents(...students: Schemas['StudentSummary'][]): void {
  fakeApi.on('get', '/students', () => buildStudentPage(students));
}

function readStoredCache(): Promise<string | null> {
  return AsyncStorage.getItem('kasoti.queryCache');
}

async function waitUntilErased(): Promise<void> {
  await waitFor(
    async () => expect(await readStoredCache()).not.toMatch(/Kavya|timeUsedSec/),
    PERSISTENCE_WAIT,
  );
}

beforeEach(() => {
  serveStudents(buildStudent());
  fakeApi.on('get', '/students/{studentId}', () => buildStudent());
  fakeApi.on('get', '/students/{studentId}/activity', ({ query: { month } }) => ({
    days: [
      { date: `${month}-01`, attemptCount: 2, timeUsedSec: 3600 },
      { date: `${month}-02`, attemptCount: 1, timeUsedSec: 1800 },
    ],
  }));
});

describe('Students', () => {
  it("is a mentor's first tab, with last activity, average score and weak topics", async () => {
    await renderApp({ user: mentor });

    expect(await screen.findByRole('button', { name: /Kavya/ })).toHaveTextContent(
      /Active today.*62\.5%.*Ionic equilibrium/,
    );
  });

  it("shows the mentor's own code while no student is linked", async () => {
    serveStudents();
    await renderApp({ user: mentor });

    expect(await screen.findByText('K7M2QX')).toBeOnTheScreen();
  });

  it('lists a student who linked while another tab was open', async () => {
    serveStudents();
    await renderApp({ user: mentor });
    await screen.findByText('No students yet');
    act(() => router.navigate('/profile'));
    serveStudents(buildStudent());

    act(() => router.navigate('/students'));

    expect(await screen.findByRole('button', { name: /Kavya/ })).toBeOnTheScreen();
  });

  it('lists a student whose invite code is entered', async () => {
    serveStudents();
    await renderApp({ user: mentor });
    await screen.findByText('No students yet');
    fakeApi.on('post', '/students', () => ({ displayName: 'Kavya' }));
    serveStudents(buildStudent());

    fireEvent.changeText(screen.getByLabelText('Student’s invite code'), 'w4t r8n');
    await pressButton('Link');

    expect(await screen.findByRole('button', { name: /Kavya/ })).toBeOnTheScreen();
  });

  it('says where a student finds an invite code after an unknown one', async () => {
    fakeApi.fail('post', '/students', { status: 404, code: 'unknownCode' });
    await renderApp({ user: mentor });

    fireEvent.changeText(await screen.findByLabelText('Student’s invite code'), 'W4TR8N');
    await pressButton('Link');

    expect(await screen.findByText(/tap Invite a mentor/)).toBeOnTheScreen();
  });
});

describe('the activity calendar', () => {
  beforeEach(() => renderApp({ url: ACTIVITY_URL, user: mentor }));

  it("adds up the month's days", async () => {
    expect(await screen.findByLabelText('Time: 1 h 30 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tests: 3 on 2 days')).toBeOnTheScreen();
  });

  it('shows the figures of a pressed day', async () => {
    await pressButton(/^1 \w+: 2 tests/);

    expect(screen.getByText(/^1 \w+: 2 tests, 1 h$/)).toBeOnTheScreen();
  });

  it('goes back a month', async () => {
    await screen.findByLabelText('Tests: 3 on 2 days');
    fakeApi.on('get', '/students/{studentId}/activity', () => ({ days: [] }));

    await pressButton('Previous month');

    expect(await screen.findByText('No tests in this month')).toBeOnTheScreen();
  });
});

describe("a mentor's stored copy of a student", () => {
  beforeEach(async () => {
    await renderApp({ user: mentor });
    act(() => router.push(ACTIVITY_URL));
    await waitFor(
      async () => expect(await readStoredCache()).toMatch(/timeUsedSec/),
      PERSISTENCE_WAIT,
    );
  });

  it('is erased when the mentor unlinks', async () => {
    fakeApi.on('delete', '/students/{studentId}', () => serveStudents());

    await pressButton(/Unlink student/);
    await pressButton('Yes, unlink');

    expect(await screen.findByText('No students yet')).toBeOnTheScreen();
    await waitUntilErased();
  });

  it('is erased when any request for the student is refused', async () => {
    fakeApi.fail('get', '/students/{studentId}/activity', { status: 403, code: 'notLinked' });

    await pressButton('Previous month');

    expect(await screen.findByText(/not linked to this student/)).toBeOnTheScreen();
    await waitUntilErased();
  });

  it('is erased at foreground when the list no longer has the student', async () => {
    act(() => router.back());
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    serveStudents();

    act(() => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    expect(await screen.findByText('No students yet')).toBeOnTheScreen();
    await waitUntilErased();
  });
});
