import type { Billing } from '../../src/platform/billing/Billing';
import type { Clock } from '../../src/platform/clock/Clock';

export type FakeBilling = Billing;

export function createFakeBilling(_clock: Clock): FakeBilling {
  return {
    getProduct: async () => ({ productId: 'plus', displayPrice: '$2.99' }),
    purchase: async () => ({ status: 'cancelled' }),
    restore: async () => null,
    onChange: () => () => {},
    openSubscriptionManagement: async () => {},
  };
}
