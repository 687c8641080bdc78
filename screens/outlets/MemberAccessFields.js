import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { listGrantablePermissions } from "./permissions";
import Card from "../../components/Card";
import ChoiceRow from "../../components/ChoiceRow";
import FormSelectField from "../../components/form/FormSelectField";
import RowGroup from "../../components/RowGroup";
import SectionHeader from "../../components/SectionHeader";
import SwitchRow from "../../components/SwitchRow";
import { useOutlets } from "../../hooks/useOutlets";
import { useStore } from "../../state/store";

const ROLE_ICONS = { manager: "storefront-outline", agent: "bicycle-outline", admin: "shield-checkmark-outline" };

function OutletField({ control, required }) {
  const { t } = useTranslation("staff");
  const context = useStore().mode;
  const { data: outlets = [] } = useOutlets();
  const options = outlets.map(({ id, name, address }) => ({ value: id, label: name, subtitle: address }));

  return (
    <Card>
      <FormSelectField
        control={control}
        name="outletId"
        label={t("outlets.outlet", { context })}
        placeholder={t("team.chooseOutlet")}
        options={required ? options : [{ value: null, label: t("team.wholeStore") }, ...options]}
        required={required}
      />
    </Card>
  );
}

function PermissionSwitches({ control }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const { field } = useController({ control, name: "perms" });

  function changePermission(permission, isGranted) {
    const otherPermissions = field.value.filter((other) => other !== permission);
    field.onChange(isGranted ? [...otherPermissions, permission].sort() : otherPermissions);
  }

  return (
    <>
      <SectionHeader title={t("team.permissionsTitle")} />
      <RowGroup>
        {listGrantablePermissions(store).map((permission) => (
          <SwitchRow
            key={permission}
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
  const { field: roleField } = useController({ control, name: "role" });

  return (
    <>
      <RowGroup>
        {roles.map((role) => (
          <ChoiceRow
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`team.roles.${role}`)}
            subtitle={t(`team.roleHints.${role}`, { context: mode })}
            selected={role === roleField.value}
            onPress={() => roleField.onChange(role)}
          />
        ))}
      </RowGroup>
      {roleField.value !== "admin" && <OutletField control={control} required={roleField.value === "manager"} />}
      {roleField.value === "manager" && <PermissionSwitches control={control} />}
    </>
  );
}
