import {formatDate, shiftMonth, weeksOf} from '../../core/time/calendar';
import {
  clockTime,
  dayOn,
  localDate,
  offsetName,
  shownMinute,
  wholeHours,
} from '../../core/time/zone';

test.each([
  ['America/New_York', '2027-03-14', '2027-03-14T05:00Z', 23],
  ['America/New_York', '2027-11-07', '2027-11-07T04:00Z', 25],
  // These two have no 00:00.
  ['America/Havana', '2027-03-14', '2027-03-14T05:00Z', 23],
  ['America/Santiago', '2027-09-05', '2027-09-05T04:00Z', 23],
  // Havana repeats the first hour of the day, and Santiago the last.
  ['America/Havana', '2027-11-07', '2027-11-07T04:00Z', 25],
  ['America/Santiago', '2027-04-03', '2027-04-03T03:00Z', 25],
  ['Australia/Lord_Howe', '2027-10-03', '2027-10-02T13:30Z', 23.5],
  ['Pacific/Kiritimati', '2027-06-21', '2027-06-20T10:00Z', 24],
  ['Pacific/Pago_Pago', '2027-06-21', '2027-06-21T11:00Z', 24],
])('in %s, %s starts at %s and lasts %d hours', (zone, date, from, hours) => {
  const start = Date.parse(from);
  expect(dayOn(date, zone)).toEqual({
    date,
    start,
    end: start + hours * 3600000,
  });
});

test('the day that Samoa skipped gives the next', () => {
  expect(dayOn('2011-12-30', 'Pacific/Apia').date).toBe('2011-12-31');
});

test('times and offsets are right on both sides of a clock change', () => {
  const read = iso =>
    [localDate, clockTime, offsetName]
      .map(show => show(Date.parse(iso), 'America/St_Johns'))
      .join(' ');
  expect(read('2027-03-14T03:30Z')).toBe('2027-03-14 00:00 UTC−3:30');
  expect(read('2027-03-14T05:29Z')).toBe('2027-03-14 01:59 UTC−3:30');
  expect(read('2027-03-14T05:30Z')).toBe('2027-03-14 03:00 UTC−2:30');
  expect(offsetName(Date.UTC(2027, 0), 'Australia/Brisbane')).toBe('UTC+10');
});

test('hour marks follow the clock through a half-hour change', () => {
  const zone = 'Australia/Lord_Howe';
  const hours = wholeHours(dayOn('2027-10-03', zone), zone).map(h => h.time);
  expect(hours.slice(0, 4)).toEqual(['00:00', '01:00', '03:00', '04:00']);
});

test('an event in the last seconds of a day stays in that day', () => {
  const day = dayOn('2027-06-28', 'UTC');
  expect(clockTime(shownMinute(day.end - 5000, day), 'UTC')).toBe('23:59');
});

test('a phone that lacks a new zone name uses an older one', () => {
  const {DateTimeFormat} = Intl;
  const old = jest.spyOn(Intl, 'DateTimeFormat');
  old.mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
  expect(offsetName(Date.UTC(2027, 6), 'Europe/Kyiv')).toBe('UTC+3');
  old.mockRestore();
});

test('a month is laid out from Monday', () => {
  const weeks = weeksOf('2028-02');
  expect(weeks[0].slice(0, 2)).toEqual([null, '2028-02-01']);
  expect(weeks[4].slice(1, 3)).toEqual(['2028-02-29', null]);
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  expect(formatDate('2028-02-29', 'EEE d MMM')).toBe('Tue 29 Feb');
});
