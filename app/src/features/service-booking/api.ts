import { routes } from '@multiservice/domain';
import { api, read, write } from '../../shared/api';

export const { useBookingQuery, useCreateBookingMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    booking: read(build, routes.booking, { providesTags: ['Bookings'] }),
    createBooking: write(build, routes.createBooking, { invalidatesTags: ['Bookings', 'Slots'] }),
  }),
});
