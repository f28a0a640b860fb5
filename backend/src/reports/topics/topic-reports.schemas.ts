import { z } from 'zod';

import { difficultySchema, subjectSchema } from '../../common/enums.js';
import { idSchema } from '../../common/validation/field-schemas.js';
import { attemptQuestionsSchema } from '../attempt-questions.schemas.js';

export const topicMasterySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    chapter: z.string(),
    subject: subjectSchema,
    mastery: z.number().describe('From 0 to 1'),
    isWeak: z.boolean(),
    answeredCount: z.int(),
    timeSec: z.int(),
  })
  .describe("Over all of the student's attempts, whatever the report's filter")
  .meta({ id: 'TopicMastery' });
export type TopicMastery = z.infer<typeof topicMasterySchema>;

const accuracySchema = z.object({
  answeredCount: z.int(),
  correctCount: z.int(),
  accuracy: z.number().nullable().describe('From 0 to 1; null when nothing was answered'),
});
export type Accuracy = z.infer<typeof accuracySchema>;

const coverageSchema = z
  .object({
    topicCount: z.int(),
    coveredCount: z.int().describe('Topics with at least one answered question'),
    coveredShare: z.number(),
  })
  .meta({ id: 'Coverage' });
export type Coverage = z.infer<typeof coverageSchema>;

const chapterAccuracySchema = accuracySchema
  .extend({
    name: z.string(),
    weakTopicCount: z.int(),
    topics: z.array(accuracySchema.extend({ id: idSchema, name: z.string(), isWeak: z.boolean() })),
  })
  .meta({ id: 'ChapterAccuracy' });
export type ChapterAccuracy = z.infer<typeof chapterAccuracySchema>;

const subjectAccuracySchema = accuracySchema
  .extend({
    subject: subjectSchema,
    weakTopicCount: z.int(),
    coverage: coverageSchema,
    chapters: z.array(chapterAccuracySchema).describe('Lowest accuracy first, unanswered last'),
  })
  .meta({ id: 'SubjectAccuracy' });
export type SubjectAccuracy = z.infer<typeof subjectAccuracySchema>;

export const topicReportSchema = z
  .object({
    subjects: z.array(subjectAccuracySchema).describe('Empty without attempts'),
    weakTopics: z.array(topicMasterySchema).describe('Lowest mastery first'),
    difficulties: z.array(accuracySchema.extend({ difficulty: difficultySchema })),
    coverage: coverageSchema,
  })
  .meta({ id: 'TopicReport' });
export type TopicReport = z.infer<typeof topicReportSchema>;

const quadrantSchema = z
  .enum(['quickWins', 'effortPaidOff', 'needsTime', 'changeApproach'])
  .meta({ id: 'KnowledgeQuadrant' });
export type KnowledgeQuadrant = z.infer<typeof quadrantSchema>;

export const knowledgeReportSchema = z
  .object({
    attemptCount: z.int(),
    masteryThreshold: z.number().describe('The upper quadrants start at this mastery'),
    timeThresholdSec: z.int().describe('The right quadrants lie above this time'),
    topics: z
      .array(topicMasterySchema.extend({ quadrant: quadrantSchema }).meta({ id: 'KnowledgeTopic' }))
      .describe('Lowest mastery first'),
  })
  .meta({ id: 'KnowledgeReport' });
export type KnowledgeReport = z.infer<typeof knowledgeReportSchema>;

export const topicMistakesSchema = z
  .object({
    attempts: z
      .array(attemptQuestionsSchema)
      .describe('The latest attempts with a wrong answer in the topic, newest first'),
  })
  .meta({ id: 'TopicMistakes' });
export type TopicMistakes = z.infer<typeof topicMistakesSchema>;
