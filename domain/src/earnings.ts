import { z } from 'zod';
import { calendarDate } from './fields';
import { route } from './route';
import { PROVIDER_ROLES } from './vocabulary';

/** How many days, and how many weeks, Earnings goes back. */
export const EARNINGS_PERIODS = 7;

export const earningsPeriod = z.object({
  /** The Vietnam day, or the Monday of the week. */
  date: calendarDate,
  jobs: z.int(),
  /** Includes bookings, which are paid to the business directly. */
  cashVnd: z.int(),
  walletVnd: z.int(),
  totalVnd: z.int(),
  /** Shown beside the total, and not taken from it. */
  passFeesVnd: z.int(),
});
export type EarningsPeriod = z.output<typeof earningsPeriod>;

export const earningsRoutes = {
  earnings: route({
    method: 'GET',
    path: '/earnings',
    summary: 'Completed work of the latest days and weeks, newest first',
    access: PROVIDER_ROLES,
    reply: z.object({ days: z.array(earningsPeriod), weeks: z.array(earningsPeriod) }),
  }),
};
