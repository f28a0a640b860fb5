import { screen, userEvent } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { serveAttempt } from '@test/fakeAttemptApi';
import { buildHome, buildLastScore } from '@test/fixtures/home';
import { buildKnowledgeReport, buildTopicMastery } from '@test/fixtures/reports';
import { buildResult, buildSubmittedAttempt } from '@test/fixtures/results';
import { buildAttemptStrategy } from '@test/fixtures/strategy';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';

import type { Schemas } from '@/api/types';

const GROUPS: Schemas['PracticeQuestionGroup'][] = [
  {
    subject: 'Physics',
    chapter: 'Optics',
    difficulty: 'simple',
    counts: { any: 20, unseen: 12, wrong: 3, bookmarked: 0 },
  },
  {
    subject: 'Chemistry',
    chapter: 'Solutions',
    difficulty: 'difficult',
    counts: { any: 4, unseen: 4, wrong: 0, bookmarked: 0 },
  },
];

async function press(role: 'button' | 'radio' | 'checkbox', name: string): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function servePractice(questionCount: number = 10): void {
  serveAttempt();
  fakeApi.on('post', '/practice/tests', ({ body }) => ({
    id: body.id,
    title: 'Practice: Optics',
    questionCount,
    durationMin: 24,
  }));
}

function listPracticeBodies(): unknown[] {
  return fakeApi.getRequests('post', '/practice/tests').map(({ body }) => body);
}

function findPlayer(): Promise<unknown> {
  return screen.findByRole('heading', { name: 'Question 1' });
}

async function renderForm(groups: Schemas['PracticeQuestionGroup'][] = GROUPS): Promise<void> {
  fakeApi.on('get', '/practice', () => ({ secondsPerQuestion: 120, groups, recentResults: [] }));
  await renderApp({ url: '/practice' });
}

async function renderHome(): Promise<void> {
  const weakTopics = ['Optics', 'Torque'].map((name) => buildTopicMastery({ id: name, name }));
  fakeApi.on('get', '/home', () => buildHome({ lastScore: buildLastScore(), weakTopics }));
  await renderApp();
}

describe('the practice form', () => {
  it('counts the questions that match the choices', async () => {
    await renderForm();

    await press('radio', 'Unseen · 16');
    await press('checkbox', 'Simple');

    expect(screen.getByText(/^12 questions match/)).toBeOnTheScreen();
  });

  it('says how many questions there are when too few match', async () => {
    await renderForm();

    await press('radio', 'Wrong · 3');

    expect(screen.getByText('Only 3 questions match')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start 3 questions · 6 min' })).toBeEnabled();
  });

  it('offers a change that finds questions when none match', async () => {
    await renderForm();
    await press('radio', 'Wrong · 3');
    await press('checkbox', 'Difficult');

    await press('button', 'Use any difficulty');

    expect(screen.getByText('Only 3 questions match')).toBeOnTheScreen();
  });

  it('points to the tests when the exam has no questions', async () => {
    await renderForm([]);

    expect(await screen.findByRole('button', { name: 'Find a test' })).toBeOnTheScreen();
  });

  it('starts a test with the chosen chapter and count', async () => {
    servePractice(5);
    await renderForm();
    await press('button', 'Chapters: All chapters');
    await press('checkbox', 'Optics');
    await press('button', 'Done · 20 questions');
    await press('radio', '5');

    await press('button', 'Start 5 questions · 10 min');

    await findPlayer();
    expect(listPracticeBodies()).toMatchObject([
      { chapters: [{ subject: 'Physics', chapter: 'Optics' }], questionCount: 5 },
    ]);
  });

  it('repeats the same request after a failure', async () => {
    fakeApi.fail('post', '/practice/tests', { status: 500, code: 'internalError' });
    await renderForm();
    await press('button', 'Start 10 questions · 20 min');
    await screen.findByText('Practice didn’t start');
    servePractice();

    await press('button', 'Start 10 questions · 20 min');

    await findPlayer();
    const [firstBody] = listPracticeBodies();
    expect(listPracticeBodies()).toEqual([firstBody, firstBody]);
  });
});

describe('one-tap practice', () => {
  it.each([
    ['Practise Torque', ['Torque']],
    ['Practise all', ['Optics', 'Torque']],
  ])('opens the player from "%s" on Home', async (label, topicIds) => {
    servePractice();
    await renderHome();

    await press('button', label);

    await findPlayer();
    expect(listPracticeBodies()).toMatchObject([{ topicIds }]);
  });

  it('says how many questions there are when too few qualify', async () => {
    servePractice(4);
    await renderHome();

    await press('button', 'Practise Torque');

    expect(await screen.findByText('Only 4 questions are available.')).toBeOnTheScreen();
  });

  it('offers the form when no question qualifies', async () => {
    fakeApi.fail('post', '/practice/tests', { status: 409, code: 'noPracticeQuestions' });
    await renderHome();

    await press('button', 'Practise Torque');

    expect(await screen.findByRole('button', { name: 'Choose chapters' })).toBeOnTheScreen();
  });

  it('practises the topic that is selected in the knowledge graph', async () => {
    servePractice();
    fakeApi.on('get', '/reports/knowledge', () => buildKnowledgeReport());
    await renderApp({ url: '/reports?tab=knowledge' });

    await press('button', 'Practise');

    await findPlayer();
    expect(listPracticeBodies()).toMatchObject([{ topicIds: [buildTopicMastery().id] }]);
  });

  it('practises the topics behind "Do this next"', async () => {
    servePractice();
    fakeApi.on('get', '/reports/attempts/{id}/strategy', () => buildAttemptStrategy());
    await renderApp({ url: '/attempts/attempt-1/report' });

    await press('button', 'Practise these topics');

    await findPlayer();
    expect(listPracticeBodies()).toMatchObject([{ relatedQuestionIds: ['question-2'] }]);
  });

  it('is not offered to a mentor under "Do this next"', async () => {
    fakeApi.on('get', '/reports/attempts/{id}/strategy', () => buildAttemptStrategy());
    const user = buildUser({ role: 'mentor' });
    await renderApp({ url: '/attempts/attempt-1/report?studentId=student-1', user });
    await screen.findByText('Do this next');

    expect(screen.queryByText('Practise these topics')).toBeNull();
  });

  it('retries with the same test id', async () => {
    fakeApi.fail('post', '/practice/tests', { status: 500, code: 'internalError' });
    await renderApp({ url: '/practice/quick?testId=test-9&topicIds=Optics' });
    await screen.findByText('Practice didn’t start');
    servePractice();

    await press('button', 'Retry');

    await findPlayer();
    expect(listPracticeBodies()).toMatchObject([{ id: 'test-9' }, { id: 'test-9' }]);
  });
});

describe('the result of a practice test', () => {
  it('shows no rank or percentile', async () => {
    const result = buildResult({ isRanked: false, unrankedReason: 'practice' });
    const attempt = buildSubmittedAttempt();
    fakeApi.on('get', '/attempts/{id}', () => ({ ...attempt, seriesId: null, result }));

    await renderApp({ url: `/attempts/${attempt.id}/result` });

    expect(await screen.findByText(/^Private and unranked/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Rank|Would rank|Percentile):/)).toBeNull();
  });
});
