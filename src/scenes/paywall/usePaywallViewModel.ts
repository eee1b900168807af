import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {showNotice} from 'data/redux/notice/slice';
import {useListProductsQuery} from 'data/redux/subscription/queries';
import {
  purchaseProduct,
  restorePurchases,
  type StoreFailure,
} from 'data/redux/subscription/thunks';
import type {AppThunk} from 'data/redux/types';
import type {Product, ProductId, ProFeature} from 'features/subscription';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {
  useRouteParams,
  useStackNavigation,
  type Routes,
} from 'scenes/navigation/routes';

export type PaywallViewModel = {
  reason: ProFeature | undefined;
  /** Undefined while loading. */
  products: Product[] | undefined;
  isStoreUnreachable: boolean;
  selectedProduct: Product | undefined;
  failure: StoreFailure | null;
  isBusy: boolean;
  selectProduct(id: ProductId): void;
  reloadProducts(): void;
  purchase(id: ProductId): void;
  restore(): void;
  openLegalPage(page: Routes['Legal']['page']): void;
  close(): void;
};

export function usePaywallViewModel(): PaywallViewModel {
  const {reason} = useRouteParams<'Paywall'>();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const isPro = useAppSelector(
    state => state.subscription.entitlement.tier === 'pro',
  );
  const {data: products, isError, refetch} = useListProductsQuery();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const [failure, setFailure] = useState<StoreFailure | null>(null);

  // A purchase, a restore and a late approval all return to the scene that asked for Pro.
  // `goBack` closes the top scene, so it waits while a legal page covers this one.
  useEffect(() => {
    if (isPro && isFocused) {
      dispatch(
        showNotice({text: translate('paywall.unlocked'), tone: 'success'}),
      );
      navigation.goBack();
    }
  }, [dispatch, isFocused, isPro, navigation]);

  function callStore(thunk: AppThunk<Promise<StoreFailure | null>>): void {
    runCommand(async () => {
      setFailure(null);
      setFailure(await dispatch(thunk));
    }, 'paywall.outcome.offline');
  }

  return {
    reason,
    products,
    isStoreUnreachable: isError || products?.length === 0,
    selectedProduct:
      products?.find(({id}) => id === selectedId) ?? products?.[0],
    failure,
    isBusy: isRunning,
    selectProduct: setSelectedId,
    reloadProducts: refetch,
    purchase: id => callStore(purchaseProduct(id)),
    restore: () => callStore(restorePurchases()),
    openLegalPage: page => navigation.navigate('Legal', {page}),
    close: () => navigation.goBack(),
  };
}
