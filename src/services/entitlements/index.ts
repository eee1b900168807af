import type {
  Entitlement,
  Product,
  ProductId,
  PurchaseResult,
} from 'features/subscription';

/** The store's billing. `products`, `restore` and `current` reject when the store is unreachable. */
export type Entitlements = {
  products(): Promise<Product[]>;
  purchase(id: ProductId): Promise<PurchaseResult>;
  /** Can ask the user to sign in, so only the Restore button calls it. */
  restore(): Promise<Entitlement>;
  current(): Promise<Entitlement>;
  /** Calls `listener` when the store reports a transaction, such as a renewal or a late approval. */
  subscribe(listener: () => void): () => void;
  openSubscriptionSettings(id: ProductId): Promise<void>;
};
