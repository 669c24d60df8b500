import { useCallback, useEffect, useState } from 'react';
import type { Product } from '../../platform/billing/Billing';
import { useServices } from '../../services/ServicesContext';

export type ProductState = Product | 'loading' | 'unavailable';

export function useProduct(): {
  product: ProductState;
  loadProduct: () => void;
} {
  const { billing } = useServices().platform;
  const [product, setProduct] = useState<ProductState>('loading');

  const loadProduct = useCallback(() => {
    setProduct('loading');
    billing.getProduct().then(setProduct, () => setProduct('unavailable'));
  }, [billing]);
  useEffect(loadProduct, [loadProduct]);

  return { product, loadProduct };
}
