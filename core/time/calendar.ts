import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {addMonths} from 'date-fns/addMonths';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {getISODay} from 'date-fns/getISODay';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** The years over which the ephemeris keeps its accuracy. */
const FIRST_DATE = '1900-01-01';
const LAST_DATE = '2100-12-31';

export const isPlannable = (date: string): boolean =>
  date >= FIRST_DATE && date <= LAST_DATE;

/** Formats a calendar date. No phone's clock change is near enough to noon to move it. */
export const formatDate = (date: string, pattern: string): string =>
  formatInTimeZone(Date.parse(`${date}T12:00:00Z`), 'UTC', pattern);

/** Months are written "2027-06". */
export const shiftMonth = (month: string, by: number): string =>
  lightFormat(addMonths(parseISO(`${month}-15`), by), 'yyyy-MM');

/** A month's dates in weeks from Monday, with null in the cells outside it. */
export const weeksOf = (month: string): (string | null)[][] => {
  const middle = parseISO(`${month}-15`);
  // The 15th falls on the same weekday as the 1st.
  const blanks = getISODay(middle) - 1;
  const length = getDaysInMonth(middle);
  return Array.from({length: Math.ceil((blanks + length) / 7)}, (_, week) =>
    [1, 2, 3, 4, 5, 6, 7].map(weekday => {
      const day = week * 7 + weekday - blanks;
      return day >= 1 && day <= length
        ? `${month}-${String(day).padStart(2, '0')}`
        : null;
    }),
  );
};
