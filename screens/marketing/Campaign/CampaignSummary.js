import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import ListRow from "../../../components/ListRow";
import MetricRow from "../../../components/MetricRow";
import Notice from "../../../components/Notice";
import ProgressBar from "../../../components/ProgressBar";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { CAMPAIGN_CHANNELS } from "../campaignChannels";
import CampaignStatusBadge from "../CampaignStatusBadge";
import { useFilterLabels } from "../useSegmentFilters";

function SendingProgress({ campaign }) {
  const { t } = useTranslation("staff");
  const completedCount = campaign.sentCount + campaign.failedCount + campaign.skippedCount;

  return <ProgressBar fraction={completedCount / campaign.recipientCount} label={t("campaigns.status.sending")} />;
}

function SendingResults({ campaign }) {
  const { t } = useTranslation("staff");
  const { formatNumber, formatDayAndTime } = useFormatters();
  const { recipientCount, sentCount, failedCount, skippedCount } = campaign;
  const isSending = campaign.status === "sending";
  const skippedHintKey = campaign.status === "stopped" ? "campaigns.stoppedHint" : "campaigns.skippedHint";

  return (
    <>
      {isSending ? <SendingProgress campaign={campaign} /> : <Divider />}
      <MetricRow
        metrics={[
          { label: t("campaigns.recipients"), value: formatNumber(recipientCount) },
          { label: t("campaigns.status.sent"), value: formatNumber(sentCount), color: "success" },
          {
            label: t("campaigns.status.failed"),
            value: formatNumber(failedCount),
            color: failedCount ? "danger" : "text",
          },
        ]}
      />
      {failedCount > 0 && <Notice message={t("campaigns.failedHint")} />}
      {skippedCount > 0 && <Notice tone="neutral" message={t(skippedHintKey, { count: skippedCount })} />}
      <Text variant="caption" color="textMuted" align="center">
        {isSending ? t("campaigns.sendingHint") : formatDayAndTime(campaign.sentAt)}
      </Text>
    </>
  );
}

export default function CampaignSummary({ campaign }) {
  const { t } = useTranslation("staff");
  const listFilterLabels = useFilterLabels();

  return (
    <Card>
      <ListRow
        icon={CAMPAIGN_CHANNELS[campaign.channel].icon}
        title={campaign.segmentName || t("segments.allCustomers")}
        subtitle={[t(`campaigns.channel.${campaign.channel}`), ...listFilterLabels(campaign.segment)].join(" · ")}
        trailing={<CampaignStatusBadge status={campaign.status} />}
        unpadded
      />
      {campaign.sentAt && <SendingResults campaign={campaign} />}
    </Card>
  );
}
