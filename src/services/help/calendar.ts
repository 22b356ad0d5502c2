import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';

export const DAYS_IN_WEEK = 7;

/** The day on the device's own calendar, as in 2027-03-15. These sort as text. */
export const dayOf = (time: number | Date) => formatISO(time, { representation: 'date' });

/** Local noon. A date alone would be read as UTC, which is the day before in the Americas. */
export const timeOn = (day: string) => new Date(`${day}T12:00:00`).getTime();

export const daysOfMonth = (month: Date) =>
  eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) });

/** Whole rows, in which null is an empty place. */
export function inRows(days: readonly (Date | null)[], columns: number): (Date | null)[][] {
  return Array.from({ length: Math.ceil(days.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => days[row * columns + column] ?? null),
  );
}

/** The month as a wall calendar has it. `firstWeekday` is 0 for Sunday. */
export function weeksOf(month: Date, firstWeekday: number) {
  const days = daysOfMonth(month);
  const before = (days[0].getDay() - firstWeekday + DAYS_IN_WEEK) % DAYS_IN_WEEK;
  return inRows([...Array<null>(before).fill(null), ...days], DAYS_IN_WEEK);
}
