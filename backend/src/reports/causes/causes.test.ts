import { describe, expect, it } from 'vitest';

import { RIGHT, WRONG } from '../../../test/attempt-factories.js';
import { linkMentor } from '../../../test/mentor-factories.js';
import { createMistakes } from '../../../test/revision-factories.js';
import { useTestApp } from '../../../test/test-app.js';
import { DAY_MS } from '../../common/durations.js';

const app = useTestApp();

describe('marks lost by cause', () => {
  it('adds the marks missed and the penalty, with untagged answers last', async () => {
    const { student, path } = await createMistakes(app, [WRONG, WRONG, WRONG, RIGHT]);
    await student.patch(path, { cause: 'misread' });

    expect((await student.get('/reports/causes')).body.totals).toEqual([
      { cause: 'misread', answerCount: 1, marksLost: 5 },
      { cause: null, answerCount: 2, marksLost: 10 },
    ]);
  });

  it('leaves out tests before the period', async () => {
    const { student } = await createMistakes(app);
    app.clock.advance(8 * DAY_MS);

    expect((await student.get('/reports/causes?period=week')).body.totals).toEqual([]);
  });

  it('gives a linked mentor the figures and no note', async () => {
    const { student, path } = await createMistakes(app);
    await student.patch(path, { cause: 'guess', note: 'Private' });
    const mentor = await app.createUser('mentor');
    await linkMentor(app, mentor, student);

    expect((await mentor.get(`/reports/causes?studentId=${student.id}`)).body).toEqual({
      totals: [{ cause: 'guess', answerCount: 1, marksLost: 5 }],
    });
  });

  it('is refused to a mentor who is not linked', async () => {
    const { student } = await createMistakes(app);
    const mentor = await app.createUser('mentor');

    expect((await mentor.get(`/reports/causes?studentId=${student.id}`)).status).toBe(403);
  });
});
