import { buildTimeline } from '@test/fixtures/strategy';

import { findVisitIndex, getAxisEndSec, layoutBars, listTicksSec } from '../timelineLayout';

describe('the time axis', () => {
  it('spans the whole test when three quarters of it were used', () => {
    expect(getAxisEndSec(buildTimeline({ timeUsedSec: 135, visits: [] }))).toBe(180);
  });

  it('ends at the submit of a student who left earlier', () => {
    expect(getAxisEndSec(buildTimeline({ timeUsedSec: 134, visits: [] }))).toBe(134);
  });

  it('marks each hour of a three-hour test', () => {
    expect(listTicksSec(10_800)).toEqual([0, 3600, 7200, 10_800]);
  });
});

describe('the bars', () => {
  it('follow the start and the length of each visit, less a gap', () => {
    expect(layoutBars(buildTimeline(), 180)).toMatchObject([
      { outcome: 'correct', x: 0, width: 59.25 },
      { outcome: 'wrong', x: 60, width: 19.25 },
      { outcome: 'skipped', x: 80, width: 99.25 },
    ]);
  });

  it('keep an instant visit at the very end visible', () => {
    const visits = [{ questionIndex: 0, startMs: 180_000, endMs: 180_000 }];
    expect(layoutBars(buildTimeline({ visits }), 180)).toMatchObject([{ x: 179, width: 1 }]);
  });

  it('merge 5,000 visits of one outcome into one per pixel', () => {
    const visits = Array.from({ length: 5000 }, (_, index) => ({
      questionIndex: 0,
      startMs: index * 36,
      endMs: index * 36 + 36,
    }));
    expect(layoutBars(buildTimeline({ visits }), 300)).toHaveLength(300);
  });
});

describe('a touch between visits', () => {
  it('selects the nearer one', () => {
    const visits = [
      { questionIndex: 0, startMs: 0, endMs: 10_000 },
      { questionIndex: 1, startMs: 50_000, endMs: 180_000 },
    ];
    expect(findVisitIndex(buildTimeline({ visits }), 31_000)).toBe(1);
  });
});
