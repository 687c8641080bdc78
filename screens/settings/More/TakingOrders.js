import { useState } from "react";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import OutletPauseSwitch from "../../../components/OutletPauseSwitch";
import { SectionFallback } from "../../../components/QueryFallback";
import RowGroup from "../../../components/RowGroup";
import Sheet from "../../../components/Sheet";
import Skeleton from "../../../components/Skeleton";
import { useOutlets } from "../../../hooks/useOutlets";
import { useSelectedOutletId } from "../../../state/outlet";

/** The pause switch of the selected outlet, or a row that opens one switch per outlet. */
export default function TakingOrders() {
  const { t } = useTranslation("staff");
  const query = useOutlets();
  const selectedOutletId = useSelectedOutletId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!query.data) return <SectionFallback query={query} skeleton={<Skeleton cardHeights={[70]} />} />;

  const outlets = query.data.filter(({ id, active }) => active && (!selectedOutletId || id === selectedOutletId));
  const unpausedCount = outlets.filter(({ paused }) => !paused).length;

  if (outlets.length <= 1) {
    return (
      <RowGroup>{outlets[0] && <OutletPauseSwitch outlet={outlets[0]} title={t("more.takingOrders")} />}</RowGroup>
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          tone={unpausedCount === outlets.length ? "success" : "warning"}
          title={t("more.takingOrders")}
          subtitle={t("more.takingOrdersSummary", { unpausedCount, outletCount: outlets.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet visible={isSheetOpen} title={t("more.takingOrders")} onClose={() => setIsSheetOpen(false)}>
        <RowGroup>
          {outlets.map((outlet) => (
            <OutletPauseSwitch key={outlet.id} outlet={outlet} title={outlet.name} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
