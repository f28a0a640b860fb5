import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';

import { Database } from '../../common/database/database.js';
import type { QuestionFilter } from '../../questions/question-bank.schemas.js';
import { matchesQuestionFilter } from '../../questions/question-conditions.js';
import type { QuestionInput } from '../../questions/questions.schemas.js';
import { questions, topics } from '../../questions/questions.tables.js';
import type { TopicInput } from '../../questions/topics.schemas.js';

export interface ExportedQuestion extends Omit<QuestionInput, 'topicId' | 'isOpenForPractice'> {
  ordinal: number;
  topic: TopicInput | null;
}

@Injectable()
export class QuestionExportsRepository {
  constructor(private readonly database: Database) {}

  /** In the order in which the questions entered the bank. */
  listQuestionsAfter(
    filter: QuestionFilter,
    ordinal: number,
    limit: number,
  ): Promise<ExportedQuestion[]> {
    return this.database
      .select({
        ordinal: questions.ordinal,
        type: questions.type,
        text: questions.text,
        imageUrl: questions.imageUrl,
        options: questions.options,
        correctOptions: questions.correctOptions,
        numericRanges: questions.numericRanges,
        explanation: questions.explanation,
        difficulty: questions.difficulty,
        sourceYear: questions.sourceYear,
        status: questions.status,
        topic: topics,
      })
      .from(questions)
      .leftJoin(topics, eq(topics.id, questions.topicId))
      .where(and(matchesQuestionFilter(filter), gt(questions.ordinal, ordinal)))
      .orderBy(questions.ordinal)
      .limit(limit);
  }
}
