import type { Exam, QuestionType } from '../common/enums.js';
import { ApiError, InvalidFieldError } from '../common/errors/api-error.js';
import type { Question } from '../questions/questions.schemas.js';
import { getDefaultMarks } from './exam-patterns.js';
import type { BuiltSection, QuestionWarning, SectionInput } from './tests.schemas.js';

export function listQuestionIds(sections: { questionIds: string[] }[]): string[] {
  return sections.flatMap((section) => section.questionIds);
}

/** Derives each section's question type from `questions`, and fills in the default marks. */
export function buildSections(
  exam: Exam,
  sections: SectionInput[],
  questions: Question[],
): BuiltSection[] {
  const typesById = new Map(questions.map((question) => [question.id, question.type]));
  return sections.map((section, index) => {
    const questionType = getSectionType(section, `sections.${index}.questionIds`, typesById);
    const defaultMarks = getDefaultMarks(exam, questionType);
    return {
      ...section,
      questionType,
      questionCount: section.questionIds.length,
      marksCorrect: section.marksCorrect ?? defaultMarks.marksCorrect,
      // Adding 0 turns -0 into 0, which is what PostgreSQL returns for it.
      marksWrong: (section.marksWrong ?? defaultMarks.marksWrong) + 0,
      hasPartialMarking: section.hasPartialMarking && questionType === 'multiMCQ',
    };
  });
}

/** Reports each draft as a field error at its position in `sections`. */
export function assertNoDraftQuestion(sections: BuiltSection[], questions: Question[]): void {
  const draftIds = new Set(
    questions.filter(({ status }) => status === 'draft').map(({ id }) => id),
  );
  const fieldErrors = sections.flatMap((section, sectionIndex) =>
    section.questionIds.flatMap((id, index) => {
      const field = `sections.${sectionIndex}.questionIds.${index}`;
      return draftIds.has(id)
        ? [
            {
              field,
              code: 'draftQuestion',
              message: `${field} must be published, but ${id} is a draft`,
            },
          ]
        : [];
    }),
  );
  if (fieldErrors.length > 0) {
    throw new ApiError(
      409,
      'testHasDraftQuestions',
      `a published test must have no draft question, received ${fieldErrors.length}`,
      fieldErrors,
    );
  }
}

/** `savedQuestionIds` are the questions whose `testCount` includes the test being edited. */
export function listWarnings(questions: Question[], savedQuestionIds: string[]): QuestionWarning[] {
  return questions.flatMap((question) => {
    const checks: [QuestionWarning['code'], boolean][] = [
      ['draft', question.status === 'draft'],
      ['openForPractice', question.isOpenForPractice],
      ['inAnotherTest', question.testCount > (savedQuestionIds.includes(question.id) ? 1 : 0)],
      ['regraded', question.gradingOverride !== null],
    ];
    return checks
      .filter(([, applies]) => applies)
      .map(([code]) => ({ questionId: question.id, code }));
  });
}

function getSectionType(
  section: SectionInput,
  field: string,
  typesById: Map<string, QuestionType>,
): QuestionType {
  const types = section.questionIds.map((id, index) => {
    const type = typesById.get(id);
    if (!type) {
      throw new InvalidFieldError(
        `${field}.${index}`,
        'unknownQuestion',
        `must be the id of a question, received ${id}`,
      );
    }
    return type;
  });
  const [type, ...otherTypes] = new Set(types);
  if (!type || otherTypes.length > 0) {
    throw new InvalidFieldError(
      field,
      'mixedQuestionTypes',
      `must hold one question type, received ${[type, ...otherTypes].join(', ')}`,
    );
  }
  return type;
}
