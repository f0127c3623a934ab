import { DEFAULT_ORDER, type Order } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The last order composed on this device. */
export const useOrderStore = create<{ order: Order }>()(
  persist(() => ({ order: DEFAULT_ORDER }), {
    name: 'order',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateOrder(fields: Partial<Order>): void {
  useOrderStore.setState(({ order }) => ({ order: { ...order, ...fields } }));
}

export function resetOrder(): void {
  useOrderStore.setState({ order: DEFAULT_ORDER });
}
