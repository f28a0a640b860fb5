import { z } from 'zod';

export const examSchema = z
  .enum(['jeeMain', 'jeeAdvanced', 'neet', 'mhtCet', 'boards'])
  .meta({ id: 'Exam' });
export type Exam = z.infer<typeof examSchema>;

export const subjectSchema = z
  .enum(['Physics', 'Chemistry', 'Mathematics', 'Biology'])
  .meta({ id: 'Subject' });
export type Subject = z.infer<typeof subjectSchema>;

export const classLevelSchema = z.enum(['XI', 'XII', 'dropper']).meta({ id: 'ClassLevel' });

export const roleSchema = z.enum(['student', 'mentor', 'editor']).meta({ id: 'Role' });
export type Role = z.infer<typeof roleSchema>;

export const questionTypeSchema = z
  .enum(['singleMCQ', 'multiMCQ', 'numeric'])
  .meta({ id: 'QuestionType' });
export type QuestionType = z.infer<typeof questionTypeSchema>;

export const difficultySchema = z
  .enum(['simple', 'intermediate', 'difficult'])
  .meta({ id: 'Difficulty' });
export type Difficulty = z.infer<typeof difficultySchema>;
