import { useTranslation } from "react-i18next";

import SectionHeader from "../../../components/SectionHeader";
import SlotPicker from "../../../components/SlotPicker";
import { useStore } from "../../../state/store";

/** The time of a delivery, a visit or a collection, and the time of a round trip's return. */
export default function SlotSections({ schedule }) {
  const { t } = useTranslation();
  const { fulfillmentType } = useStore();
  const { outlet, durationMin, offersSoonest, slot, returnSlot, selectSlot, selectReturnSlot } = schedule;

  return (
    <>
      <SectionHeader
        title={t("checkout.time")}
        caption={durationMin && t("common.minutes", { minutes: durationMin })}
      />
      <SlotPicker
        outlet={outlet}
        durationMin={durationMin}
        offersSoonest={offersSoonest}
        value={slot}
        onChange={selectSlot}
      />
      {fulfillmentType === "round_trip" && slot && (
        <>
          <SectionHeader title={t("checkout.returnTime")} />
          <SlotPicker outlet={outlet} collectionEnd={slot.end} value={returnSlot} onChange={selectReturnSlot} />
        </>
      )}
    </>
  );
}
