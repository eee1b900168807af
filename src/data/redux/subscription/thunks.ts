import type {AppThunk} from 'data/redux/types';
import type {ProductId, PurchaseFailure} from 'features/subscription';

import {setEntitlement} from './slice';

export type StoreFailure = PurchaseFailure | 'nothingToRestore';

/** Resolves with null on success. */
export function purchaseProduct(
  id: ProductId,
): AppThunk<Promise<StoreFailure | null>> {
  return async (dispatch, _getState, {services}) => {
    const result = await services.entitlements.purchase(id);
    if (result.status !== 'success') {
      return result.status;
    }
    dispatch(setEntitlement(result.entitlement));
    return null;
  };
}

/** Resolves with null on success. */
export function restorePurchases(): AppThunk<Promise<StoreFailure | null>> {
  return async (dispatch, _getState, {services}) => {
    const entitlement = await services.entitlements.restore().catch(() => null);
    if (!entitlement) {
      return 'offline';
    }
    dispatch(setEntitlement(entitlement));
    return entitlement.tier === 'pro' ? null : 'nothingToRestore';
  };
}
