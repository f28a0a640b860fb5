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
