import { routes } from '@multiservice/domain';
import { api, read, write } from '../api';

export const orderingApi = api.injectEndpoints({
  endpoints: (build) => ({
    quote: read(build, routes.quote, { providesTags: ['Quote'] }),
    createOrder: write(build, routes.createOrder),
    abandonOrder: write(build, routes.abandonOrder),
  }),
});

export const { useQuoteQuery } = orderingApi;
