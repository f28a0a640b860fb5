import { z } from 'zod';

import { displayNameSchema, emailSchema, userSchema } from '../users/users.schemas.js';

const passwordSchema = z
  .string({ error: 'must be a string' })
  .max(200, 'must have at most 200 characters');

export const newPasswordSchema = passwordSchema.min(8, 'must have at least 8 characters');

export const registrationSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
  })
  .meta({ id: 'Registration' });
export type Registration = z.infer<typeof registrationSchema>;

export const credentialsSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'Credentials' });
export type Credentials = z.infer<typeof credentialsSchema>;

export const googleCredentialsSchema = z
  .object({ idToken: z.string().max(8000) })
  .meta({ id: 'GoogleCredentials' });
export type GoogleCredentials = z.infer<typeof googleCredentialsSchema>;

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const signInMethodsSchema = z
  .object({ hasPassword: z.boolean(), hasGoogle: z.boolean() })
  .meta({ id: 'SignInMethods' });
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const loginSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Login' });
export type Login = z.infer<typeof loginSchema>;
