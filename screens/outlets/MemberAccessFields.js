import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { listGrantablePermissions } from "./permissions";
import RolePicker from "./RolePicker";
import { ROLE_APPEARANCES } from "./roles";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import FormSelectField from "../../components/form/FormSelectField";
import Notice from "../../components/Notice";
import RowGroup from "../../components/RowGroup";
import SectionHeader from "../../components/SectionHeader";
import SwitchRow from "../../components/SwitchRow";
import { useOutlets } from "../../hooks/useOutlets";
import { useStore } from "../../state/store";

const PERMISSION_ICONS = {
  manage_orders: "receipt-outline",
  manage_stock: "cube-outline",
  manage_delivery: "bicycle-outline",
  reply_to_chat: "chatbubble-ellipses-outline",
  manage_catalog: "grid-outline",
  issue_refunds: "arrow-undo-outline",
  view_reports: "stats-chart-outline",
};

function OutletField({ control, required }) {
  const { t } = useTranslation("staff");
  const context = useStore().mode;
  const { data: outlets = [] } = useOutlets();
  const options = outlets.map(({ id, name, address }) => ({ value: id, label: name, subtitle: address }));

  return (
    <FormSelectField
      control={control}
      name="outletId"
      label={t("outlets.outlet", { context })}
      placeholder={t("team.chooseOutlet")}
      options={required ? options : [{ value: null, label: t("team.wholeStore") }, ...options]}
      required={required}
    />
  );
}

function PermissionSwitches({ control }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const { field } = useController({ control, name: "perms" });
  const permissions = listGrantablePermissions(store);
  const grantedCount = permissions.filter((permission) => field.value.includes(permission)).length;

  function changePermission(permission, isGranted) {
    const otherPermissions = field.value.filter((other) => other !== permission);
    field.onChange(isGranted ? [...otherPermissions, permission].sort() : otherPermissions);
  }

  return (
    <>
      <SectionHeader
        title={t("team.permissionsTitle")}
        trailing={
          <Badge tone="primary" label={t("team.permissionCount", { grantedCount, totalCount: permissions.length })} />
        }
      />
      <RowGroup>
        {permissions.map((permission) => (
          <SwitchRow
            key={permission}
            icon={PERMISSION_ICONS[permission]}
            tone={field.value.includes(permission) ? "primary" : "neutral"}
            title={t(`team.permissions.${permission}`)}
            subtitle={t(`team.permissionHints.${permission}`)}
            value={field.value.includes(permission)}
            onChange={(isGranted) => changePermission(permission, isGranted)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The `role`, `outletId` and `perms` fields of a member. `roles` are those on offer. */
export default function MemberAccessFields({ control, roles }) {
  const { t } = useTranslation("staff");
  const { mode } = useStore();
  const { value: role, onChange: changeRole } = useController({ control, name: "role" }).field;

  return (
    <>
      <SectionHeader title={t("team.role")} />
      <RolePicker roles={roles} value={role} onChange={changeRole} />
      <Card>
        <Notice
          tone="primary"
          icon={ROLE_APPEARANCES[role].icon}
          message={t(`team.roleHints.${role}`, { context: mode })}
        />
        {role !== "admin" && <OutletField control={control} required={role === "manager"} />}
      </Card>
      {role === "manager" && <PermissionSwitches control={control} />}
    </>
  );
}
