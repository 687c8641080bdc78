import { useTranslation } from "react-i18next";

import Notice from "../../../components/Notice";
import { useAccount } from "../../../hooks/useAccount";
import { useStore } from "../../../state/store";
import { openStaffWorkspace } from "../../../state/workspace";

/** The way back to the dashboard, for staff who are viewing their own store. */
export default function DashboardNotice() {
  const { t } = useTranslation("staff");
  const storeId = useStore().id;
  const isStaff = useAccount().data?.memberships.some(({ store, role }) => store.id === storeId && role !== "agent");

  if (!isStaff) return null;
  return (
    <Notice
      tone="neutral"
      icon="eye-outline"
      message={t("more.viewingStore")}
      actionLabel={t("more.dashboard")}
      onPress={() => openStaffWorkspace(storeId)}
    />
  );
}
