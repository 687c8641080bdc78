import AgentNavigator from "./AgentNavigator";
import MerchantNavigator from "./MerchantNavigator";
import { useLiveConnection } from "../hooks/useLiveEvents";
import { MembershipContext, StoreContext } from "../state/store";

export default function StaffNavigator({ membership }) {
  useLiveConnection({ storeId: membership.store.id, principalType: "staff" });

  return (
    <MembershipContext value={membership}>
      <StoreContext value={membership.store}>
        {membership.role === "agent" ? <AgentNavigator /> : <MerchantNavigator />}
      </StoreContext>
    </MembershipContext>
  );
}
