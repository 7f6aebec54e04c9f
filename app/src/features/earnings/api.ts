import { routes } from '@multiservice/domain';
import { api, read } from '../../shared/api';

export const { useEarningsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    earnings: read(build, routes.earnings, { providesTags: ['Earnings', 'DayPass'] }),
  }),
});
