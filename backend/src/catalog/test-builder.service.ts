import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import { Database } from '../common/database/database.js';
import { type Exam, examSchema, questionTypeSchema } from '../common/enums.js';
import { InvalidFieldError } from '../common/errors/api-error.js';
import { QuestionBankService } from '../questions/question-bank.service.js';
import { EXAM_PATTERNS, getDefaultMarks } from './exam-patterns.js';
import { groupBySubjectAndType, listQuotas, splitIntoSections } from './section-planning.js';
import { buildSections, listQuestionIds, listWarnings } from './section-rules.js';
import type {
  FilledSection,
  FillRequest,
  FillResult,
  FillSection,
  ImportSplitRequest,
  PatternList,
  Selection,
  SelectionReview,
  SplitResult,
} from './test-builder.schemas.js';
import { TestsRepository } from './tests.repository.js';
import { MAX_QUESTION_COUNT, MAX_SECTION_COUNT, type SectionInput } from './tests.schemas.js';

/** Proposes the sections of a test. It saves nothing. */
@Injectable()
export class TestBuilderService {
  constructor(
    private readonly bankService: QuestionBankService,
    private readonly testsRepository: TestsRepository,
    private readonly database: Database,
  ) {}

  listPatterns(): PatternList {
    const defaultMarks = examSchema.options.flatMap((exam) =>
      questionTypeSchema.options.map((questionType) => ({
        exam,
        questionType,
        ...getDefaultMarks(exam, questionType),
      })),
    );
    return { items: EXAM_PATTERNS, nextCursor: null, defaultMarks };
  }

  async fillSections({ exam, sections, excludedQuestionIds }: FillRequest): Promise<FillResult> {
    const filledSections: FilledSection[] = [];
    for (const section of sections) {
      const excludedIds = [...excludedQuestionIds, ...listQuestionIds(filledSections)];
      filledSections.push(await this.fillSection(exam, section, excludedIds));
    }
    const review = await this.reviewSelection({ questionIds: listQuestionIds(filledSections) });
    return { ...review, sections: filledSections };
  }

  /** Leaves out the ids of questions that no longer exist. */
  async reviewSelection({ questionIds, testId }: Selection): Promise<SelectionReview> {
    const questions = await this.bankService.findQuestions(this.database, questionIds);
    const savedSections = testId
      ? await this.testsRepository.listSections(this.database, testId)
      : [];
    return { questions, warnings: listWarnings(questions, listQuestionIds(savedSections)) };
  }

  /** Keeps the file order, unless that takes more sections than a test may have. */
  async splitImport({
    exam,
    importId,
    firstRowNumber,
    lastRowNumber,
  }: ImportSplitRequest): Promise<SplitResult> {
    const questionIds = await this.bankService.listImportedIds(
      importId,
      [firstRowNumber, lastRowNumber],
      MAX_QUESTION_COUNT + 1,
    );
    if (questionIds.length === 0) {
      throw new InvalidFieldError(
        'importId',
        'noQuestions',
        'must name an import with questions in the row range',
      );
    }
    if (questionIds.length > MAX_QUESTION_COUNT) {
      throw new InvalidFieldError(
        'lastRowNumber',
        'tooManyQuestions',
        `must limit the rows to at most ${MAX_QUESTION_COUNT} questions`,
      );
    }
    const review = await this.reviewSelection({ questionIds });
    const sections = splitIntoSections(review.questions);
    return sections.length <= MAX_SECTION_COUNT
      ? toSplitResult(exam, sections, review)
      : toSplitResult(exam, splitIntoSections(groupBySubjectAndType(review.questions)), review);
  }

  private async fillSection(
    exam: Exam | undefined,
    section: FillSection,
    excludedIds: string[],
  ): Promise<FilledSection> {
    const { subject, chapters, questionType: type } = section;
    const filledSection: FilledSection = { questionIds: [], shortfalls: [] };
    for (const { difficulty, count } of listQuotas(section)) {
      const ids = await this.bankService.pickQuestionIds(
        { exam, subject, chapters, type, difficulty, excludedIds },
        count,
      );
      filledSection.questionIds.push(...ids);
      if (ids.length < count) {
        filledSection.shortfalls.push({
          difficulty: difficulty ?? null,
          requestedCount: count,
          qualifyingCount: ids.length,
        });
      }
    }
    // Random UUIDs sort into a random order, so the position of a question does not reveal its difficulty.
    filledSection.questionIds.sort();
    return filledSection;
  }
}

function toSplitResult(exam: Exam, sections: SectionInput[], review: SelectionReview): SplitResult {
  return {
    ...review,
    sections: buildSections(exam, sections, review.questions),
    isOrderKept: isDeepStrictEqual(
      listQuestionIds(sections),
      review.questions.map(({ id }) => id),
    ),
  };
}
