import { routes } from '@multiservice/domain';
import { onePage } from '../../shared/database/paging';
import { orNotFound } from '../../shared/refusal';
import type { Server } from '../../shared/server';
import { orderChanged } from '../orders';
import { findMenu, listOpenShops } from './browsing';
import { createItem, deleteItem, editItem, listCatalogue } from './catalogue';
import { returnStock } from './shopfront';

export { shopfront } from './shopfront';

export function installShops(server: Server): void {
  const { http } = server;
  orderChanged.on(server, returnStock);

  http.handle(routes.merchants, ({ query }) => listOpenShops(server, query));
  http.handle(routes.menu, async ({ params }) =>
    orNotFound(await findMenu(server, params.merchantId)),
  );
  http.handle(routes.catalogItems, async ({ user }) =>
    onePage(await listCatalogue(server, user.id)),
  );
  http.handle(routes.createCatalogItem, ({ user, body }) =>
    server.transact((tx) => createItem(tx, user.id, body)),
  );
  http.handle(routes.editCatalogItem, ({ user, params, body }) =>
    server.transact((tx) => editItem(tx, user.id, params.itemId, body)),
  );
  http.handle(routes.deleteCatalogItem, ({ user, params }) =>
    server.transact((tx) => deleteItem(tx, user.id, params.itemId)),
  );
}
