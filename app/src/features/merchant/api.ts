import { routes } from '@multiservice/domain';
import { api, applyOrderReply, read, write } from '../../shared/api';

export const {
  useCatalogueQuery,
  useCreateItemMutation,
  useEditItemMutation,
  useDeleteItemMutation,
  useStepShopOrderMutation,
  useRejectShopOrderMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    catalogue: read(build, routes.catalogItems, { providesTags: ['Catalogue'] }),
    createItem: write(build, routes.createCatalogItem, { invalidatesTags: ['Catalogue'] }),
    editItem: write(build, routes.editCatalogItem, { invalidatesTags: ['Catalogue'] }),
    deleteItem: write(build, routes.deleteCatalogItem, { invalidatesTags: ['Catalogue'] }),
    stepShopOrder: write(build, routes.stepOrder, { onQueryStarted: applyOrderReply }),
    rejectShopOrder: write(build, routes.declineOrder, {
      invalidatesTags: ['Order', 'OrderHistory'],
    }),
  }),
});
