import { routes } from '@multiservice/domain';
import { api, paged, read } from './api';

export const { useMerchantsInfiniteQuery, useMerchantSearchInfiniteQuery, useMenuQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      merchants: paged(build, routes.merchants, { providesTags: ['Merchants'] }),
      // Apart from `merchants`, so that searches do not push the lists out of the offline cache.
      merchantSearch: paged(build, routes.merchants, { providesTags: ['Merchants'] }),
      menu: read(build, routes.menu, { providesTags: ['Merchants'] }),
    }),
  });
