import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Illustration from "../../../components/Illustration";
import ListRow from "../../../components/ListRow";
import { SectionFallback } from "../../../components/QueryFallback";
import RowGroup from "../../../components/RowGroup";
import RowsSkeleton from "../../../components/RowsSkeleton";
import SectionHeader from "../../../components/SectionHeader";
import { useCampaigns } from "../../../hooks/useCampaigns";
import { sizes } from "../../../theme";
import CampaignRow from "../CampaignRow";

const RECENT_CAMPAIGN_COUNT = 4;

export default function RecentCampaigns() {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const query = useCampaigns();
  const campaigns = query.data;
  const openEditor = () => navigation.navigate("CampaignEditor");

  return (
    <>
      <SectionHeader title={t("campaigns.title")} actionLabel={t("campaigns.new")} onAction={openEditor} />
      {campaigns ? (
        <RowGroup>
          {campaigns.length === 0 && (
            <ListRow
              leading={<Illustration name="mail" size={sizes.touchTarget} />}
              title={t("campaigns.emptyTitle")}
              subtitle={t("campaigns.emptyMessage")}
              onPress={openEditor}
            />
          )}
          {campaigns.slice(0, RECENT_CAMPAIGN_COUNT).map((campaign) => (
            <CampaignRow key={campaign.id} campaign={campaign} />
          ))}
          {campaigns.length > RECENT_CAMPAIGN_COUNT && (
            <Button variant="link" label={t("campaigns.seeAll")} onPress={() => navigation.navigate("Campaigns")} />
          )}
        </RowGroup>
      ) : (
        <SectionFallback query={query} skeleton={<RowsSkeleton count={2} />} />
      )}
    </>
  );
}
