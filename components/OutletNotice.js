import { useState } from "react";
import { useTranslation } from "react-i18next";

import AddressSheet from "./AddressSheet";
import Notice from "./Notice";
import { useFormatters } from "../hooks/useFormatters";

/** Returns why `outlet` takes no order for right now, or null if it is open. */
export function useClosureMessage(outlet) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters(outlet?.timeZone);

  if (!outlet || outlet.paused) return t("errors.outlet_paused");
  const { open, opensAt } = outlet.openingStatus;
  if (open) return null;
  return opensAt ? t("shop.opensAt", { time: formatDayAndTime(opensAt) }) : t("shop.closed");
}

export function OutsideAreaNotice() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice
        tone="danger"
        icon="location-outline"
        message={t("errors.outside_delivery_area")}
        actionLabel={t("common.change")}
        onPress={() => setIsSheetOpen(true)}
      />
      <AddressSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

/** Says that `outlet` is out of range, paused, closed or undefined. It renders nothing otherwise. */
export default function OutletNotice({ outlet }) {
  const closureMessage = useClosureMessage(outlet);
  if (outlet && !outlet.coversAddress) return <OutsideAreaNotice />;
  return closureMessage && <Notice icon="time-outline" message={closureMessage} />;
}
