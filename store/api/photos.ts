import { api } from './base';

export const { usePhotoCheckQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** An image that fails to load does not say why. This does. */
    photoCheck: build.query<null, string>({
      query: (id) => ({ url: `/photos/${id}`, params: { size: 'thumb' }, bytes: true }),
      transformResponse: () => null,
    }),
  }),
});
