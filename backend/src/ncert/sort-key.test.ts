import { describe, expect, it } from 'vitest';

import { toSortKey } from './sort-key.js';

describe('toSortKey', () => {
  it.each([
    [['2', '10', '100']],
    [['1.1', '1.2', '1.10', '2.1', 'Miscellaneous']],
    [['3', '3(a)', '3(h)', '3(i)', '3(j)', '4']],
    [['3(i)', '3 (ii)', '3(iv)', '3(v)', '3(ix)', '3(x)', '3(xi)']],
    [['9. Gravitation', '10. Waves']],
  ])('orders %j naturally', (labels) => {
    const keys = labels.map(toSortKey);
    expect([...new Set(keys)].toSorted()).toEqual(keys);
  });

  it('ignores case, spacing and leading zeros', () => {
    expect(toSortKey('02.  LAWS of Motion')).toBe(toSortKey('2. Laws of motion'));
  });
});
