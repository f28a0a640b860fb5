import { z } from 'zod';

import { createPageSchema } from '../common/pagination.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';

export const friendshipStateSchema = z.enum(['received', 'accepted', 'sent']);
export type FriendshipState = z.infer<typeof friendshipStateSchema>;

export const friendshipSchema = z
  .object({
    id: idSchema.describe('The id of the friendship, not of a user'),
    displayName: z.string(),
    state: friendshipStateSchema,
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'Friendship' });
export type Friendship = z.infer<typeof friendshipSchema>;

export const friendshipPageSchema = createPageSchema(friendshipSchema)
  .extend({ friendCount: z.int(), receivedCount: z.int() })
  .describe('Received requests, then friends, then sent requests; each by name')
  .meta({ id: 'FriendshipPage' });
export type FriendshipPage = z.infer<typeof friendshipPageSchema>;
