import { EMPTY_FILTER, type ShopFilter } from '@drehpunkt/domain';
import { create } from 'zustand';
import { selectShop } from './mapStore';

const useFilterStore = create<ShopFilter>()(() => EMPTY_FILTER);

/** The filter that the map and the shop list share. */
export function useShopFilter(): ShopFilter {
  return useFilterStore();
}

/** Pass `EMPTY_FILTER` to reset. Clears the selection, because the selected shop is drawn whether it matches or not. */
export function updateShopFilter(fields: Partial<ShopFilter>): void {
  useFilterStore.setState(fields);
  selectShop(null);
}
