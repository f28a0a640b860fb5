import { buildQuestion, buildTopic } from '@test/fixtures/questions';

import type { Schemas } from '@/api/types';
import type { Subject } from '@/lib/labels';

import { listQuestionProblems, listStructureProblems } from '../draftProblems';
import { parseMix, toFillSection } from '../fillPlan';
import { mergePhases, splitLastPhase } from '../phaseEdits';
import {
  arrangeInOrder,
  createSection,
  moveSection,
  placeQuestion,
  removeQuestion,
  type Marks,
} from '../sectionEdits';
import { EMPTY_TEST_DRAFT, type SectionDraft } from '../testDraft';

const getDefaultMarks = (): Marks => ({ marksCorrect: 1, marksWrong: 0 });

function buildSections(...overrides: Partial<SectionDraft>[]): SectionDraft[] {
  const section = createSection(
    [],
    { subject: 'Physics', questionType: 'singleMCQ' },
    getDefaultMarks,
  );
  return overrides.map((fields, key) => ({ ...section, key, ...fields }));
}

function buildPick(
  id: string,
  subject: Subject = 'Physics',
  type: Schemas['QuestionType'] = 'singleMCQ',
): Schemas['Question'] {
  return buildQuestion({ id, type, topic: buildTopic({ subject }) });
}

function placeAll(sections: SectionDraft[], questions: Schemas['Question'][]): SectionDraft[] {
  return questions.reduce(
    (placed, question) => placeQuestion(placed, question, getDefaultMarks),
    sections,
  );
}

function listContents(sections: SectionDraft[]): string[][] {
  return sections.map(({ questionIds }) => questionIds);
}

describe('placeQuestion', () => {
  it('keeps the sections of one subject adjacent', () => {
    const picks = [
      buildPick('a'),
      buildPick('b', 'Chemistry'),
      buildPick('c', 'Physics', 'numeric'),
    ];
    expect(listContents(placeAll([], picks))).toEqual([['a'], ['c'], ['b']]);
  });

  it('fills a planned section before the next one of its type', () => {
    const sections = buildSections({ plannedCount: 1 }, { plannedCount: 1 });
    const picks = ['a', 'b', 'c'].map((id) => buildPick(id));
    expect(listContents(placeAll(sections, picks))).toEqual([['a'], ['b', 'c']]);
  });
});

describe('removeQuestion', () => {
  it('removes an unplanned section with its last question', () => {
    expect(removeQuestion(buildSections({ questionIds: ['a'] }), 'a')).toEqual([]);
  });

  it('keeps a planned section that becomes empty', () => {
    const sections = buildSections({ plannedCount: 1, questionIds: ['a'] });
    expect(listContents(removeQuestion(sections, 'a'))).toEqual([[]]);
  });
});

describe('arrangeInOrder', () => {
  it('keeps the order of a file that returns to a subject', () => {
    const picks = [buildPick('a'), buildPick('b', 'Chemistry'), buildPick('c')];
    expect(listContents(arrangeInOrder([], picks, getDefaultMarks))).toEqual([['a'], ['b'], ['c']]);
  });

  it('gives consecutive questions the marks of the planned sections', () => {
    const planned = buildSections(
      { plannedCount: 1, marksCorrect: 4 },
      { plannedCount: 1, marksCorrect: 2 },
    );
    expect(
      arrangeInOrder(planned, [buildPick('a'), buildPick('b')], getDefaultMarks),
    ).toMatchObject([
      { questionIds: ['a'], marksCorrect: 4 },
      { questionIds: ['b'], marksCorrect: 2 },
    ]);
  });
});

describe('phases', () => {
  const twoPhases = { durationsMin: ['90', '60'], sections: buildSections({}, { phaseIndex: 1 }) };

  it('splits the minutes and the sections of the last phase', () => {
    expect(splitLastPhase({ durationsMin: ['45'], sections: buildSections({}, {}) })).toMatchObject(
      {
        durationsMin: ['23', '22'],
        sections: [{ phaseIndex: 0 }, { phaseIndex: 1 }],
      },
    );
  });

  it('keeps the total time when phases merge', () => {
    expect(mergePhases(twoPhases, 1)).toMatchObject({
      durationsMin: ['150'],
      sections: [{ phaseIndex: 0 }, { phaseIndex: 0 }],
    });
  });

  it('moves a section into the phase of the section that it passes', () => {
    expect(moveSection(twoPhases.sections, 1, 0)[0]).toMatchObject({ key: 1, phaseIndex: 0 });
  });

  it('reports a phase without a section', () => {
    const draft = { ...EMPTY_TEST_DRAFT, ...twoPhases, sections: buildSections({}) };
    expect(listStructureProblems(draft)).toEqual([
      expect.stringContaining('Part 2 has no section'),
    ]);
  });

  it('reports phases that exceed the longest duration together', () => {
    const draft = { ...EMPTY_TEST_DRAFT, ...twoPhases, durationsMin: ['120', '121'] };
    expect(listStructureProblems(draft)).toEqual([expect.stringContaining('more than 240')]);
  });
});

describe('listStructureProblems', () => {
  it('reports sections that plan more questions than a test may have', () => {
    const sections = buildSections({ plannedCount: 150 }, { plannedCount: 151 });
    expect(listStructureProblems({ ...EMPTY_TEST_DRAFT, sections })).toEqual([
      'The sections add up to more than 300 questions.',
    ]);
  });
});

describe('listQuestionProblems', () => {
  it('reports a section that asks for more answers than it has questions', () => {
    const sections = buildSections({ maxAnsweredCount: 2, questionIds: ['a'] });
    expect(listQuestionProblems({ ...EMPTY_TEST_DRAFT, sections })).toEqual([
      'Physics · Single correct asks for 2 answers but has 1 question.',
    ]);
  });
});

describe('filling', () => {
  it('asks only for the missing questions, from the chosen chapters of its own subject', () => {
    const chapters = [
      { subject: 'Physics', chapter: 'Optics' },
      { subject: 'Chemistry', chapter: 'Equilibrium' },
    ] as const;
    const requests = buildSections({ plannedCount: 3, questionIds: ['a'] }).map((section) =>
      toFillSection(section, [...chapters], undefined),
    );
    expect(requests).toMatchObject([{ questionCount: 2, chapters: ['Optics'] }]);
  });

  it('refuses a mix that does not add up to 100', () => {
    expect(parseMix({ simple: '30', intermediate: '50', difficult: '10' })).toBeUndefined();
  });
});
