import { z } from 'zod';

import { classLevelSchema, examSchema, roleSchema } from '../common/enums.js';
import { boundedText, dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';

export const emailSchema = z
  .string({ error: 'must be a string' })
  .trim()
  .toLowerCase()
  .max(254, 'must have at most 254 characters')
  .check(z.email('must be an email address'));

export const displayNameSchema = boundedText(1, 50);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema.nullable().describe('Null until onboarding is complete'),
    targetExam: examSchema.nullable(),
    classLevel: classLevelSchema.nullable(),
    linkCode: z.string(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const onboardingSchema = z
  .discriminatedUnion(
    'role',
    [
      z.object({
        role: z.literal('student'),
        targetExam: examSchema,
        classLevel: classLevelSchema,
      }),
      z.object({
        role: z.literal('mentor'),
        targetExam: examSchema.nullish(),
        classLevel: classLevelSchema.nullish(),
      }),
    ],
    'must be student or mentor',
  )
  .meta({ id: 'Onboarding' });
export type Onboarding = z.infer<typeof onboardingSchema>;

export const profileUpdateSchema = z
  .object({ displayName: displayNameSchema, targetExam: examSchema, classLevel: classLevelSchema })
  .partial()
  .refine(
    (update) => Object.keys(update).length > 0,
    'must set displayName, targetExam or classLevel',
  )
  .meta({ id: 'ProfileUpdate' });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
