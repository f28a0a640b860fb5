import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { hasSubmittedQuestion } from '../attempts/submitted-question.js';
import { Database } from '../common/database/database.js';
import { questions } from '../questions/questions.tables.js';
import type { LinkedQuestion } from './doubts.schemas.js';
import type { Viewer } from './post-selection.js';

@Injectable()
export class LinkedQuestionsRepository {
  constructor(private readonly database: Database) {}

  /** Finds the question for an editor, or for a student who has submitted a test with it. */
  async findReadableQuestion(
    viewer: Viewer,
    id: string,
  ): Promise<Omit<LinkedQuestion, 'glyphs'> | undefined> {
    if (viewer.role === 'mentor') return undefined;
    const isReadable =
      viewer.role === 'editor' ? undefined : hasSubmittedQuestion(viewer.id, questions.id);
    const [row] = await this.database
      .select({
        id: questions.id,
        text: questions.textDocument,
        options: questions.optionDocuments,
      })
      .from(questions)
      .where(and(eq(questions.id, id), isReadable));
    return row;
  }
}
