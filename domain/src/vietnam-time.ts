import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfWeek } from 'date-fns/startOfWeek';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Ho_Chi_Minh has no daylight saving, and Hermes cannot resolve named zones.
const OFFSET = '+07:00';
const inVietnam = tz(OFFSET);

type Moment = Date | string | number;

/** A moment on Vietnam's clock, in a numeric date-fns pattern such as `HH:mm dd/MM/yyyy`. */
export const formatVietnamTime = (moment: Moment, pattern: string): string =>
  lightFormat(inVietnam(new Date(moment)), pattern);

/** The `YYYY-MM-DD` that it is in Vietnam at a moment. */
export const vietnamDate = (moment: Moment): string => formatVietnamTime(moment, 'yyyy-MM-dd');

/** The moment of a Vietnam date at `HH:mm`, by default its first. */
export const vietnamMoment = (date: string, time = '00:00'): Date =>
  new Date(`${date}T${time}:00${OFFSET}`);

export const shiftDate = (date: string, days: number): string =>
  vietnamDate(addDays(vietnamMoment(date), days, { in: inVietnam }));

/** The Monday of a date's week. */
export const weekOf = (date: string): string =>
  vietnamDate(startOfWeek(vietnamMoment(date), { weekStartsOn: 1, in: inVietnam }));

export const after = (moment: Date, ms: number): Date => new Date(moment.getTime() + ms);

/** The midnight that ends a Vietnam date. */
export const endOfDate = (date: string): Date => after(vietnamMoment(date), DAY_MS);
