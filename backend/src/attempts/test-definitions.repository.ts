import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { testQuestions, type TestRow, tests, testSections } from '../catalog/catalog.tables.js';
import { Database, type Executor } from '../common/database/database.js';
import type { Subject } from '../common/enums.js';
import type { AnswerKey } from '../grading/grade-response.js';
import { type QuestionRow, questions, topics } from '../questions/questions.tables.js';
import type { RichDocument } from '../rich-text/rich-text.schemas.js';

export interface DefinitionRow {
  test: Pick<
    TestRow,
    'id' | 'seriesId' | 'title' | 'exam' | 'durationMin' | 'phaseDurationsMin' | 'contentVersion'
  >;
  section: typeof testSections.$inferSelect;
  position: number;
  question: AnswerKey &
    Pick<QuestionRow, 'id' | 'difficulty' | 'excerpt'> & {
      topicId: string;
      topicName: string;
      chapter: string;
      subject: Subject;
    };
}

export interface QuestionDocuments {
  id: string;
  text: RichDocument;
  options: RichDocument[];
  explanation: RichDocument;
}

@Injectable()
export class TestDefinitionsRepository {
  constructor(private readonly database: Database) {}

  /** One statement, so that every row belongs to the `contentVersion` that it reports. */
  listDefinitionRows(executor: Executor, testId: string): Promise<DefinitionRow[]> {
    return executor
      .select({
        test: {
          id: tests.id,
          seriesId: tests.seriesId,
          title: tests.title,
          exam: tests.exam,
          durationMin: tests.durationMin,
          phaseDurationsMin: tests.phaseDurationsMin,
          contentVersion: tests.contentVersion,
        },
        section: testSections,
        position: testQuestions.position,
        question: {
          id: questions.id,
          type: questions.type,
          correctOptions: questions.correctOptions,
          numericRanges: questions.numericRanges,
          gradingOverride: questions.gradingOverride,
          difficulty: questions.difficulty,
          excerpt: questions.excerpt,
          topicId: topics.id,
          topicName: topics.name,
          chapter: topics.chapter,
          subject: topics.subject,
        },
      })
      .from(tests)
      .innerJoin(testQuestions, eq(testQuestions.testId, tests.id))
      .innerJoin(
        testSections,
        and(
          eq(testSections.testId, tests.id),
          eq(testSections.position, testQuestions.sectionPosition),
        ),
      )
      .innerJoin(questions, eq(questions.id, testQuestions.questionId))
      .innerJoin(topics, eq(topics.id, questions.topicId))
      .where(eq(tests.id, testId))
      .orderBy(testQuestions.position);
  }

  listDocuments(testId: string): Promise<QuestionDocuments[]> {
    return this.database
      .select({
        id: questions.id,
        text: questions.textDocument,
        options: questions.optionDocuments,
        explanation: questions.explanationDocument,
      })
      .from(testQuestions)
      .innerJoin(questions, eq(questions.id, testQuestions.questionId))
      .where(eq(testQuestions.testId, testId));
  }
}
