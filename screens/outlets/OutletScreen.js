import { useTranslation } from "react-i18next";

import AreaMap from "./AreaMap";
import OutletSettingsLinks from "./Outlet/OutletSettingsLinks";
import OutletTeam from "./Outlet/OutletTeam";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import OfflineBanner from "../../components/OfflineBanner";
import OutletPauseSwitch from "../../components/OutletPauseSwitch";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import { SkeletonHeading, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useOutlet, useOutletAction } from "../../hooks/useOutlets";
import { showAlertSheet } from "../../state/alertSheet";
import { useStore } from "../../state/store";

export default function OutletScreen({ route }) {
  const { t } = useTranslation("staff");
  const { outletId } = route.params;
  const { mode } = useStore();
  const query = useOutlet(outletId);
  const updateOutlet = useOutletAction("updateOutlet");
  const outlet = query.data;

  async function confirmDeactivation() {
    const isConfirmed = await showAlertSheet({
      title: t("outlets.deactivateTitle", { name: outlet.name }),
      message: t("outlets.deactivateMessage"),
      confirmLabel: t("outlets.deactivate"),
      destructive: true,
    });
    if (isConfirmed) updateOutlet.mutate({ outletId, active: false });
  }

  if (!outlet) {
    return (
      <QueryScreen query={query} title={t("outlets.outlet", { context: mode })}>
        <SkeletonPicture height={170} />
        <SkeletonRows count={1} />
        <SkeletonRows count={3} />
        <SkeletonHeading />
        <SkeletonRows count={2} />
      </QueryScreen>
    );
  }

  return (
    <Screen avoidsKeyboard={false} title={outlet.name} subtitle={outlet.region}>
      <OfflineBanner query={query} />
      <AreaMap outlet={outlet} radiusKm={outlet.deliveryRadiusKm} />
      {outlet.active ? (
        <RowGroup>
          <OutletPauseSwitch outlet={outlet} title={t("more.takingOrders")} />
        </RowGroup>
      ) : (
        <Notice
          icon="eye-off-outline"
          message={t("outlets.deactivated")}
          actionLabel={t("outlets.reactivate")}
          onPress={() => updateOutlet.mutate({ outletId, active: true })}
        />
      )}
      <OutletSettingsLinks outlet={outlet} />
      <OutletTeam outlet={outlet} />
      {outlet.active && (
        <Button
          variant="dangerLink"
          label={t("outlets.deactivateNamed", { name: outlet.name })}
          loading={updateOutlet.isPending}
          onPress={confirmDeactivation}
        />
      )}
    </Screen>
  );
}
