import type { TestRow } from '../catalog/catalog.tables.js';
import { groupBy } from '../common/collections.js';
import { getFirstRow } from '../common/database/first-row.js';
import { MINUTE_MS } from '../common/durations.js';
import type { Subject } from '../common/enums.js';
import { sumMarks } from '../grading/decimal.js';
import { getMaxScore } from '../grading/grade-section.js';
import type { DefinitionRow } from './test-definitions.repository.js';

/** Milliseconds from the start of an attempt, both bounds included. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export type DefinedQuestion = DefinitionRow['question'] & {
  number: number;
  sectionName: string;
  window: TimeWindow;
};

export type DefinedSection = DefinitionRow['section'] & {
  subject: Subject | null;
  maxScore: number;
  questions: DefinedQuestion[];
};

/** All that validation and grading need of one content version of a test, the key included. */
export interface TestDefinition {
  test: DefinitionRow['test'];
  durationMs: number;
  maxScore: number;
  phases: TimeWindow[];
  sections: DefinedSection[];
  questions: DefinedQuestion[];
  questionsById: Map<string, DefinedQuestion>;
}

/** `rows` are in the order of the paper. */
export function buildTestDefinition(
  test: DefinitionRow['test'],
  rows: DefinitionRow[],
): TestDefinition {
  const durationMs = test.durationMin * MINUTE_MS;
  const phases = listPhases(test);
  const rowsBySection = groupBy(rows, ({ section }) => section.position);
  const sections = [...rowsBySection.values()].map((sectionRows): DefinedSection => {
    const { section } = getFirstRow(sectionRows);
    const window = phases[section.phaseIndex ?? 0] ?? { startMs: 0, endMs: durationMs };
    const questions = sectionRows.map(({ question, position }) => ({
      ...question,
      number: position + 1,
      sectionName: section.name,
      window,
    }));
    const maxScore = getMaxScore({ ...section, questions });
    return { ...section, subject: findCommonSubject(questions), maxScore, questions };
  });
  const questions = sections.flatMap((section) => section.questions);
  return {
    test,
    durationMs,
    maxScore: sumMarks(sections.map(({ maxScore }) => maxScore)),
    phases,
    sections,
    questions,
    questionsById: new Map(questions.map((question) => [question.id, question])),
  };
}

export function findCommonSubject(items: readonly { subject: Subject | null }[]): Subject | null {
  const subject = items[0]?.subject ?? null;
  return items.every((item) => item.subject === subject) ? subject : null;
}

/** A test without timed phases has one phase that spans its duration. */
function listPhases(test: Pick<TestRow, 'durationMin' | 'phaseDurationsMin'>): TimeWindow[] {
  const durationsMin =
    test.phaseDurationsMin.length > 0 ? test.phaseDurationsMin : [test.durationMin];
  const phases: TimeWindow[] = [];
  for (const durationMin of durationsMin) {
    const startMs = phases.at(-1)?.endMs ?? 0;
    phases.push({ startMs, endMs: startMs + durationMin * MINUTE_MS });
  }
  return phases;
}
