import { useCallback } from 'react';

import { useSnapshot } from './useRecords';
import { useServerQuery } from './useServerQuery';

const NO_PRODUCTS = [];

/** Returns `{ products, isLoading, error, refresh }`. The snapshot usually has the products. */
export function useProductsQuery() {
  const storedProducts = useSnapshot()?.products;
  const { data, isLoading, error, refresh } = useServerQuery({
    queryKey: ['products'],
    fetchData: (api) => api.listProducts(),
    enabled: !storedProducts,
  });
  const products = storedProducts ?? data?.items;
  if (products) return { products, isLoading: false, error: null, refresh };
  return { products: NO_PRODUCTS, isLoading, error, refresh };
}

/** Returns a stable `getProductName(productId)`. */
export function useProductNames() {
  const { products } = useProductsQuery();
  return useCallback(
    (productId) => products.find(({ id }) => id === productId)?.name ?? 'Other product',
    [products],
  );
}
