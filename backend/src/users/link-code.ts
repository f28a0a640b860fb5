import { randomInt } from 'node:crypto';

import { z } from 'zod';

/** Omits 0, O, 1 and I, which are easily confused. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;

export function generateLinkCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export const codeEntrySchema = z
  .object({
    code: z
      .string({ error: 'must be a string' })
      .overwrite((text) => text.replaceAll(/\s/g, '').toUpperCase())
      .refine(
        (code) => /^[A-Z0-9]*$/.test(code) && code.length === CODE_LENGTH,
        `must have ${CODE_LENGTH} letters or digits`,
      )
      .describe('Case and spaces are ignored'),
  })
  .meta({ id: 'CodeEntry' });
export type CodeEntry = z.infer<typeof codeEntrySchema>;
