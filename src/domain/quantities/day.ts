import { addDays, format, isValid, parseISO } from 'date-fns';

/** A calendar day as YYYY-MM-DD. It is never stored as a moment, so no time zone can move it. */
export type Day = string;

export const dayOf = (moment: Date | number): Day => format(moment, 'yyyy-MM-dd');

/** The day's first moment in the phone's time zone. */
export const startOfDay = (day: Day): Date => parseISO(day);

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

/** From the start of the day before to the end of the day after, in local time. */
export function dayEitherSide(day: Day): [Date, Date] {
  // Where a clock change skips midnight a day starts at 01:00, which must not carry over.
  const startIn = (days: number): Date => startOfDay(dayOf(addDays(startOfDay(day), days)));
  return [startIn(-1), startIn(2)];
}
