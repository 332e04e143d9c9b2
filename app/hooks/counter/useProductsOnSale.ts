import { amendItemsError } from '@merchant-delivery/domain/amendments';
import { payableAmount } from '@merchant-delivery/domain/money';
import type { Order } from '@merchant-delivery/domain/orders';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import { catalogOf, type Catalog } from '../../services/catalog/catalogGroups';
import { useBusiness } from '../shop/useBusiness';
import type { Watched } from '../shop/useReplica';

/** The catalog as the server prices it: without this device's drafts. */
export function useProductsOnSale(): Watched<Catalog> {
  const { catalog } = useWorkspace().shop;
  const { value: products, load } = useStore(catalog.products.store);
  const categories = useStore(catalog.categories.store).value;
  const currency = useBusiness()?.currency ?? '';
  const value = useMemo(
    () =>
      products &&
      catalogOf(
        products.map(product => ({ ...product, price: payableAmount(product.price, currency) })),
        categories ?? [],
        []
      ),
    [products, categories, currency]
  );
  return { value, load, reload: () => void catalog.products.refresh() };
}

/** The names of the order's products that were switched off or deleted, while there is still time to change them. */
export function useSoldOutNames(order: Order): string {
  return useStore(useWorkspace().shop.catalog.products.store, ({ value, load }) => {
    if (load !== 'fresh' || amendItemsError(order)) return '';
    const soldOut = order.items.filter(item => !value?.some(product => product.id === item.product_id && product.available));
    return [...new Set(soldOut.map(item => item.name_snapshot))].join(', ');
  });
}
