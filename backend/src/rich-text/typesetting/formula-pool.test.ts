import { describe, expect, it, onTestFinished } from 'vitest';

import { FormulaPool } from './formula-pool.js';

describe('FormulaPool', () => {
  it('gives up on a batch at the timeout', async () => {
    const pool = new FormulaPool(1, 1);
    onTestFinished(() => pool.close());

    expect(await pool.typesetBatch(['x'])).toBeNull();
  });

  it('rejects a running batch at shutdown instead of blaming its formulas', async () => {
    const pool = new FormulaPool(1);

    const [batch] = await Promise.allSettled([pool.typesetBatch(['x']), pool.close()]);

    expect(batch).toMatchObject({
      status: 'rejected',
      reason: { message: 'FormulaPool is closed' },
    });
  });
});
