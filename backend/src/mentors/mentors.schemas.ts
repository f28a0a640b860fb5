import { z } from 'zod';

import { createPageSchema } from '../common/pagination.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { displayNameSchema } from '../users/users.schemas.js';

export const linkedUserSchema = z
  .object({ id: idSchema, displayName: z.string(), linkedAt: dateTimeSchema })
  .meta({ id: 'LinkedUser' });
export type LinkedUser = z.infer<typeof linkedUserSchema>;

export const linkedUserPageSchema = createPageSchema(linkedUserSchema);

export const linkedUserSortKeySchema = z.tuple([displayNameSchema, idSchema]);
export type LinkedUserSortKey = z.infer<typeof linkedUserSortKeySchema>;

export const codeOwnerSchema = z.object({ displayName: z.string() }).meta({ id: 'CodeOwner' });
export type CodeOwnerName = z.infer<typeof codeOwnerSchema>;

export const mentorInviteSchema = z
  .object({ code: z.string(), expiresAt: dateTimeSchema })
  .meta({ id: 'MentorInvite' });
export type MentorInvite = z.infer<typeof mentorInviteSchema>;
