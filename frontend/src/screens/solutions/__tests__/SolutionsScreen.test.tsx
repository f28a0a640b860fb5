import { fakeApi } from '@test/fakeApi';
import { buildSolutions, type SolutionOverrides } from '@test/fixtures/solutions';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const wrongAnswer: SolutionOverrides = { response: { value: [1], outcome: 'wrong', marks: -1 } };
const skippedAndMarked: SolutionOverrides = {
  response: { value: null, outcome: 'skipped', marks: 0, marked: true },
};
const mixedPaper = [{}, wrongAnswer, skippedAndMarked, wrongAnswer];

async function openSolutions(items: SolutionOverrides[], search: string = ''): Promise<void> {
  fakeApi.on('get', '/attempts/{id}/solutions', () => buildSolutions(items));
  await renderApp({ url: `/attempts/attempt-1/solutions${search}` });
  await screen.findByText('Explanation');
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function expectQuestion(number: number): void {
  expect(screen.getByRole('heading', { name: `Question ${number}` })).toBeOnTheScreen();
}

describe('a solution', () => {
  it('shows the marks, time, difficulty and explanation', async () => {
    await openSolutions([wrongAnswer]);
    expect(screen.getByLabelText('Marks: −1 / 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your time: 1:22')).toBeOnTheScreen();
    expect(screen.getByText('Intermediate')).toBeOnTheScreen();
    expect(screen.getByText('Friction balances the applied force.')).toBeOnTheScreen();
  });

  it('names the chosen option and the correct one', async () => {
    await openSolutions([wrongAnswer]);
    expect(screen.getByLabelText('Option A: 1 N. Correct answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Option B: 2 N. Your answer')).toBeOnTheScreen();
  });

  it('labels a partial answer and tells chosen options from missed ones', async () => {
    await openSolutions([
      {
        question: { type: 'multiMCQ', correctOptions: [0, 3] },
        response: { value: [0], outcome: 'partial', marks: 1 },
      },
    ]);
    expect(screen.getByText('Partly correct')).toBeOnTheScreen();
    expect(screen.getByLabelText('Option A: 1 N. Your answer · Correct')).toBeOnTheScreen();
    expect(screen.getByLabelText('Option D: 4 N. Correct answer')).toBeOnTheScreen();
  });

  it('shows a numeric answer beside every accepted range', async () => {
    const numericRanges = [
      { min: -2, max: -2 },
      { min: 1.2, max: 1.3 },
    ];
    await openSolutions([
      { question: { type: 'numeric', options: [], numericRanges }, response: { value: '1.25' } },
    ]);
    expect(screen.getByLabelText('Your answer: 1.25')).toBeOnTheScreen();
    expect(screen.getByLabelText('Correct answer: −2 or 1.2 to 1.3')).toBeOnTheScreen();
  });
});

describe('the solution filters', () => {
  it('show their counts', async () => {
    await openSolutions(mixedPaper);
    for (const name of ['All 4', 'Wrong 2', 'Skipped 1', 'Marked 1']) {
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  it('make Next pass over the questions that do not match', async () => {
    await openSolutions(mixedPaper);
    fireEvent.press(screen.getByRole('radio', { name: 'Wrong 2' }));
    expectQuestion(2);
    pressButton('Next question');
    expectQuestion(4);
  });

  it('say so when no question matches', async () => {
    await openSolutions([{}]);
    fireEvent.press(screen.getByRole('radio', { name: 'Wrong 0' }));
    expect(screen.getByText('No wrong answers')).toBeOnTheScreen();
  });
});

describe('solution navigation', () => {
  it('stops at both ends', async () => {
    await openSolutions([{}]);
    expect(screen.getByRole('button', { name: 'Previous question' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
  });

  it('jumps to the question chosen in the drawer', async () => {
    await openSolutions(mixedPaper);
    pressButton(/Jump to a question/);
    pressButton('Question 3, Skipped');
    expectQuestion(3);
  });

  it('links the current question to a new doubt', async () => {
    fakeApi.stall('get', '/doubts/questions/{id}');
    await openSolutions(mixedPaper, '?questionId=question-4');
    pressButton('Ask a doubt');
    await screen.findByLabelText('Details');
    const [request] = fakeApi.getRequests('get', '/doubts/questions/{id}');
    expect(request?.params).toEqual({ id: 'question-4' });
  });

  it('starts at the questionId parameter', async () => {
    await openSolutions(mixedPaper, '?questionId=question-4');
    expectQuestion(4);
  });

  it('covers only the questionIds parameter', async () => {
    await openSolutions(mixedPaper, '?questionIds=question-2,question-4');
    expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
    expectQuestion(2);
  });

  it('stays on the current question when the whole paper is restored', async () => {
    await openSolutions(mixedPaper, '?questionIds=question-2,question-4');
    pressButton('Show all');
    expect(screen.getByRole('radio', { name: 'All 4' })).toBeOnTheScreen();
    expectQuestion(2);
  });

  it('covers the whole paper when questionIds matches no question', async () => {
    await openSolutions(mixedPaper, '?questionIds=unknown');
    expect(screen.getByRole('radio', { name: 'All 4' })).toBeOnTheScreen();
  });
});
