import { useTranslation } from "react-i18next";

import SelectSheet from "./SelectSheet";
import { describeOutletStatus, useOutlets } from "../hooks/useOutlets";
import { selectOutlet, useSelectedOutletId } from "../state/outlet";
import { useStore } from "../state/store";

/** Changes the outlet that `useSelectedOutletId` returns. */
export default function OutletSheet({ visible, onClose }) {
  const { t } = useTranslation("staff");
  const { id: storeId, mode: context } = useStore();
  const selectedOutletId = useSelectedOutletId();
  const { data: outlets = [] } = useOutlets();
  const options = outlets.map((outlet) => ({
    value: outlet.id,
    label: outlet.name,
    subtitle: `${describeOutletStatus(t, outlet)} · ${outlet.address}`,
  }));

  return (
    <SelectSheet
      visible={visible}
      title={t("header.chooseOutlet", { context })}
      options={[{ value: undefined, label: t("header.allOutlets", { context }) }, ...options]}
      value={selectedOutletId}
      onSelect={(outletId) => selectOutlet(storeId, outletId)}
      onClose={onClose}
    />
  );
}
