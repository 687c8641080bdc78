import { useTranslation } from "react-i18next";

import IconButton from "./IconButton";
import { callPhone } from "../utils/phone";

/** Dials `phone`. It renders nothing when `phone` is empty. */
export default function CallButton({ phone, label }) {
  const { t } = useTranslation();

  if (!phone) return null;
  return (
    <IconButton variant="tint" icon="call-outline" label={label ?? t("common.call")} onPress={() => callPhone(phone)} />
  );
}
