import { addMonths, describeLastActivity, getIndiaDate, listWeeks } from '../activityCalendar';

describe('getIndiaDate', () => {
  it('changes at 18:30 UTC', () => {
    expect(getIndiaDate(Date.parse('2027-01-31T18:29:59Z'))).toBe('2027-01-31');
    expect(getIndiaDate(Date.parse('2027-01-31T18:30:00Z'))).toBe('2027-02-01');
  });
});

describe('addMonths', () => {
  it('crosses a year boundary', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });
});

describe('listWeeks', () => {
  it('starts January 2027 on a Friday', () => {
    const expectedDates = [null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03'];

    expect(listWeeks('2027-01')[0]).toEqual(expectedDates);
  });

  it.each([
    ['2027-02', 4, 28],
    ['2028-02', 5, 29],
    ['2027-08', 6, 31],
  ])('gives %s %i weeks and %i days', (month, expectedWeekCount, expectedDayCount) => {
    const weeks = listWeeks(month);

    expect(weeks).toHaveLength(expectedWeekCount);
    expect(weeks.flat().filter(Boolean)).toHaveLength(expectedDayCount);
  });
});

describe('describeLastActivity', () => {
  const now = Date.parse('2027-01-13T00:10:00+05:30');

  it.each([
    ['2027-01-13T00:00:00+05:30', 'Active today'],
    ['2027-01-12T23:59:00+05:30', 'Active yesterday'],
    ['2027-01-10T12:00:00+05:30', 'Active 3 days ago'],
    [null, 'No tests yet'],
  ])('describes %s as "%s"', (lastActiveAt, expectedText) => {
    expect(describeLastActivity(lastActiveAt, now)).toBe(expectedText);
  });
});
