import { useOutlets } from "../../hooks/useOutlets";
import { useSelectedOutletId } from "../../state/outlet";

/** Returns the name of the order's outlet while the orders of several outlets are shown, and undefined otherwise. */
export function useOrderOutletName({ outletId }) {
  const { data: outlets = [] } = useOutlets({ refetchOnMount: false, refetchInterval: false });
  const showsAllOutlets = useSelectedOutletId() === undefined && outlets.length > 1;
  return showsAllOutlets ? outlets.find(({ id }) => id === outletId)?.name : undefined;
}
