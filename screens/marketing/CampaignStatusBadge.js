import { useTranslation } from "react-i18next";

import Badge from "../../components/Badge";

const STATUS_TONES = { draft: "neutral", sending: "info", sent: "success", failed: "danger", stopped: "warning" };

export default function CampaignStatusBadge({ status }) {
  const { t } = useTranslation("staff");
  return <Badge tone={STATUS_TONES[status]} label={t(`campaigns.status.${status}`)} />;
}
