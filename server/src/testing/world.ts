// Shortcuts through the public API, for arranging what a test is not about.
import {
  nextStep,
  type OrderState,
  routes,
  SERVICES_OF_ROLE,
  toHttpCall,
  type ArgsOf,
  type Language,
  type LatLng,
  type ProviderRole,
  type ReplyOf,
  type Route,
  type User,
} from '@multiservice/domain';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { FIVE_KM_NORTH, MARKET } from './places';

export const CODE = '123456';
const ADMIN_PHONE = '0900000001';

export const BANK_ACCOUNT = {
  bankName: 'Test Bank',
  accountNumber: '0123456789',
  accountName: 'TEST ACCOUNT',
};

export const aPicture = () =>
  sharp({ create: { width: 320, height: 200, channels: 3, background: '#7c9cbf' } })
    .jpeg()
    .toBuffer();

export interface Person {
  token: string;
  user: User;
  /** Calls a route as this person. A refusal throws an error with its `status`, `code`, `said`, `fields` and `details`. */
  call<R extends Route>(route: R, args?: ArgsOf<R>): Promise<ReplyOf<R>>;
}

interface Profile {
  name?: string;
  language?: Language;
  provider?: Partial<ArgsOf<typeof routes.saveProfile>['provider']>;
}

let phonesUsed = 0;
export const newPhone = () => `091${String(++phonesUsed).padStart(7, '0')}`;

export class World {
  private signedInAdmin?: Promise<Person>;

  constructor(readonly url: string) {}

  async send(method: string, path: string, body?: object, token?: string): Promise<any> {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    if (!response.ok) {
      const error = new Error(`${method} ${path}: ${response.status} ${text}`);
      const refusal = text.startsWith('{') ? JSON.parse(text).error : undefined;
      throw Object.assign(error, {
        status: response.status,
        ...refusal,
        said: refusal?.message,
        message: error.message,
      });
    }
    return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
  }

  call<R extends Route>(route: R, args?: ArgsOf<R>, token?: string): Promise<ReplyOf<R>> {
    const { method, url, params = {}, data } = toHttpCall(route, args);
    const query = new URLSearchParams(params as Record<string, string>).toString();
    return this.send(method, query ? `${url}?${query}` : url, data, token);
  }

  setClock = (now: string) => this.send('POST', '/stand-in/clock', { now });
  advanceClock = (advanceMs: number) => this.send('POST', '/stand-in/clock', { advanceMs });
  /** `route` is such as `POST /orders`. */
  fault = (route: string, mode: 'fail' | 'stall' | 'drop-reply' | 'off') =>
    this.send('POST', '/stand-in/faults', { route, mode });

  /** `user` is null for a new phone. */
  async signIn(phone: string): Promise<Person> {
    await this.call(routes.requestCode, { phone });
    const { accessToken: token, user } = await this.call(routes.verifyCode, { phone, code: CODE });
    return { token, user: user!, call: (route, args) => this.call(route, args, token) };
  }

  /** The admin, who reads English. */
  admin(): Promise<Person> {
    return (this.signedInAdmin ??= this.signIn(ADMIN_PHONE).then(async (admin) => {
      const profile = { name: admin.user.name, role: 'admin', language: 'en' } as const;
      return { ...admin, user: await admin.call(routes.saveProfile, profile) };
    }));
  }

  async customer({ name = 'Test Customer', language = 'en' }: Profile = {}): Promise<Person> {
    const person = await this.signIn(newPhone());
    person.user = await person.call(routes.saveProfile, { name, language, role: 'customer' });
    return person;
  }

  async uploadPhoto({ token }: Person): Promise<string> {
    const form = new FormData();
    form.set('file', new Blob([await aPicture()], { type: 'image/jpeg' }), 'photo.jpg');
    return (await this.send('POST', '/photos', form, token)).url;
  }

