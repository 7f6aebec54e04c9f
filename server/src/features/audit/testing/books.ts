// What the rules say that everyone should have, kept without a look at the server's code or data.
import type { Person } from '../../../testing';

export interface Account extends Person {
  balance: number;
  /** The Vietnam dates of the latest pass, and of the day they went online. */
  passOn?: string;
  onlineOn?: string;
  erased?: boolean;
  itemId?: string;
}

export interface Deal {
  id: string;
  type: string;
  state: string;
  byWallet: boolean;
  total: number;
  itemsTotal: number;
  bookedAt: number;
  customer: Account;
  merchant?: Account;
  carrier?: Account;
  reportedBy: Set<Account>;
  endedAt?: number;
  refunded?: number;
}

export class Books {
  now: number;
  readonly accounts: Account[] = [];
  deals: Deal[] = [];
  /** Top-ups and withdrawals that wait for the admin. */
  readonly waiting = new Map<string, { kind: string; owner: Account; amountVnd: number }>();
  readonly totals = { topUpsVnd: 0, passFeesVnd: 0, payoutsVnd: 0 };

  constructor(start: string) {
    this.now = Date.parse(start);
  }

  get today() {
    return new Date(this.now + 7 * 3_600_000).toISOString().slice(0, 10);
  }

  get open() {
    return this.deals.filter((deal) => !deal.endedAt);
  }

  people = (...roles: string[]) =>
    this.accounts.filter(
      ({ user, erased }) => !erased && (!roles.length || roles.includes(user.role)),
    );

  partiesOf = ({ customer, carrier, merchant }: Deal) =>
    [customer, carrier, merchant].filter((party): party is Account => !!party && !party.erased);

  isUnaccepted = ({ state }: Deal) => state === 'searching' || state === 'placed';
  isUnderWay = ({ state }: Deal) => state === 'in_progress' || state === 'picked_up';

  end(deal: Deal, state: string) {
    Object.assign(deal, { state, endedAt: this.now });
    if (state === 'completed') deal.carrier ??= deal.merchant;
    if (!deal.byWallet) return;
    if (state !== 'completed') deal.customer.balance += deal.total;
    else for (const [payee, share] of this.sharesOf(deal)) payee.balance += share;
  }

  uphold(deal: Deal) {
    if (!deal.endedAt) return this.end(deal, 'cancelled');
    if (deal.state !== 'completed' || !deal.byWallet || deal.refunded || deal.customer.erased)
      return;
    for (const [payee, share] of this.sharesOf(deal)) {
      const taken = payee.erased ? 0 : Math.min(share, payee.balance);
      payee.balance -= taken;
      deal.customer.balance += taken;
      deal.refunded = (deal.refunded ?? 0) + taken;
    }
  }

  passTime(ms: number) {
    this.now += ms;
    for (const deal of this.open)
      if (this.isUnaccepted(deal) && this.now >= deal.bookedAt + 300_000)
        this.end(deal, 'no_provider');
  }

  private sharesOf({ merchant, carrier, total, itemsTotal }: Deal): [Account, number][] {
    if (!merchant || merchant === carrier) return [[carrier!, total]];
    return [
      [merchant, itemsTotal],
      [carrier!, total - itemsTotal],
    ];
  }
}
