import { routes } from '@multiservice/domain';
import { api, read, write } from '../../shared/api';

export const {
  useOwnOfferingsQuery,
  useCreateOfferingMutation,
  useEditOfferingMutation,
  useDeleteOfferingMutation,
  useAddSlotsMutation,
  useResizeSlotMutation,
  useDeleteSlotMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    ownOfferings: read(build, routes.ownOfferings, { providesTags: ['Offerings'] }),
    createOffering: write(build, routes.createOffering, { invalidatesTags: ['Offerings'] }),
    editOffering: write(build, routes.editOffering, { invalidatesTags: ['Offerings'] }),
    deleteOffering: write(build, routes.deleteOffering, { invalidatesTags: ['Offerings'] }),
    addSlots: write(build, routes.addSlots, { invalidatesTags: ['Slots'] }),
    resizeSlot: write(build, routes.resizeSlot, { invalidatesTags: ['Slots'] }),
    deleteSlot: write(build, routes.deleteSlot, { invalidatesTags: ['Slots'] }),
  }),
});
