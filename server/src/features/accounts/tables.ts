import type {
  Language,
  Point,
  Role,
  ServiceType,
  UserStatus,
  VehicleClass,
} from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eraseColumns, eraseRows } from '../../shared/database/classification';
import { moment, sequence } from '../../shared/database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    phone: text().unique(),
    name: text().notNull().default(''),
    /** Null from the first sign-in until Profile setup. */
    role: text().$type<Role>(),
    status: text().$type<UserStatus>().notNull().default('active'),
    statusReason: text(),
    language: text().$type<Language>().notNull().default('vi'),
    createdAt: moment().notNull(),
    erasedAt: moment(),
  },
  (table) => [
    index('users_without_profile')
      .on(table.createdAt)
      .where(sql`${table.role} is null`),
    index('users_suspended')
      .on(table.seq)
      .where(sql`${table.status} = 'suspended'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

eraseColumns(users, {
  holds: 'Accounts',
  lasts: 'For good; one day if Profile setup is never finished',
  ties: { owner: ({ id }) => eq(users.id, id) },
  columns: {
    id: 'keep',
    seq: 'keep',
    phone: ['owner'],
    name: ['owner'],
    role: 'keep',
    status: 'keep',
    statusReason: ['owner'],
    language: ['owner'],
    createdAt: 'keep',
    erasedAt: 'keep',
  },
});

/** A column for the user whom a row belongs to. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers it.
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const providers = pgTable(
  'providers',
  {
    userId: ownerId().primaryKey(),
    serviceTypes: text().array().$type<ServiceType[]>().notNull(),
    vehicleClass: text().$type<VehicleClass>(),
    plate: text(),
    businessName: text(),
    premises: jsonb().$type<Point>(),
    docPhotoUrl: text().notNull(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** The end of the pass that the provider went online with. Null while offline. */
    onlineUntil: moment(),
    /** When to warn that the pass ends. Null once warned. */
    warnAt: moment(),
    idleSince: moment(),
  },
  (table) => [
    index('providers_online')
      .on(table.onlineUntil)
      .where(sql`${table.onlineUntil} is not null`),
    index('providers_to_warn')
      .on(table.warnAt)
      .where(sql`${table.warnAt} is not null`),
  ],
);
export type ProviderRow = typeof providers.$inferSelect;

eraseRows(providers, {
  holds: "A provider's services, vehicle or business, rating and online state",
  lasts: 'As long as the account',
  ties: { owner: ({ id }) => eq(providers.userId, id) },
});

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownerId(), lastUsedAt: moment().notNull() },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

eraseRows(sessions, {
  holds: 'Hashes of access tokens',
  lasts: 'Until sign-out, or 90 days after the last use',
  ties: { owner: ({ id }) => eq(sessions.userId, id) },
  download: { skipColumns: ['tokenHash'] },
});

/** A code is deleted when it is used, so every row is an unused one. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    seq: sequence().primaryKey(),
    phone: text().notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.phone)],
);

eraseRows(signInCodes, {
  holds: 'Hashes of unused sign-in codes, with their phone numbers',
  lasts: 'One hour',
  ties: { owner: ({ phone }) => eq(signInCodes.phone, phone) },
  download: { skipColumns: ['codeHash'] },
});
