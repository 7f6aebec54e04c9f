import { routes } from '@multiservice/domain';
import { api, write } from '../../shared/api';

export const { useSavePlaceMutation, useEditPlaceMutation, useRemovePlaceMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      savePlace: write(build, routes.savePlace, { invalidatesTags: ['Places'] }),
      editPlace: write(build, routes.editPlace, { invalidatesTags: ['Places'] }),
      removePlace: write(build, routes.removePlace, { invalidatesTags: ['Places'] }),
    }),
  });
