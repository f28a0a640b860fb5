import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '@test/fakeApi';
import { fakeDevice, setUpFakeDevice } from '@test/fakeDevice';
import { buildPaper } from '@test/fixtures/papers';
import { openPlayer, pressButton, pressOption, submitTest } from '@test/playerDriver';

const MINUTE_MS = 60_000;

function expectQuestion(number: number): void {
  expect(screen.getByText(`Text of question ${number}`)).toBeOnTheScreen();
}

function listSentVisits() {
  return [
    ...fakeApi.getRequests('put', '/attempts/{id}/answers'),
    ...fakeApi.getRequests('post', '/attempts/{id}/submit'),
  ].flatMap(({ body }) => body.visits);
}

setUpFakeDevice();

describe('answering', () => {
  it('keeps only the last option of a single-correct question', async () => {
    const server = await openPlayer();
    await pressOption('A');
    await pressOption('C');
    await submitTest();

    expect(server.getValues()).toEqual({ q1: [2] });
  });

  it('toggles the options of a multi-correct question', async () => {
    const server = await openPlayer(buildPaper([{ questionType: 'multiMCQ' }]));
    for (const letter of ['D', 'B', 'A', 'B']) await pressOption(letter);
    await submitTest();

    expect(server.getValues()).toEqual({ q1: [0, 3] });
  });

  it('enters a number with the keypad', async () => {
    const server = await openPlayer(buildPaper([{ questionType: 'numeric' }]));
    for (const key of ['1', 'Decimal point', '2', '9', 'Backspace', '5', 'Minus sign']) {
      await pressButton(key);
    }
    await submitTest();

    expect(server.getValues()).toEqual({ q1: '-1.25' });
  });

  it('chooses an option when its figure is tapped', async () => {
    const paper = buildPaper();
    const figure = {
      type: 'image',
      url: '/uploads/a',
      width: 80,
      height: 80,
      description: '',
    } as const;
    paper.sections[0]?.questions[0]?.options[1]?.blocks.push(figure);
    await openPlayer(paper);
    fireEvent.press(screen.getByTestId('figure-image'));

    expect(screen.getByLabelText(/^Option B/)).toBeChecked();
  });

  it('removes an answer with Clear Response', async () => {
    const server = await openPlayer();
    await pressOption('A');
    await pressButton('Clear Response');
    await submitTest();

    expect(server.getValues()).toEqual({ q1: null });
  });
});

describe('the palette', () => {
  it('shows each of the five states', async () => {
    await openPlayer(buildPaper([{ questionCount: 5 }]));
    await pressOption('A');
    await pressButton('Save & Next');
    await pressOption('A');
    await pressButton('Mark for Review & Next');
    await pressButton('Mark for Review & Next');
    await pressButton('Question palette');

    const cells = screen.getAllByRole('button', { name: /^Question \d/ });
    expect(cells.map((cell) => cell.props.accessibilityLabel)).toEqual([
      'Question 1, answered',
      'Question 2, answered & marked',
      'Question 3, marked',
      'Question 4, not answered',
      'Question 5, not visited',
    ]);
  });

  it('drops a mark after Save & Next', async () => {
    await openPlayer();
    await pressButton('Mark for Review & Next');
    await pressButton('Previous question');
    await pressButton('Save & Next');
    await pressButton('Question palette');

    expect(screen.getByLabelText('Question 1, not answered')).toBeOnTheScreen();
  });

  it('opens after the last question', async () => {
    await openPlayer(buildPaper([{ questionCount: 1 }]));
    await pressButton('Save & Next');

    expect(screen.getByRole('button', { name: 'Submit test' })).toBeOnTheScreen();
  });
});

describe('navigating', () => {
  const paper = buildPaper([
    { questionCount: 2 },
    { questionCount: 1, questionType: 'numeric' },
    { name: 'Chemistry', questionCount: 2 },
  ]);

  it('gives sections with one name one tab, which opens its first question', async () => {
    await openPlayer(paper);
    fireEvent.press(screen.getByRole('tab', { name: 'Chemistry' }));

    expect(screen.getAllByRole('tab')).toHaveLength(2);
    expectQuestion(4);
  });

  it('opens a question from the question paper', async () => {
    await openPlayer(paper);
    await pressButton('Question palette');
    fireEvent.press(screen.getByText('Question paper'));
    fireEvent.press(await screen.findByText('Go to question 2'));

    expectQuestion(2);
    expect(screen.queryByText('Text of question 1')).toBeNull();
  });

  it('summarizes each section before submitting', async () => {
    await openPlayer(paper);
    await pressOption('A');
    await pressButton('Question palette');
    await pressButton('Submit test');

    expect(
      await screen.findByLabelText(/^Physics: 1 answered, 0 not answered, 2 not visited/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Chemistry: 0 answered/)).toBeOnTheScreen();
  });

  it('records how each question was left', async () => {
    await openPlayer();
    await pressButton('Save & Next');
    await pressButton('Mark for Review & Next');
    await pressButton('Previous question');
    await fakeDevice.suspendApp(() => fakeDevice.sleep(1000));
    await submitTest();

    expect(listSentVisits().map(({ questionId, exitAction }) => [questionId, exitAction])).toEqual([
      ['q1', 'saveAndNext'],
      ['q2', 'markAndNext'],
      ['q3', 'navigate'],
      ['q2', 'suspend'],
      ['q2', 'submit'],
    ]);
  });
});

describe('a section in which 1 question may be answered', () => {
  beforeEach(async () => {
    await openPlayer(buildPaper([{ maxAnsweredCount: 1 }]));
    await pressOption('A');
  });

  it('asks to clear one answer before another is given', async () => {
    await pressButton('Save & Next');
    await pressOption('A');

    expect(screen.getByText(/Clear one answer first/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Option A/)).not.toBeChecked();
  });

  it('allows changing the given answer', async () => {
    await pressOption('B');

    expect(screen.getByLabelText(/^Option B/)).toBeChecked();
  });
});

describe('a test with timed phases', () => {
  const phases = [
    { startMs: 0, endMs: MINUTE_MS },
    { startMs: MINUTE_MS, endMs: 3 * MINUTE_MS },
  ];
  const paper = buildPaper([{ questionCount: 1 }, { name: 'Mathematics', phaseIndex: 1 }], {
    phases,
  });

  it('does not move on to the next phase early', async () => {
    await openPlayer(paper);
    await pressButton('Save & Next');

    expectQuestion(1);
    expect(screen.queryByRole('tab', { name: 'Mathematics' })).toBeNull();
  });

  it('closes the first phase and opens the second when its time is up', async () => {
    await openPlayer(paper);
    await fakeDevice.advanceTime(MINUTE_MS);

    expectQuestion(2);
    expect(screen.queryByRole('tab', { name: 'Physics' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Previous question' })).toBeDisabled();
  });

  it("ends the open visit at its phase's end", async () => {
    await openPlayer(paper);
    await fakeDevice.advanceTime(MINUTE_MS);
    await submitTest();

    expect(listSentVisits()[0]).toMatchObject({ questionId: 'q1', endMs: MINUTE_MS });
  });
});

it('warns when 5 minutes are left', async () => {
  await openPlayer(buildPaper([{}], { durationMin: 6 }));
  expect(screen.queryByText(/5 minutes left/)).toBeNull();
  await fakeDevice.advanceTime(MINUTE_MS);

  expect(screen.getByText(/5 minutes left/)).toBeOnTheScreen();
});
