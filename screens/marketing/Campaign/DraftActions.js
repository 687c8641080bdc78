import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import Text from "../../../components/Text";
import { useCampaignAction } from "../../../hooks/useCampaigns";
import { useCustomerCounts } from "../../../hooks/useCustomers";
import { showAlertSheet } from "../../../state/alertSheet";
import { CAMPAIGN_CHANNELS } from "../campaignChannels";

export default function DraftActions({ campaign, onEdit }) {
  const { t } = useTranslation("staff");
  const sendCampaign = useCampaignAction("sendCampaign");
  const count = useCustomerCounts(campaign.segment).data?.[CAMPAIGN_CHANNELS[campaign.channel].countField];

  async function confirmSending() {
    const isConfirmed = await showAlertSheet({
      illustration: "campaigns",
      title: t("campaigns.sendQuestion", { count }),
      message: t("campaigns.sendWarning"),
      confirmLabel: t("campaigns.sendNow"),
    });
    if (isConfirmed) sendCampaign.mutate(campaign.id);
  }

  return (
    <>
      <Text variant="caption" color={count === 0 ? "warning" : "textMuted"} align="center" maxFontSizeMultiplier={1.3}>
        {t(`campaigns.reach.${campaign.channel}`, { count })}
      </Text>
      <ButtonRow>
        <Button variant="secondary" label={t("common.edit")} disabled={sendCampaign.isPending} onPress={onEdit} />
        <Button
          icon="paper-plane-outline"
          label={t("campaigns.send")}
          disabled={count === 0}
          loading={sendCampaign.isPending}
          onPress={confirmSending}
        />
      </ButtonRow>
    </>
  );
}
