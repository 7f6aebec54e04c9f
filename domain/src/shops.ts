import { z } from 'zod';
import {
  amount,
  freeText,
  id,
  latLngQuery,
  point,
  requiredText,
  TEXT_LIMITS,
  wholeNumber,
} from './fields';
import { pageOf, pageQuery, route } from './route';
import { ROLES, SHOP_TYPES } from './vocabulary';

export const MAX_CATALOG_ITEMS = 500;
export const MAX_STOCK = 99_999;

export const catalogItem = z.object({
  id,
  merchantId: id,
  name: z.string(),
  priceVnd: z.int(),
  /** Null when the merchant does not count it. */
  stock: z.int().nullable(),
  hidden: z.boolean(),
  photoUrl: z.string().nullable(),
});
export type CatalogItem = z.output<typeof catalogItem>;

export const catalogItemFields = z.object({
  name: requiredText(TEXT_LIMITS.name),
  priceVnd: amount,
  stock: wholeNumber(0, MAX_STOCK).nullish(),
  hidden: z.boolean().optional(),
  photoUrl: z.string().max(100).nullish(),
});

export const shop = z.object({
  /** The merchant's id. */
  id,
  name: z.string(),
  serviceTypes: z.array(z.enum(SHOP_TYPES)),
  premises: point,
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** Online with today's pass, and so taking orders. */
  open: z.boolean(),
});
export type Shop = z.output<typeof shop>;

export const listedShop = shop.extend({
  /** Null when the request named no position. */
  distanceKm: z.number().nullable(),
  photoUrl: z.string().nullable(),
  /** The first few items on sale; in a search, those that match. */
  sampleItems: z.array(z.string()),
});
export type ListedShop = z.output<typeof listedShop>;

export const menu = z.object({ merchant: shop, items: z.array(catalogItem) });
export type ShopMenu = z.output<typeof menu>;

export const shopRoutes = {
  merchants: route({
    method: 'GET',
    path: '/merchants',
    summary: 'Open merchants that deliver to a position, nearest first; without one, all by name',
    access: ROLES,
    query: pageQuery.extend({
      ...latLngQuery.partial().shape,
      type: z.enum(SHOP_TYPES).optional(),
      q: freeText(TEXT_LIMITS.name).optional(),
    }),
    reply: pageOf(listedShop),
  }),
  menu: route({
    method: 'GET',
    path: '/merchants/:merchantId',
    summary: 'A merchant and the items on sale',
    access: ROLES,
    reply: menu,
  }),
  catalogItems: route({
    method: 'GET',
    path: '/catalog-items',
    summary: "The merchant's own catalogue, hidden items included",
    access: ['merchant'],
    reply: pageOf(catalogItem),
  }),
  createCatalogItem: route({
    method: 'POST',
    path: '/catalog-items',
    summary: 'Add an item; without `stock` it never runs out',
    access: ['merchant'],
    body: catalogItemFields.extend({ id }),
    reply: catalogItem,
  }),
  editCatalogItem: route({
    method: 'PUT',
    path: '/catalog-items/:itemId',
    summary: 'Change or hide an item; fields that are left out stay as they are',
    access: ['merchant'],
    body: catalogItemFields.partial(),
    reply: catalogItem,
  }),
  deleteCatalogItem: route({
    method: 'DELETE',
    path: '/catalog-items/:itemId',
    summary: 'Delete an item; orders keep their copy of it',
    access: ['merchant'],
  }),
};
