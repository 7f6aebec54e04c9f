import {
  EARNINGS_PERIODS,
  routes,
  shiftDate,
  vietnamDate,
  vietnamMoment,
  weekOf,
  type EarningsPeriod,
  type ReplyOf,
} from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { arg, statement } from '../../shared/database/prepared';
import type { Reader, Server } from '../../shared/server';

const DAYS_IN_WEEK = 7;

type Day = Omit<EarningsPeriod, 'totalVnd'>;

const providerId = arg('providerId');
const completedSince = sql`state = 'completed' and ended_at >= ${arg('since')}`;

// A merchant who delivers is the order's provider too, and so earns both shares of one job.
const earnedByDay = statement<Day>(sql`
  with work as (
    select ended_at, pay_method,
      case when merchant_id = ${providerId} then items_total_vnd else 0 end
        + case when provider_id = ${providerId} then total_vnd - items_total_vnd else 0 end as amount
    from orders where (provider_id = ${providerId} or merchant_id = ${providerId}) and ${completedSince}
    union all
    select ended_at, 'cash', total_vnd from bookings where business_id = ${providerId} and ${completedSince})
  select (ended_at at time zone interval '+07:00')::date::text as date, count(*)::int as jobs,
    coalesce(sum(amount) filter (where pay_method = 'cash'), 0)::float8 as "cashVnd",
    coalesce(sum(amount) filter (where pay_method = 'wallet'), 0)::float8 as "walletVnd",
    0::float8 as "passFeesVnd"
  from work group by 1
  union all
  select date::text, 0, 0, 0, fee_vnd from day_passes
  where provider_id = ${providerId} and date >= ${arg('firstDate')}`);

/** The latest periods of `length` days, the first of which starts on `latest`. */
const periodsOf = (earned: Day[], latest: string, length: number): EarningsPeriod[] =>
  Array.from({ length: EARNINGS_PERIODS }, (_, ago) => {
    const date = shiftDate(latest, -ago * length);
    const next = shiftDate(date, length);
    const within = earned.filter((day) => day.date >= date && day.date < next);
    const sum = (field: Exclude<keyof Day, 'date'>): number =>
      within.reduce((total, day) => total + day[field], 0);
    const [cashVnd, walletVnd] = [sum('cashVnd'), sum('walletVnd')];
    return {
      date,
      jobs: sum('jobs'),
      cashVnd,
      walletVnd,
      totalVnd: cashVnd + walletVnd,
      passFeesVnd: sum('passFeesVnd'),
    };
  });

async function earningsOf(
  { db, now }: Reader,
  userId: string,
): Promise<ReplyOf<typeof routes.earnings>> {
  const today = vietnamDate(now);
  const monday = weekOf(today);
  const firstDate = shiftDate(monday, -(EARNINGS_PERIODS - 1) * DAYS_IN_WEEK);
  const earned = await earnedByDay(db, {
    providerId: userId,
    firstDate,
    since: vietnamMoment(firstDate),
  });
  return { days: periodsOf(earned, today, 1), weeks: periodsOf(earned, monday, DAYS_IN_WEEK) };
}

export function installEarnings(server: Server): void {
  server.http.handle(routes.earnings, ({ user }) => earningsOf(server, user.id));
}
