import { useTranslation } from "react-i18next";

import CampaignRow from "./CampaignRow";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import { useCampaigns } from "../../hooks/useCampaigns";

export default function CampaignsScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const query = useCampaigns();
  const openEditor = () => navigation.navigate("CampaignEditor");

  return (
    <Screen
      title={t("campaigns.title")}
      scrollable={false}
      footer={query.data?.length > 0 && <Button icon="add" label={t("campaigns.new")} onPress={openEditor} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <RowGroup>
            <CampaignRow campaign={item} />
          </RowGroup>
        )}
        empty={
          <EmptyState
            illustration="mail"
            title={t("campaigns.emptyTitle")}
            message={t("campaigns.emptyMessage")}
            actionLabel={t("campaigns.new")}
            actionIcon="add"
            onAction={openEditor}
          />
        }
      />
    </Screen>
  );
}
