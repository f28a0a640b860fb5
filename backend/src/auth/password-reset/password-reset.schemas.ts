import { z } from 'zod';

import { emailSchema } from '../../users/users.schemas.js';
import { newPasswordSchema } from '../auth.schemas.js';

export const resetRequestSchema = z.object({ email: emailSchema }).meta({ id: 'ResetRequest' });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const passwordResetSchema = z
  .object({ token: z.string().max(200), password: newPasswordSchema })
  .meta({ id: 'PasswordReset' });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

/** The page explains a missing or invalid field in its own words, so this schema refuses nothing. */
export const resetFormSchema = z
  .object({ token: z.string().catch(''), password: z.string().catch('') })
  .catch({ token: '', password: '' });
export type ResetForm = z.infer<typeof resetFormSchema>;
