import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildPage,
  pressControls,
  renderAsEditor,
  setSwitch,
  setUpBuilders,
  typeText,
  waitForBody,
} from '@test/builderSupport';
import { fakeApi } from '@test/fakeApi';
import { bankQuestions } from '@test/fixtures/builders';
import { buildQuestionImport } from '@test/fixtures/questionImports';
import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

const NEW_TEST_URL = '/editor/tests/new';

function answerFill(numericSection: Schemas['FilledSection']): void {
  fakeApi.on('post', '/editor/test-builder/fill', () => ({
    questions: bankQuestions,
    warnings: [],
    sections: [{ questionIds: ['single-1', 'single-2'], shortfalls: [] }, numericSection],
  }));
}

async function openStructure(patternName: RegExp = /JEE Main/): Promise<void> {
  await renderAsEditor(NEW_TEST_URL);
  await pressControls('radio', patternName);
  await pressControls('button', 'Continue');
}

async function fillAllSections(): Promise<void> {
  await pressControls('button', 'Continue', /Fill all sections/, /^Add \d questions/);
  await screen.findByText('3 questions added');
}

async function openReview(): Promise<void> {
  await pressControls('button', 'Continue');
  await typeText('Title', ' Mock 1 ');
  await pressControls('button', 'Choose a series');
  await pressControls('radio', /Mechanics/);
  await pressControls('button', 'Continue');
}

async function publishTest(): Promise<unknown> {
  await openReview();
  await pressControls('button', 'Publish');
  return waitForBody('post', '/editor/tests');
}

beforeEach(() => {
  setUpBuilders();
  answerFill({ questionIds: ['numeric-1'], shortfalls: [] });
});

describe('Test builder: structure', () => {
  it('publishes a filled pattern with its time and marks', async () => {
    await openStructure();
    await fillAllSections();
    expect(await publishTest()).toMatchObject({
      title: 'Mock 1',
      seriesId: 'series-1',
      kind: 'mock',
      durationMin: 180,
      phaseDurationsMin: [],
      published: true,
      sections: [
        { questionIds: ['single-1', 'single-2'], marksWrong: -1, phaseIndex: null },
        { questionIds: ['numeric-1'], marksWrong: 0 },
      ],
    });
  });

  it('deducts a mark on numeric questions when the switch is on', async () => {
    await openStructure();
    await setSwitch('−1 for a wrong numeric answer', true);
    await fillAllSections();
    expect(await publishTest()).toMatchObject({ sections: [{}, { marksWrong: -1 }] });
  });

  it('saves timed parts with the part of each section', async () => {
    await openStructure();
    await setSwitch('Timed parts', true);
    await typeText('Part 2 (min)', '30');
    await fillAllSections();
    expect(await publishTest()).toMatchObject({
      durationMin: 120,
      phaseDurationsMin: [90, 30],
      sections: [{ phaseIndex: 0 }, { phaseIndex: 1 }],
    });
  });

  it('saves the edited marks and optional questions of a section', async () => {
    await openStructure();
    await pressControls('button', /2 questions · Single/);
    await typeText('Marks if correct', '2.5');
    await typeText('Lost if wrong', '0.25');
    await typeText('Answer any', '1');
    await pressControls('button', 'Done');
    await screen.findByText('Answer any 1');
    await fillAllSections();
    expect(await publishTest()).toMatchObject({
      sections: [{ marksCorrect: 2.5, marksWrong: -0.25, maxAnsweredCount: 1 }, {}],
    });
  });

  it('adds a section with partial marking', async () => {
    await openStructure(/From scratch/);
    await pressControls('button', 'Add a section');
    await pressControls('radio', 'Chemistry', 'One or more correct');
    await setSwitch('Partial marking', true);
    await pressControls('button', 'Add section');
    expect(await screen.findByRole('button', { name: /^Chemistry/ })).toHaveTextContent(
      /10 questions · One or more correct.*Partial marks/,
    );
  });

  it('stays on the step while the duration is out of range', async () => {
    await openStructure();
    await typeText('Duration in minutes', '241');
    await pressControls('button', 'Continue');
    expect(screen.getByText('Choose a duration from 1 to 240 minutes.')).toBeOnTheScreen();
  });

  it('reorders sections', async () => {
    await openStructure();
    await pressControls('button', 'Move Physics · Numeric up');
    expect(screen.getByRole('button', { name: 'Move Physics · Numeric up' })).toBeDisabled();
  });
});

