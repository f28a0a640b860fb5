import { z } from 'zod';

import { idSchema } from '../common/validation/field-schemas.js';

export const uploadedImageSchema = z
  .object({
    id: idSchema,
    url: z.string().describe('Relative to the address of the server.'),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'UploadedImage' });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

export const uploadQuerySchema = z.object({
  purpose: z
    .enum(['figure', 'post'], 'must be figure or post')
    .default('figure')
    .describe('Always post for a user who is not an editor.'),
});
export type UploadQuery = z.infer<typeof uploadQuerySchema>;
