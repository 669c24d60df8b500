import { AppState, Platform } from 'react-native';
import NativeBilling, { type Entitlement } from '../specs/NativeBilling';
import type { Unsubscribe } from '../Unsubscribe';
import type { Billing, Product, Purchase, PurchaseResult } from './Billing';

const PRODUCT_ID = 'app.rangeline.plus.monthly';

function toPurchase({ receipt, expiresAtMs }: Entitlement): Purchase {
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    receipt,
    productId: PRODUCT_ID,
    active: true,
    expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
  };
}

async function getProduct(): Promise<Product> {
  const displayPrice = await NativeBilling.getDisplayPrice(PRODUCT_ID);
  return { productId: PRODUCT_ID, displayPrice };
}

async function purchase(): Promise<PurchaseResult> {
  const { status, entitlement } = await NativeBilling.purchase(PRODUCT_ID);
  if (status !== 'purchased') {
    return { status };
  }
  if (!entitlement) {
    throw new Error(`The purchase of ${PRODUCT_ID} has no entitlement`);
  }
  return { status, purchase: toPurchase(entitlement) };
}

async function restore(): Promise<Purchase | null> {
  const entitlement = await NativeBilling.restore(PRODUCT_ID);
  return entitlement ? toPurchase(entitlement) : null;
}

/** Also reports the entitlement after subscribing and on each return to the foreground. */
function onChange(listener: (purchase: Purchase | null) => void): Unsubscribe {
  let isSubscribed = true;

  function reportEntitlement(): void {
    NativeBilling.getEntitlement(PRODUCT_ID).then(
      entitlement => {
        if (isSubscribed) {
          listener(entitlement ? toPurchase(entitlement) : null);
        }
      },
      () => {
        // An unreachable store says nothing about the entitlement, so the cached state stays.
      },
    );
  }

  const storeSubscription = NativeBilling.onPurchasesUpdated(reportEntitlement);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      reportEntitlement();
    }
  });
  reportEntitlement();

  return () => {
    isSubscribed = false;
    storeSubscription.remove();
    appStateSubscription.remove();
  };
}

export function createNativeBilling(): Billing {
  return {
    getProduct,
    purchase,
    restore,
    onChange,
    openSubscriptionManagement: () =>
      NativeBilling.openSubscriptionManagement(PRODUCT_ID),
  };
}
