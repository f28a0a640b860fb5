import { concatMap, groupBy } from '../common/collections.js';
import { getFirstRow } from '../common/database/first-row.js';
import { toSeconds } from '../common/durations.js';
import type { Subject } from '../common/enums.js';
import { sumMarks } from '../grading/decimal.js';
import { getMaxScore, gradeSection } from '../grading/grade-section.js';
import type { ScoreSummary } from '../grading/grading.schemas.js';
import { summarizeResponses } from '../grading/score-summary.js';
import type { SectionResult } from '../results/results.schemas.js';
import type { NewResult } from '../results/results.service.js';
import type { SubjectResult } from '../results/results.tables.js';
import type { AnswerSheet } from './answer-sheet.js';
import { isSameValue } from '../grading/answer-value.js';
import type { AttemptRow } from './attempts.tables.js';
import { findCommonSubject, type TestDefinition } from './test-definition.js';
import { type GradedSection, traceAttempt } from './trace-attempt.js';

export function gradeAttempt(
  attempt: AttemptRow,
  definition: TestDefinition,
  sheet: AnswerSheet,
): NewResult {
  const sections = gradeSections(definition, sheet);
  return {
    ...summarizeSections(sections),
    attemptId: attempt.id,
    userId: attempt.userId,
    testId: attempt.testId,
    exam: definition.test.exam,
    contentVersion: definition.test.contentVersion,
    submittedAt: attempt.submittedAt ?? attempt.endsAt,
    isCounted: attempt.unrankedReason !== 'editor',
    isRanked: attempt.unrankedReason === null,
    timeUsedSec: toSeconds(attempt.timeUsedMs ?? definition.durationMs),
    sections: summarizeTabs(sections),
    subjects: summarizeSubjects(sections),
    responses: concatMap(sections, ({ responses }) => responses),
    trace: traceAttempt(definition, sections, sheet),
  };
}

/** Also true when equal values differ in which of them count among optional questions. */
export function hasChangedAnswer(
  definition: TestDefinition,
  before: AnswerSheet,
  after: AnswerSheet,
): boolean {
  return definition.sections.some((section) => {
    const gradesAfter = gradeSection(section, after);
    return gradeSection(section, before).some(({ outcome, value }, index) => {
      const gradeAfter = gradesAfter[index];
      return gradeAfter?.outcome !== outcome || !isSameValue(gradeAfter.value, value);
    });
  });
}

function gradeSections(definition: TestDefinition, sheet: AnswerSheet): GradedSection[] {
  return definition.sections.map((section) => ({
    ...section,
    responses: gradeSection(section, sheet).map(({ question, value, outcome, marks }) => {
      const entry = sheet.get(question.id);
      return {
        questionId: question.id,
        topicId: question.topicId,
        difficulty: question.difficulty,
        value,
        outcome,
        marks,
        marksCorrect: section.marksCorrect,
        timeMs: entry?.timeMs ?? 0,
        marked: entry?.marked ?? false,
        visited: entry !== undefined,
      };
    }),
  }));
}

function summarizeSections(sections: GradedSection[]): ScoreSummary {
  const responses = concatMap(sections, (section) => section.responses);
  return summarizeResponses(responses, sumMarks(sections.map(({ maxScore }) => maxScore)));
}

/** Consecutive sections with the same name form one tab. */
function summarizeTabs(sections: GradedSection[]): SectionResult[] {
  const tabs: GradedSection[][] = [];
  for (const section of sections) {
    const lastTab = tabs.at(-1);
    if (lastTab?.[0]?.name === section.name) {
      lastTab.push(section);
    } else {
      tabs.push([section]);
    }
  }
  return tabs.map((tab) => ({
    name: getFirstRow(tab).name,
    subject: findCommonSubject(tab),
    ...summarizeSections(tab),
  }));
}

function summarizeSubjects(sections: GradedSection[]): SubjectResult[] {
  const parts = groupBy(concatMap(sections, splitBySubject), ({ subject }) => subject);
  return [...parts].map(([subject, subjectParts]) => ({
    subject,
    ...summarizeSections(subjectParts),
  }));
}

function splitBySubject(section: GradedSection): (GradedSection & { subject: Subject })[] {
  return [...groupBy(section.questions, ({ subject }) => subject)].map(([subject, questions]) => {
    const ids = new Set(questions.map(({ id }) => id));
    const responses = section.responses.filter(({ questionId }) => ids.has(questionId));
    return {
      ...section,
      subject,
      questions,
      responses,
      maxScore: getMaxScore({ ...section, questions }),
    };
  });
}
