import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** A subscription that the store currently honors, a billing grace period included. */
export type Entitlement = {
  receipt: string;
  /** Absent on Android, and during a grace period on iOS. */
  expiresAtMs?: number;
};

export type PurchaseOutcome = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  entitlement?: Entitlement;
};

export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Reads the store's records on the device, and never prompts. */
  getEntitlement(productId: string): Promise<Entitlement | null>;
  /** Like `getEntitlement`, but may ask the user to sign in to the store. */
  restore(productId: string): Promise<Entitlement | null>;
  openSubscriptionManagement(productId: string): Promise<void>;
  /** A purchase changed outside a `purchase` call. */
  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RangelineBilling');
