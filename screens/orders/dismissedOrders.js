import { create } from "zustand";

import { subscribeToSignOut } from "../../state/session";

/** The new orders that staff have opened or dismissed, which no longer ring. */
export const useDismissedOrderStore = create(() => ({ orderIds: [] }));

export function dismissOrders(orders) {
  useDismissedOrderStore.setState(({ orderIds }) => ({ orderIds: [...orderIds, ...orders.map(({ id }) => id)] }));
}

subscribeToSignOut(() => useDismissedOrderStore.setState({ orderIds: [] }));
