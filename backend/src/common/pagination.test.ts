import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { decodeCursor, toPage } from './pagination.js';

describe('pagination', () => {
  it('has no next cursor when the rows fit the limit', () => {
    expect(toPage([1, 2], 2, (row) => row)).toEqual({ items: [1, 2], nextCursor: null });
  });

  it('puts the sort key of the last item in the cursor', () => {
    const { nextCursor } = toPage([1, 2, 3], 2, (row) => row);

    expect(decodeCursor(nextCursor!, z.number())).toBe(2);
  });

  it('refuses a cursor that no list produced', () => {
    expect(() => decodeCursor('abc', z.number())).toThrow(/cursor must be/);
  });
});