describe('Test builder: questions', () => {
  it('splits a mixed selection by type, each with its default marks', async () => {
    await openStructure(/From scratch/);
    await pressControls('button', 'Continue', /Pick by hand/);
    await pressControls('checkbox', /force/, /metres/, /power/);
    await pressControls('button', 'Done · 3 questions');
    expect(await publishTest()).toMatchObject({
      sections: [
        { questionIds: ['single-1', 'single-2'], marksWrong: -1 },
        { questionIds: ['numeric-1'], marksWrong: 0 },
      ],
    });
  });

  it('fills by the chosen chapters and difficulty mix', async () => {
    await openStructure();
    await pressControls('button', 'Continue', /Fill all sections/);
    await pressControls('radio', 'Balanced');
    await pressControls('checkbox', 'Optics');
    await pressControls('button', 'Add 3 questions');
    const criteria = {
      chapters: ['Optics'],
      difficultyMix: { simple: 30, intermediate: 50, difficult: 20 },
    };
    expect(await waitForBody('post', '/editor/test-builder/fill')).toMatchObject({
      sections: [criteria, criteria],
    });
  });

  it('names the quota that the bank could not meet', async () => {
    answerFill({
      questionIds: [],
      shortfalls: [{ difficulty: 'difficult', requestedCount: 1, qualifyingCount: 0 }],
    });
    await openStructure();
    await pressControls('button', 'Continue', /Fill all sections/, 'Add 3 questions');
    expect(await screen.findByText('Physics · Numeric: 0 of 1 difficult')).toBeOnTheScreen();
  });

  it('takes an import in file order', async () => {
    const questions = [...bankQuestions].reverse();
    fakeApi.on('get', '/editor/question-imports', () =>
      buildPage([buildQuestionImport({ status: 'completed' })]),
    );
    fakeApi.on('post', '/editor/test-builder/split-import', () => ({
      questions,
      warnings: [],
      sections: [],
      isOrderKept: true,
    }));
    await openStructure();
    await pressControls('button', 'Continue', /Take an import/);
    await pressControls('radio', /bank.csv/);
    await pressControls('button', 'Take these questions');
    await screen.findByText('3 questions added');
    expect(await publishTest()).toMatchObject({
      sections: [{ questionIds: ['numeric-1'] }, { questionIds: ['single-2', 'single-1'] }],
    });
  });

  it('does not continue without a question', async () => {
    await openStructure();
    await pressControls('button', 'Continue', 'Continue');
    expect(screen.getByText('Add at least one question.')).toBeOnTheScreen();
  });

  it('warns of a question that is open for practice', async () => {
    fakeApi.on('post', '/editor/test-builder/review', () => ({
      questions: bankQuestions,
      warnings: [{ questionId: 'single-2', code: 'openForPractice' as const }],
    }));
    await openStructure();
    await fillAllSections();
    await pressControls('button', '1 question open for practice');
    expect(await screen.findByRole('button', { name: /Question 2/ })).toHaveTextContent(/power/);
  });
});

describe('Test builder: saving', () => {
  async function publishInNewSeries(): Promise<void> {
    await openStructure();
    await fillAllSections();
    await pressControls('button', 'Continue');
    await typeText('Title', 'Mock 1');
    await pressControls('button', 'Choose a series', 'Create a new series', 'Continue', 'Publish');
  }

  it('publishes a series that was created in place', async () => {
    await publishInNewSeries();
    expect(await waitForBody('put', '/editor/series/{id}/published')).toEqual({ published: true });
  });

  it('creates the new series once when the save is retried', async () => {
    fakeApi.fail('post', '/editor/tests', { status: 500, code: 'internalError' });
    await publishInNewSeries();
    await screen.findByText(/Something went wrong/);
    await pressControls('button', 'Publish');
    await waitFor(() => expect(fakeApi.getRequests('post', '/editor/tests')).toHaveLength(2));
    expect(fakeApi.getRequests('post', '/editor/series')).toHaveLength(1);
  });

  it('lists the draft questions when publishing is refused', async () => {
    await openStructure();
    await fillAllSections();
    await openReview();
    fakeApi.fail('post', '/editor/tests', { status: 409, code: 'testHasDraftQuestions' });
    fakeApi.on('post', '/editor/test-builder/review', () => ({
      questions: bankQuestions,
      warnings: [{ questionId: 'numeric-1', code: 'draft' as const }],
    }));
    await pressControls('button', 'Publish');
    expect(await screen.findByRole('button', { name: /Question 3/ })).toHaveTextContent(/metres/);
  });

  it('writes the draft to the device', async () => {
    await openStructure();
    await typeText('Duration in minutes', '95');
    expect(await AsyncStorage.getItem('kasoti.testDrafts')).toContain('"durationsMin":["95"]');
  });

  it('resumes a draft at its step', async () => {
    await openStructure();
    await typeText('Duration in minutes', '95');
    screen.unmount();
    await renderAsEditor(NEW_TEST_URL);
    expect(await screen.findByLabelText('Duration in minutes')).toHaveDisplayValue('95');
  });

  it('does not show the draft to another account', async () => {
    await openStructure();
    screen.unmount();
    await renderAsEditor(NEW_TEST_URL, 'editor-2');
    expect(await screen.findByRole('radio', { name: /JEE Main/ })).not.toBeChecked();
  });
});
