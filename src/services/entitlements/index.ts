import type {Entitlement} from 'features/subscription';

export type Entitlements = {current(): Promise<Entitlement>};
