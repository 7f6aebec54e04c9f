import { MAX_ACTIVE_ORDERS } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { arg } from '../../shared/database/prepared';

/** Orders that are looking for a driver, or are a driver's job. */
const DISPATCHED = sql`(
  select * from orders where ended_at is null and state <> 'placed' and not provider_released
    and (provider_id = merchant_id) is not true)`;

/** Each finds the ids that break one rule. */
export const DISPATCH_CHECKS = {
  'a driver has two jobs': sql`
    select provider_id from ${DISPATCHED} o where provider_id is not null
    group by provider_id having count(*) > 1`,

  'an order and its dispatch disagree': sql`
    select coalesce(o.id, d.order_id) from ${DISPATCHED} o full join dispatches d on d.order_id = o.id
    where o.id is null or d.order_id is null
      or o.provider_id is distinct from case when d.offer_expires_at is null then d.driver_id end`,

  'an unaccepted order has no deadline': sql`
    select id from orders
    where ended_at is null and state in ('searching', 'placed') and accept_by is null`,

  'an order is offered to a driver who may not take it': sql`
    select d.order_id from dispatches d left join providers p on p.user_id = d.driver_id
    where d.offer_expires_at is not null and (
      d.offer_expires_at <= p.online_until and d.type = any(p.service_types)
      and coalesce(d.vehicle_class = p.vehicle_class, true)) is not true`,

  'a driver was asked twice for an order': sql`
    select order_id from dispatches
    where cardinality(asked) <> (select count(distinct id) from unnest(asked) id)`,

  "a provider is online without an active account and that day's pass": sql`
    select p.user_id from providers p join users u on u.id = p.user_id
    where p.online_until is not null and (u.status <> 'active' or not exists (
      select from day_passes where provider_id = p.user_id
        and (date + 1)::timestamp at time zone interval '+07:00' = p.online_until))`,

  'a position is kept for a driver who is off duty': sql`
    select driver_id from positions pos
    where not exists (select from providers where user_id = pos.driver_id and online_until is not null)
      and not exists (select from dispatches where driver_id = pos.driver_id)`,

  'a customer has too many active orders': sql`
    select customer_id from orders
    where ended_at is null and not customer_released and coalesce(accept_by > ${arg('now')}, true)
    group by customer_id having count(*) > ${sql.raw(String(MAX_ACTIVE_ORDERS))}`,
};