  /** A pending provider of all the role's services: a car4 driver, or premises at the market. */
  async applicant(role: ProviderRole, profile: Profile = {}): Promise<Person> {
    const { name = `Test ${role}`, language = 'en' } = profile;
    const person = await this.signIn(newPhone());
    const provider = {
      serviceTypes: [...SERVICES_OF_ROLE[role]],
      docPhotoUrl: await this.uploadPhoto(person),
      ...(role === 'driver'
        ? { vehicleClass: 'car4' as const, plate: '51A-123.45' }
        : { businessName: name, premises: MARKET }),
      ...profile.provider,
    };
    person.user = await person.call(routes.saveProfile, { name, language, role, provider });
    return person;
  }

  /** Approves or, given a reason, rejects what this person has in the Review queue. */
  async decide(person: Person, kind: string, reason?: string) {
    const admin = await this.admin();
    let itemId: string | undefined;
    for (let cursor: string | null = '0'; cursor && !itemId;) {
      const page = await admin.call(routes.reviewQueue, { limit: 100, cursor });
      itemId = page.items.find((item) => item.kind === kind && item.userId === person.user.id)?.id;
      cursor = page.nextCursor;
    }
    if (!itemId) throw new Error(`The Review queue has no ${kind} of this person`);
    await (reason
      ? admin.call(routes.reject, { itemId, reason })
      : admin.call(routes.approve, { itemId }));
  }

  /** An approved provider with no money and no pass. */
  async provider(role: ProviderRole, profile?: Profile): Promise<Person> {
    const person = await this.applicant(role, profile);
    await this.decide(person, 'provider');
    person.user = await person.call(routes.me);
    return person;
  }

  async topUp(person: Person, amountVnd: number) {
    const id = randomUUID();
    await person.call(routes.requestTopUp, { id, amountVnd, reference: id.slice(0, 18) });
    await this.decide(person, 'topup');
  }

  /** Tops up exactly the fee and spends it on today's pass. */
  async buyPass(person: Person) {
    const { date, feeVnd } = await person.call(routes.dayPass);
    await this.topUp(person, feeVnd);
    await person.call(routes.buyDayPass, { id: randomUUID(), date, feeVnd });
  }

  /** An approved provider with today's pass and an empty wallet, online at `at`. */
  async onlineProvider(role: ProviderRole, options: Profile & { at?: LatLng } = {}) {
    const { lat, lng } = options.at ?? MARKET;
    const person = await this.provider(role, options);
    await this.buyPass(person);
    await person.call(routes.setOnline, { online: true, lat, lng });
    person.user = await person.call(routes.me);
    return person;
  }

  /** A 54,000 VND cash ride from the market, unless `changes` says otherwise. */
  bookRide(customer: Person, changes: object = {}) {
    return customer.call(routes.createOrder, {
      id: randomUUID(),
      type: 'ride',
      pickup: MARKET,
      dropoff: FIVE_KM_NORTH,
      vehicleClass: 'car4',
      payMethod: 'cash',
      totalVnd: 54_000,
      ...changes,
    });
  }

  /** The driver accepts their offer and steps the ride on as far as `until`. */
  async drive(driver: Person, orderId: string, until: OrderState = 'completed') {
    let order = await driver.call(routes.acceptOrder, { orderId });
    while (order.state !== until)
      order = await driver.call(routes.stepOrder, { orderId, state: nextStep(order)!.to });
    return order;
  }

  /** Where this person's order stands now. */
  stateOf = async (person: Person, orderId: string) =>
    (await person.call(routes.order, { orderId })).state;

  /** The id of the order that this driver is being offered. */
  offerTo = async (driver: Person) => (await driver.call(routes.currentOffer)).offer?.orderId;

  /** The same person, calling this world's server. */
  host = (person: Person): Person => ({
    ...person,
    call: (route, args) => this.call(route, args, person.token),
  });

  balanceOf = async (person: Person) => (await person.call(routes.wallet)).balanceVnd;
}
