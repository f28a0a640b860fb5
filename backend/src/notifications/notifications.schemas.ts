import { z } from 'zod';

import { createPageSchema } from '../common/pagination.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';

/** Holds no user's name: the actor's name is joined on read, so it goes when the account does. */
const eventSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('friendRequested') }),
    z.object({ kind: z.literal('friendAccepted') }),
    z.object({ kind: z.literal('mentorLinked') }),
    z.object({ kind: z.literal('doubtReplied'), threadId: idSchema, threadTitle: z.string() }),
    z.object({
      kind: z.literal('regraded'),
      attemptId: idSchema,
      testTitle: z.string(),
      oldScore: z.number(),
      newScore: z.number(),
    }),
  ])
  .meta({ id: 'NotificationEvent' });
export type NotificationEvent = z.infer<typeof eventSchema>;

const notificationSchema = z
  .object({
    id: idSchema,
    event: eventSchema,
    actorId: idSchema.nullable(),
    actorName: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema);

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const readMarkerSchema = z
  .object({ until: dateTimeSchema.describe('createdAt of the newest notification on screen') })
  .meta({ id: 'ReadMarker' });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export const preferencesSchema = z
  .object({
    friends: z.boolean(),
    mentors: z.boolean(),
    doubts: z.boolean(),
    regrades: z.boolean(),
  })
  .meta({ id: 'NotificationPreferences' });
export type NotificationPreferences = z.infer<typeof preferencesSchema>;
