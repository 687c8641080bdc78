import { createContext, use } from "react";
import { useTranslation } from "react-i18next";

import Button from "../components/Button";
import EmptyState from "../components/EmptyState";
import QueryFallback from "../components/QueryFallback";
import Screen from "../components/Screen";
import ShopSkeleton from "../screens/storefront/Shop/ShopSkeleton";
import { closeWorkspace, useWorkspaceStore } from "../state/workspace";
import { getBrandedSlug } from "../utils/brandedApp";

export const StorefrontQueryContext = createContext(null);

/** Shown until the store has loaded, and when it cannot be loaded. */
export default function StorefrontFallbackScreen({ navigation }) {
  const { t } = useTranslation();
  const query = use(StorefrontQueryContext);
  const hasWorkspace = useWorkspaceStore((state) => state.workspace !== null);
  const hasFailed = query.isError || query.isPaused;
  const canLeaveStore = !getBrandedSlug();

  return (
    <Screen
      hasBackButton={canLeaveStore && hasWorkspace}
      onBack={closeWorkspace}
      footer={
        canLeaveStore &&
        hasFailed && (
          <Button variant="secondary" label={t("account.findStore")} onPress={() => navigation.navigate("FindStore")} />
        )
      }
    >
      {query.error?.status === 404 ? (
        <EmptyState illustration="search" title={t("shop.unknownStoreTitle")} message={t("shop.unknownStoreMessage")} />
      ) : (
        <QueryFallback query={query} skeleton={<ShopSkeleton />} />
      )}
    </Screen>
  );
}
