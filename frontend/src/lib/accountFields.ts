import { z } from 'zod/v3';

// These limits mirror the server's, so that a form can refuse a value without a connection.
const MAX_NAME_LENGTH = 50;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

/** What a form says when it, or the server, refuses an account field. */
export const ACCOUNT_FIELD_WORDING = {
  displayName: `Enter a name of up to ${MAX_NAME_LENGTH} characters.`,
  email: 'Enter an email address, such as asha@example.com.',
  password: `Choose a password of ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
};

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

function hasCodePointCount(text: string, min: number, max: number): boolean {
  const codePointCount = [...text].length;
  return codePointCount >= min && codePointCount <= max;
}

export const displayNameSchema = z
  .string()
  .trim()
  .refine((name) => hasCodePointCount(name, 1, MAX_NAME_LENGTH), ACCOUNT_FIELD_WORDING.displayName);

export const emailSchema = z.string().trim().email(ACCOUNT_FIELD_WORDING.email);

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => hasCodePointCount(password, MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH),
    ACCOUNT_FIELD_WORDING.password,
  );
