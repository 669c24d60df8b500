export const paywall = {
  title: 'Rangeline Plus',
  tagline: 'Less typing. Your numbers, everywhere.',
  benefits: {
    connections: {
      title: 'Connected services',
      subtitle: 'Values arrive by themselves',
    },
    sync: { title: 'Sync', subtitle: 'The same on phone and tablet' },
    assistants: {
      title: 'AI assistants',
      subtitle: 'Ask about your metrics, or log a value',
    },
  },
  monthly: 'Monthly',
  cancelAnyTime: 'Cancel any time',
  perMonth: '/ month',
  loadingPrice: 'Loading the price',
  priceUnavailable: 'Price unavailable',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  renewalTerms: 'Renews monthly until cancelled.',
  terms: 'Terms',
  restored: 'Your purchase was restored.',
  notice: {
    storeUnavailable:
      'The store is not answering. Check your connection and try again.',
    pending:
      'Your purchase is waiting for approval. Rangeline Plus starts once it is approved.',
    cancelled: 'Purchase cancelled. You were not charged.',
    purchaseFailed:
      'The purchase did not go through. Check your connection and payment method.',
    nothingToRestore:
      'This store account has no active subscription. If you subscribed elsewhere, sign in with that email.',
    restoreFailed:
      'Your purchase could not be restored. Check your connection and try again.',
    inUse:
      'Your subscription is used by another Rangeline account. Restore your purchase to move it to this one.',
    invalid: 'The store could not confirm your purchase. Try restoring it.',
  },
};
