import { useState } from "react";

import { useSlots } from "../../../hooks/useSlots";
import { useStore } from "../../../state/store";

/**
 * Holds the checkout's slots. Where a slot is required, the first available one is selected once and then kept, so
 * that the time never moves without the customer.
 */
export function useSchedule(outlet, durationMin) {
  const { fulfillmentType } = useStore();
  const [slot, setSlot] = useState(null);
  const [returnSlot, setReturnSlot] = useState(null);
  const offersSoonest = fulfillmentType === "delivery" && outlet.openingStatus.open;
  const [needsSlot] = useState(!offersSoonest);
  const needsReturnSlot = fulfillmentType === "round_trip" && slot !== null;
  const firstSlot = useSlots({ outletId: outlet.id, durationMin }).data?.[0];
  const firstReturnSlot = useSlots({ outletId: outlet.id, collectionEnd: slot?.end }, { enabled: needsReturnSlot })
    .data?.[0];

  if (needsSlot && !offersSoonest && !slot && firstSlot) setSlot(firstSlot);
  if (needsReturnSlot && !returnSlot && firstReturnSlot) setReturnSlot(firstReturnSlot);

  function selectSlot(selectedSlot) {
    setSlot(selectedSlot);
    setReturnSlot(null);
  }

  const isComplete = (fulfillmentType === "delivery" || slot !== null) && (!needsReturnSlot || returnSlot !== null);
  return {
    outlet,
    durationMin,
    offersSoonest,
    slot,
    returnSlot,
    isComplete,
    selectSlot,
    selectReturnSlot: setReturnSlot,
  };
}
