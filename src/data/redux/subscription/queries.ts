import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {Product} from 'features/subscription';

export const {useListProductsQuery} = recordsApi.injectEndpoints({
  endpoints: build => ({
    listProducts: build.query<Product[], void>({
      queryFn: createQueryFn(({services}) => services.entitlements.products()),
    }),
  }),
});
