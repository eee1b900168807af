import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {Player} from 'features/players';
import {listPlayers} from 'repositories/players';

export const playersApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    listPlayers: build.query<Player[], void>({
      queryFn: createQueryFn(({database}) => listPlayers(database)),
      providesTags: ['players'],
    }),
  }),
});
