import { findChart, tapChart } from '@test/chartDriver';
import { fakeApi } from '@test/fakeApi';
import { buildStudent } from '@test/fixtures/people';
import { buildReportAttempt, buildScoreTrend } from '@test/fixtures/reports';
import { buildSolutions } from '@test/fixtures/solutions';
import { buildAction, buildAttemptStrategy, buildTimeline } from '@test/fixtures/strategy';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

const REPORT_URL = '/attempts/attempt-1/report';
const REPORT_PATH = '/reports/attempts/{id}/strategy';
/** Two fifths into the 3 minutes, which is during the visit to question 2. */
const SECOND_VISIT = { x: 128, y: 30 };

async function openReport(overrides: Partial<Schemas['AttemptStrategy']> = {}): Promise<void> {
  fakeApi.on('get', REPORT_PATH, () => buildAttemptStrategy(overrides));
  fakeApi.on('get', '/attempts/{id}/solutions', () => buildSolutions([{}, {}, {}]));
  await renderApp({ url: REPORT_URL });
  await screen.findByText('Laws of Motion');
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('the report of one attempt', () => {
  it.each([
    'Attempt rate: 66.7%',
    'Accuracy: 50%',
    'Time per question: 1:00',
    'Wrong answers cost: 1 mark',
    'Right to wrong: 2 answers, −10 marks',
    'Wrong to right: 1 answer, +5 marks',
    'Left without Save & Next: 3 answers, −8 marks',
  ])('shows %s', async (label) => {
    await openReport();
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('opens the questions of an action', async () => {
    await openReport();
    pressButton(/^Slow down before you answer. 1 rushed answer was wrong. 5 marks at stake/);
    expect(await screen.findByText('1 of 3 questions')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });

  it('states a stake of time in minutes', async () => {
    await openReport({
      actions: [buildAction({ kind: 'leaveSooner', unit: 'seconds', stake: 1440 })],
    });
    expect(screen.getByText('24 min')).toBeOnTheScreen();
  });

  it('opens the questions of a class', async () => {
    await openReport();
    pressButton(/^Stuck, then skipped/);
    expect(await screen.findByRole('heading', { name: 'Question 3' })).toBeOnTheScreen();
  });

  it('says so when no action applies', async () => {
    await openReport({ actions: [] });
    expect(screen.getByText('No costly habits')).toBeOnTheScreen();
  });

  it('explains a withheld timeline, and gives no advice', async () => {
    await openReport({ timeline: null, actions: [] });
    expect(screen.getByText('Waiting for any unsent answers')).toBeOnTheScreen();
    expect(screen.queryByText('Do this next')).toBeNull();
  });

  it('opens from a mentor’s list of the student’s tests', async () => {
    fakeApi.on('get', '/students/{studentId}', () => buildStudent());
    fakeApi.on('get', '/reports', () => ({ trends: [buildScoreTrend([90])] }));
    fakeApi.on('get', '/reports/attempts', () => ({
      items: [buildReportAttempt()],
      nextCursor: null,
    }));
    fakeApi.on('get', REPORT_PATH, () => buildAttemptStrategy());
    await renderApp({ url: '/students/student-1', user: buildUser({ role: 'mentor' }) });

    fireEvent.press(await screen.findByRole('button', { name: /Laws of Motion/ }));

    await screen.findByText('Do this next');
    expect(fakeApi.getRequests('get', REPORT_PATH)).toMatchObject([
      { query: { studentId: 'student-1' } },
    ]);
  });

  it('gives a mentor no control that opens a question', async () => {
    const timeline = buildTimeline();
    const questions = timeline.questions.map((question) => ({ ...question, id: null }));
    fakeApi.on('get', REPORT_PATH, () =>
      buildAttemptStrategy({
        actions: [buildAction({ attempts: [] })],
        timeline: { ...timeline, questions },
      }),
    );
    await renderApp({
      url: `${REPORT_URL}?studentId=student-1`,
      user: buildUser({ role: 'mentor' }),
    });
    await tapChart(SECOND_VISIT);

    expect(screen.getByText('Question 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Solution|Slow down|Rushed/ })).toBeNull();
  });
});

describe('the timeline', () => {
  it('has a text summary', async () => {
    await openReport();
    expect(await findChart()).toHaveAccessibleName(
      'Timeline. 3 visits: 1 min on correct answers, 20 s on wrong ones and 2 min on skipped questions.',
    );
  });

  it('describes the touched visit', async () => {
    await openReport();
    await tapChart(SECOND_VISIT);
    expect(screen.getByText('Open from 1:00 to 1:20')).toBeOnTheScreen();
  });

  it('steps to the next visit', async () => {
    await openReport();
    await tapChart(SECOND_VISIT);
    pressButton('Next visit');
    expect(screen.getByText('Question 3')).toBeOnTheScreen();
  });

  it('opens the solution of the touched question', async () => {
    await openReport();
    await tapChart(SECOND_VISIT);
    pressButton('Solution');
    expect(await screen.findByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });

  it('has nowhere to step from a single visit', async () => {
    const visits = [{ questionIndex: 0, startMs: 0, endMs: 5000 }];
    await openReport({ timeline: buildTimeline({ visits }) });
    await tapChart(SECOND_VISIT);
    expect(screen.getByRole('button', { name: 'Previous visit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next visit' })).toBeDisabled();
  });

  it('draws no chart without a visit', async () => {
    await openReport({ timeline: buildTimeline({ visits: [] }) });
    expect(screen.getByText('No time on questions was recorded in this test.')).toBeOnTheScreen();
    expect(screen.queryByRole('slider')).toBeNull();
  });
});
