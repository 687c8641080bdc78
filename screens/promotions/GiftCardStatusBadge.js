import { useTranslation } from "react-i18next";

import Badge from "../../components/Badge";

const STATUS_TONES = { active: "success", empty: "neutral", expired: "warning" };

export default function GiftCardStatusBadge({ status }) {
  const { t } = useTranslation("staff");
  return <Badge tone={STATUS_TONES[status]} label={t(`giftCards.status.${status}`)} />;
}
