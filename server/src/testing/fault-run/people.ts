// Customers and drivers who behave as the app does, and note what the servers acknowledge.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isActive, nextStep, routes, type Order } from '@multiservice/domain';
import { FIVE_KM_NORTH, MARKET } from '../places';
import type { Random } from '../random';
import { BANK_ACCOUNT, type Person } from '../world';
import { NoAnswer, type Network } from './network';

const FARE_VND = 54_000;
const POLL_MS = 80;

export class People {
  /** The highest version of each order that any reply showed. */
  readonly orders = new Map<string, Order>();
  readonly abandoned = new Set<string>();
  readonly entries = new Set<string>();
  /** What each person should have, going only by what they were told. */
  readonly balances = new Map<string, number>();
  private readonly declined = new Set<string>();

  constructor(
    private readonly network: Network,
    private readonly random: Random,
    private readonly admin: Person,
  ) {}

  async takeRide(customer: Person) {
    const { network, random } = this;
    const payMethod = random.chance(0.8) ? 'wallet' : 'cash';
    if (payMethod === 'wallet' && this.balanceOf(customer) < FARE_VND) await this.topUp(customer);
    let order = await this.book(customer, payMethod);
    const orderId = order.id;
    if (random.chance(0.1)) {
      await sleep(random.below(3 * POLL_MS));
      const cancel = { orderId, reason: 'Plans changed' };
      const tooLate = ['too_late_to_cancel', 'order_ended'];
      this.note(await network.insist(customer, routes.cancelOrder, cancel, tooLate));
    }
    while (isActive(order.state)) {
      await sleep(POLL_MS);
      order = this.note(await network.insist(customer, routes.order, { orderId }))!;
    }
    if (order.state !== 'completed') return;
    if (payMethod === 'wallet') this.add(customer, -FARE_VND);
    const rating = { orderId, rating: 1 + random.below(5) };
    this.note(await network.insist(customer, routes.rateOrder, rating, ['already_rated']));
  }

  /** Looks for an offer once, and does the job if there is one. */
  async work(driver: Person) {
    const { network, random } = this;
    const { lat, lng } = MARKET;
    if (random.chance(0.2)) await network.insist(driver, routes.sendPosition, { lat, lng });
    const orderId = (await network.insist(driver, routes.currentOffer))!.offer?.orderId;
    if (!orderId) return sleep(POLL_MS);
    const gone = ['offer_closed', 'offer_unknown'];
    if (random.chance(0.1) && !this.declined.has(orderId)) {
      this.declined.add(orderId);
      return void (await network.insist(driver, routes.declineOrder, { orderId }, gone));
    }
    let order = this.note(await network.insist(driver, routes.acceptOrder, { orderId }, gone));
    while (order && isActive(order.state)) {
      const step = { orderId, state: nextStep(order)!.to };
      order = this.note(await network.insist(driver, routes.stepOrder, step, ['order_ended']));
    }
    if (order?.state !== 'completed' || order.payMethod !== 'wallet') return;
    this.add(driver, FARE_VND);
    if (random.chance(0.15)) await this.withdraw(driver);
  }

  /** With no answer, a customer either sends the same booking again or abandons it for a new one. */
  private async book(customer: Person, payMethod: 'cash' | 'wallet'): Promise<Order> {
    const trip = { type: 'ride', pickup: MARKET, dropoff: FIVE_KM_NORTH } as const;
    const request = { ...trip, vehicleClass: 'car4', payMethod, totalVnd: FARE_VND } as const;
    for (let id = randomUUID(); ;) {
      try {
        return this.note(
          await this.network.once(customer, routes.createOrder, { ...request, id }),
        )!;
      } catch (error) {
        if (!(error instanceof NoAnswer)) throw error;
      }
      if (this.random.chance(0.5)) continue;
      const { order } = (await this.network.insist(customer, routes.abandonOrder, {
        orderId: id,
      }))!;
      if (order) return this.note(order)!;
      this.abandoned.add(id);
      id = randomUUID();
    }
  }

  private async topUp(customer: Person) {
    const request = { id: randomUUID(), amountVnd: 4 * FARE_VND + 1, reference: randomUUID() };
    await this.network.insist(customer, routes.requestTopUp, request);
    this.entries.add(request.id);
    const itemId = request.id;
    await this.network.insist(this.admin, routes.approve, { itemId }, ['already_decided']);
    this.add(customer, request.amountVnd);
  }

  private async withdraw(driver: Person) {
    const request = { id: randomUUID(), amountVnd: this.balanceOf(driver), ...BANK_ACCOUNT };
    await this.network.insist(driver, routes.withdraw, request);
    this.entries.add(request.id);
    if (this.random.chance(0.7)) return this.add(driver, -request.amountVnd);
    const rejection = { itemId: request.id, reason: 'No such account' };
    await this.network.insist(this.admin, routes.reject, rejection, ['already_decided']);
  }

  private note(order: Order | undefined) {
    if (order && order.version > (this.orders.get(order.id)?.version ?? 0))
      this.orders.set(order.id, order);
    return order;
  }

  private balanceOf = ({ user }: Person) => this.balances.get(user.id) ?? 0;

  private add(person: Person, amountVnd: number) {
    this.balances.set(person.user.id, this.balanceOf(person) + amountVnd);
  }
}
