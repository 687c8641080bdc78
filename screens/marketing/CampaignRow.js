import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CAMPAIGN_CHANNELS } from "./campaignChannels";
import CampaignStatusBadge from "./CampaignStatusBadge";
import ListRow from "../../components/ListRow";
import { useFormatters } from "../../hooks/useFormatters";

export default function CampaignRow({ campaign }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();
  const details = campaign.sentAt
    ? [
        t("customers.count", { count: campaign.recipientCount }),
        formatInstant(campaign.sentAt, { day: "numeric", month: "short" }),
      ]
    : [campaign.segmentName || t("segments.allCustomers")];

  return (
    <ListRow
      icon={CAMPAIGN_CHANNELS[campaign.channel].icon}
      title={campaign.title}
      subtitle={[t(`campaigns.channel.${campaign.channel}`), ...details].join(" · ")}
      trailing={<CampaignStatusBadge status={campaign.status} />}
      onPress={() => navigation.navigate("Campaign", { campaignId: campaign.id })}
    />
  );
}
