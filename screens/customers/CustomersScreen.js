import { useTranslation } from "react-i18next";

import CustomerOverview from "./Customers/CustomerOverview";
import CustomerRow from "./Customers/CustomerRow";
import EmptyState from "../../components/EmptyState";
import NoResults from "../../components/NoResults";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useCustomers } from "../../hooks/useCustomers";
import { useSearchText } from "../../hooks/useSearchText";
import { useShareStore } from "../../hooks/useShareStore";
import { usePermission } from "../../state/store";

function NoCustomers() {
  const { t } = useTranslation("staff");
  const { shareStore } = useShareStore();
  const canShareStore = usePermission("manage_store");

  return (
    <EmptyState
      illustration="retail"
      title={t("customers.emptyTitle")}
      message={t("customers.emptyMessage")}
      actionLabel={t("marketing.shareTitle")}
      actionIcon="share-outline"
      onAction={canShareStore ? shareStore : undefined}
    />
  );
}

export default function CustomersScreen() {
  const { t } = useTranslation("staff");
  const { typedText, setTypedText, searchText } = useSearchText();
  const query = useCustomers(searchText);
  const currentTime = useCurrentTime();
  const isSearchResult = Boolean(searchText) || query.isPlaceholderData;

  return (
    <Screen title={t("customers.title")} scrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <SearchField
              value={typedText}
              onChangeText={setTypedText}
              placeholder={t("customers.search")}
              autoCapitalize="none"
            />
            {!isSearchResult && query.data?.length > 0 && <CustomerOverview />}
          </>
        }
        renderItem={({ item }) => <CustomerRow customer={item} currentTime={currentTime} />}
        empty={isSearchResult ? <NoResults /> : <NoCustomers />}
      />
    </Screen>
  );
}
