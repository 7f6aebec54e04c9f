// Erasure unlinks entries from orders, so the totals rest on no such link, and an order's own
// entries are checked only for the parties whom it still names.
import { sql } from 'drizzle-orm';

export interface MoneyTotals {
  balancesVnd: number;
  /** Paid from wallets for orders that have not ended. */
  heldVnd: number;
  topUpsVnd: number;
  passFeesVnd: number;
  /** Without the withdrawals that were rejected and so refunded. */
  payoutsVnd: number;
}

export const MONEY_TOTALS = sql`
  select
    (select coalesce(sum(balance_vnd), 0) from wallets) as "balancesVnd",
    (select coalesce(sum(total_vnd), 0) from orders
      where ended_at is null and pay_method = 'wallet') as "heldVnd",
    (select coalesce(sum(amount_vnd), 0) from wallet_entries
      where kind = 'topup' and status = 'confirmed') as "topUpsVnd",
    (select coalesce(sum(fee_vnd), 0) from day_passes) as "passFeesVnd",
    (select coalesce(-sum(e.amount_vnd), 0) from wallet_entries e left join reviews r using (id)
      where e.kind = 'payout' and r.outcome is distinct from 'rejected') as "payoutsVnd"`;

/** Each finds the ids that break one rule. `totals` is the row of `MONEY_TOTALS`. */
export const MONEY_CHECKS = {
  'balances and open orders differ from top-ups less pass fees and payouts': sql`
    select null from totals
    where "balancesVnd" + "heldVnd" <> "topUpsVnd" - "passFeesVnd" - "payoutsVnd"`,

  "a user's balance differs from their confirmed entries": sql`
    select user_id from wallets full join (
      select user_id, sum(amount_vnd) from wallet_entries where status = 'confirmed' group by user_id
    ) entered using (user_id)
    where coalesce(balance_vnd, 0) <> coalesce(entered.sum, 0)`,

  "a provider's passes differ from the fees they paid": sql`
    select user_id from (
      select provider_id as user_id, fee_vnd as vnd from day_passes
      union all select user_id, amount_vnd from wallet_entries where kind = 'day_pass'
    ) fees group by user_id having sum(vnd) <> 0`,

  "a top-up's status differs from the admin's decision": sql`
    select e.id from wallet_entries e left join reviews r using (id)
    where e.kind = 'topup' and (r.id is null or e.status <> case r.outcome
      when 'approved' then 'confirmed' when 'rejected' then 'rejected' else 'pending' end)`,

  "an order's entries differ from what its parties paid and earned": sql`
    select distinct order_id from (
      select order_id, user_id, amount_vnd as vnd from wallet_entries
      where order_id is not null and (kind = 'order_payment' or amount_vnd > 0)
      union all
      select id, party.user_id, -party.vnd from orders, lateral (values
        (customer_id, case when state in ('cancelled', 'no_provider') then 0 else refunded_vnd - total_vnd end),
        (merchant_id, case when state = 'completed' then items_total_vnd else 0 end),
        (provider_id, case when state = 'completed' then fare_vnd + delivery_fee_vnd else 0 end)
      ) party(user_id, vnd)
      where pay_method = 'wallet' and party.user_id is not null
    ) moved group by order_id, user_id having sum(vnd) <> 0`,
};
