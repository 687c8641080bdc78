import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import { useCampaignAction } from "../../../hooks/useCampaigns";
import { showAlertSheet } from "../../../state/alertSheet";

export default function StopButton({ campaignId }) {
  const { t } = useTranslation("staff");
  const stopCampaign = useCampaignAction("stopCampaign");

  async function confirmStopping() {
    const isConfirmed = await showAlertSheet({
      title: t("campaigns.stopQuestion"),
      message: t("campaigns.stopWarning"),
      confirmLabel: t("campaigns.stopNow"),
      cancelLabel: t("campaigns.keepSending"),
      destructive: true,
    });
    if (isConfirmed) stopCampaign.mutate(campaignId);
  }

  return (
    <Button
      variant="dangerOutline"
      label={t("campaigns.stop")}
      loading={stopCampaign.isPending}
      onPress={confirmStopping}
    />
  );
}
