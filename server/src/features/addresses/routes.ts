import { routes } from '@multiservice/domain';
import { onePage } from '../../shared/database/paging';
import type { Server } from '../../shared/server';
import type { AddressBook } from './address-book';

export function installAddresses({ http }: Server, book: AddressBook): void {
  http.handle(routes.searchAddresses, async ({ query: { q, lat, lng } }) =>
    onePage(
      await book.search(q, lat === undefined || lng === undefined ? undefined : { lat, lng }),
    ),
  );
  http.handle(routes.reverseAddress, ({ query }) => book.reverse(query));
}
