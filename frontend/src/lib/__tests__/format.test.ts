import {
  formatClock,
  formatCount,
  formatDate,
  formatDuration,
  formatNumber,
  formatPercent,
  formatPercentile,
  formatPrice,
  formatSignedNumber,
} from '../format';

describe('formatNumber', () => {
  it.each([
    [123456, '1,23,456'],
    [-1, '−1'],
    [2.5, '2.5'],
    [-0.001, '0'],
  ])('writes %p as %s', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
  });
});

describe('formatSignedNumber', () => {
  it('signs gains and penalties but not zero', () => {
    expect([4, -1, 0, -0].map(formatSignedNumber)).toEqual(['+4', '−1', '0', '0']);
  });
});

describe('formatPrice', () => {
  it('writes rupees with digit grouping', () => {
    expect(formatPrice(1499)).toBe('₹1,499');
  });

  it('writes a price of 0 as Free', () => {
    expect(formatPrice(0)).toBe('Free');
  });
});

describe('formatPercent', () => {
  it.each([
    [2 / 3, '66.7%'],
    [0, '0%'],
    [1, '100%'],
  ])('writes %p as %s', (ratio, expected) => {
    expect(formatPercent(ratio)).toBe(expected);
  });
});

describe('formatPercentile', () => {
  it('keeps two decimals', () => {
    expect(formatPercentile(94.2)).toBe('94.20');
  });
});

describe('formatCount', () => {
  it('uses the singular for 1 only', () => {
    expect([0, 1, 2].map((count) => formatCount(count, 'test'))).toEqual([
      '0 tests',
      '1 test',
      '2 tests',
    ]);
  });
});

describe('formatDate', () => {
  const now = new Date(2027, 0, 11);

  it('omits the current year', () => {
    expect(formatDate(new Date(2027, 0, 9).toISOString(), now)).toBe('9 Jan');
  });

  it('names any other year', () => {
    expect(formatDate(new Date(2026, 11, 31).toISOString(), now)).toBe('31 Dec 2026');
  });
});

describe('formatDuration', () => {
  it.each([
    [45, '45 s'],
    [59.6, '1 min'],
    [3590, '1 h'],
    [6120, '1 h 42 min'],
  ])('writes %p seconds as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});

describe('formatClock', () => {
  it.each([
    [6130, '1:42:10'],
    [3600, '1:00:00'],
    [137.9, '2:17'],
    [-5, '0:00'],
  ])('writes %p seconds as %s', (durationSec, expected) => {
    expect(formatClock(durationSec)).toBe(expected);
  });
});

it.each([formatNumber, formatPercent, formatPercentile, formatDuration, formatClock])(
  '%p writes null as a dash',
  (formatValue) => {
    expect(formatValue(null)).toBe('–');
  },
);
