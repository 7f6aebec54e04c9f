import { routes } from '@multiservice/domain';
import { api, paged, read, write } from '../api';

export const {
  useOpenOfferingsInfiniteQuery,
  useOfferingQuery,
  useBookingsInfiniteQuery,
  useStepBookingMutation,
  useCancelBookingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    openOfferings: paged(build, routes.offerings, { providesTags: ['Offerings'] }),
    offering: read(build, routes.offering, { providesTags: ['Offerings', 'Slots'] }),
    bookings: paged(build, routes.bookings, { providesTags: ['Bookings'] }),
    stepBooking: write(build, routes.stepBooking, {
      invalidatesTags: ['Bookings', 'Slots', 'Earnings'],
    }),
    cancelBooking: write(build, routes.cancelBooking, {
      invalidatesTags: ['Bookings', 'Slots', 'Deletion'],
    }),
  }),
});
