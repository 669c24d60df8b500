import { AppState, Platform } from 'react-native';
import NativeBilling from '../../specs/NativeBilling';
import { createNativeBilling } from '../createNativeBilling';

jest.mock('../../specs/NativeBilling', () => ({
  getDisplayPrice: jest.fn(),
  purchase: jest.fn(),
  getEntitlement: jest.fn(),
  restore: jest.fn(),
  onPurchasesUpdated: jest.fn(() => ({ remove: jest.fn() })),
}));

const nativeModule = jest.mocked(NativeBilling);
const billing = createNativeBilling();

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

it("returns the store's price", async () => {
  nativeModule.getDisplayPrice.mockResolvedValue('2,99 €');

  expect(await billing.getProduct()).toEqual({
    productId: 'app.rangeline.plus.monthly',
    displayPrice: '2,99 €',
  });
});

describe('purchase', () => {
  it('returns an App Store purchase with its expiry', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    nativeModule.purchase.mockResolvedValue({
      status: 'purchased',
      entitlement: { receipt: 'jws', expiresAtMs: Date.UTC(2026, 6, 10) },
    });

    expect(await billing.purchase()).toEqual({
      status: 'purchased',
      purchase: {
        store: 'apple',
        receipt: 'jws',
        productId: 'app.rangeline.plus.monthly',
        active: true,
        expiresAt: '2026-07-10T00:00:00.000Z',
      },
    });
  });

  it('returns a Google Play purchase without an expiry', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    nativeModule.purchase.mockResolvedValue({
      status: 'purchased',
      entitlement: { receipt: 'token' },
    });

    expect(await billing.purchase()).toMatchObject({
      purchase: { store: 'google', receipt: 'token', expiresAt: null },
    });
  });

  it.each(['pending', 'cancelled'])('grants nothing when %s', async status => {
    nativeModule.purchase.mockResolvedValue({ status });

    expect(await billing.purchase()).toEqual({ status });
  });

  it('rejects when the store refuses', async () => {
    nativeModule.purchase.mockRejectedValue(new Error('responseCode 3'));

    await expect(billing.purchase()).rejects.toThrow('responseCode 3');
  });
});

describe('restore', () => {
  it('returns the active purchase', async () => {
    nativeModule.restore.mockResolvedValue({ receipt: 'token' });

    expect(await billing.restore()).toMatchObject({ receipt: 'token' });
  });

  // Objective-C's nil arrives as undefined, and Kotlin's null as null.
  it.each([undefined, null])('returns null for %s', async entitlement => {
    nativeModule.restore.mockResolvedValue(entitlement);

    expect(await billing.restore()).toBeNull();
  });
});

describe('onChange', () => {
  function recordReceipts() {
    const receipts = [];
    const unsubscribe = billing.onChange(purchase =>
      receipts.push(purchase && purchase.receipt),
    );
    return { receipts, unsubscribe };
  }

  beforeEach(() => {
    nativeModule.getEntitlement.mockResolvedValue({ receipt: 'first' });
  });

  it('reports the entitlement after subscribing', async () => {
    const { receipts } = recordReceipts();
    await flushPromises();

    expect(receipts).toEqual(['first']);
  });

  it('reports a renewal that the store announces', async () => {
    const { receipts } = recordReceipts();
    const [emitUpdate] = nativeModule.onPurchasesUpdated.mock.lastCall;
    nativeModule.getEntitlement.mockResolvedValue({ receipt: 'renewed' });

    emitUpdate();
    await flushPromises();

    expect(receipts).toEqual(['first', 'renewed']);
  });

  it('reports an expiry on return to the foreground', async () => {
    const { receipts } = recordReceipts();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    nativeModule.getEntitlement.mockResolvedValue(null);

    emitAppState('background');
    emitAppState('active');
    await flushPromises();

    expect(receipts).toEqual(['first', null]);
  });

  it('reports nothing while the store is unreachable', async () => {
    nativeModule.getEntitlement.mockRejectedValue(new Error('responseCode 2'));

    const { receipts } = recordReceipts();
    await flushPromises();

    expect(receipts).toEqual([]);
  });

  it('reports nothing after unsubscribing', async () => {
    const { receipts, unsubscribe } = recordReceipts();

    unsubscribe();
    await flushPromises();

    expect(receipts).toEqual([]);
  });
});
