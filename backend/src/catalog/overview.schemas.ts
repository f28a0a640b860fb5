import { z } from 'zod';

import { questionSchema } from '../questions/questions.schemas.js';
import { editorTestSummarySchema } from './tests.schemas.js';

const contentCountsSchema = z
  .object({
    topicCount: z.int(),
    questionCount: z.int(),
    draftQuestionCount: z.int(),
    incompleteQuestionCount: z.int().describe('Drafts that cannot be published as they are'),
    seriesCount: z.int(),
    draftSeriesCount: z.int(),
    testCount: z.int(),
    draftTestCount: z.int(),
    visibleTestCount: z.int().describe('Published tests in published series'),
  })
  .meta({ id: 'ContentCounts' });
export type ContentCounts = z.infer<typeof contentCountsSchema>;

export const overviewSchema = z
  .object({
    counts: contentCountsSchema,
    draftQuestions: z.array(questionSchema).describe('The newest few'),
    draftTests: z.array(editorTestSummarySchema).describe('The newest few'),
  })
  .meta({ id: 'EditorOverview' });
export type Overview = z.infer<typeof overviewSchema>;
