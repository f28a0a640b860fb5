import { z } from 'zod';

import { dateTimeSchema, idSchema } from '../../common/validation/field-schemas.js';
import { attemptQuestionsSchema } from '../attempt-questions.schemas.js';
import { reportQuerySchema } from '../report-query.schemas.js';

export const attemptQuerySchema = reportQuerySchema.pick({ studentId: true });
export type AttemptQuery = z.infer<typeof attemptQuerySchema>;

export const paceClassSchema = z
  .enum([
    'onPace',
    'slowButRight',
    'rushed',
    'wrongAfterEffort',
    'stuckThenSkipped',
    'skippedQuickly',
    'notSeen',
  ])
  .meta({ id: 'PaceClass' });
export type PaceClass = z.infer<typeof paceClassSchema>;

const actionKindSchema = z
  .enum([
    'trustFirstAnswer',
    'saveAnswers',
    'slowDown',
    'reworkMistakes',
    'leaveSooner',
    'buildSpeed',
    'seeEveryQuestion',
  ])
  .meta({ id: 'StrategyActionKind' });
export type ActionKind = z.infer<typeof actionKindSchema>;

const actionSchema = z
  .object({
    kind: actionKindSchema,
    questionCount: z.int(),
    unit: z.enum(['marks', 'seconds']),
    stake: z.number().describe('In unit'),
    attempts: z
      .array(attemptQuestionsSchema)
      .describe('Where the questions are, latest first. Empty for a mentor'),
  })
  .meta({ id: 'StrategyAction' });
export type StrategyAction = z.infer<typeof actionSchema>;

const habitTotalSchema = z
  .object({ questionCount: z.int(), marks: z.number().describe('Zero or positive') })
  .meta({ id: 'HabitTotal' });

const figuresSchema = z
  .object({
    attemptRate: z.number().nullable().describe('From 0 to 1'),
    accuracy: z.number().nullable().describe('From 0 to 1; null when nothing was answered'),
    timePerQuestionSec: z.int().nullable().describe('Null when no question was seen'),
    penaltyMarks: z.number().describe('The negative marks, as a positive number'),
    classes: z.array(
      z.object({ paceClass: paceClassSchema, questionCount: z.int(), timeSec: z.int() }),
    ),
    rightToWrong: habitTotalSchema,
    wrongToRight: habitTotalSchema,
    unsaved: habitTotalSchema,
  })
  .meta({ id: 'StrategyFigures' });
export type StrategyFigures = z.infer<typeof figuresSchema>;

export const strategyReportSchema = z
  .object({
    attemptCount: z.int(),
    figures: figuresSchema,
    actions: z.array(actionSchema),
    actionAttemptCount: z.int().describe('The latest attempts that actions draws on'),
    latestAttemptId: idSchema.nullable(),
  })
  .meta({ id: 'StrategyReport' });
export type StrategyReport = z.infer<typeof strategyReportSchema>;

const timelineSchema = z
  .object({
    durationSec: z.int(),
    timeUsedSec: z.int(),
    sectionNames: z.array(z.string()),
    questions: z
      .array(
        z.object({
          id: idSchema.nullable().describe('Null for a mentor'),
          number: z.int(),
          sectionIndex: z.int(),
          paceClass: paceClassSchema,
          timeSec: z.int(),
          referenceTimeSec: z.number(),
          referenceSource: z.enum(['solvers', 'paper']),
        }),
      )
      .describe('In the order of the paper'),
    visits: z
      .array(z.object({ questionIndex: z.int(), startMs: z.int(), endMs: z.int() }))
      .describe('By startMs'),
  })
  .meta({ id: 'AttemptTimeline' });
export type AttemptTimeline = z.infer<typeof timelineSchema>;

export const attemptStrategySchema = z
  .object({
    attemptId: idSchema,
    testTitle: z.string(),
    submittedAt: dateTimeSchema,
    figures: figuresSchema,
    actions: z.array(actionSchema),
    timeline: timelineSchema
      .nullable()
      .describe('Null, and actions empty, while a late submit could still be ranked'),
  })
  .meta({ id: 'AttemptStrategy' });
export type AttemptStrategy = z.infer<typeof attemptStrategySchema>;

const benchmarkSchema = z
  .object({ score: z.number(), accuracy: z.number().nullable(), timeSec: z.int() })
  .meta({ id: 'SectionBenchmark' });
export type SectionBenchmark = z.infer<typeof benchmarkSchema>;

export const resultInsightsSchema = z
  .object({
    withinReach: z.object({ marks: z.number(), rushedCount: z.int(), changedCount: z.int() }),
    comparison: z
      .object({
        studentCount: z.int(),
        sections: z
          .array(z.object({ average: benchmarkSchema, topper: benchmarkSchema }))
          .describe('In the order of the sections of the result'),
      })
      .nullable()
      .describe('Null until 10 students have submitted'),
  })
  .meta({ id: 'ResultInsights' });
export type ResultInsights = z.infer<typeof resultInsightsSchema>;
