import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import ChoiceRow from "../../../components/ChoiceRow";
import ListRow from "../../../components/ListRow";
import Photo from "../../../components/Photo";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import { useAcceptWaitingInvite, useWaitingInvites } from "../../../hooks/useInvites";
import { useMembership, useStore } from "../../../state/store";
import { openStaffWorkspace, openStorefront } from "../../../state/workspace";
import { sizes } from "../../../theme";
import { isStoreAccessible } from "../../../utils/brandedApp";

function StoreLogo({ store }) {
  return <Photo url={store.logoUrl} businessType={store.businessType} size={sizes.touchTarget} />;
}

function InviteRow({ invite }) {
  const { t } = useTranslation("staff");
  const acceptInvite = useAcceptWaitingInvite();

  return (
    <ListRow
      leading={<StoreLogo store={invite.store} />}
      title={invite.store.name}
      subtitle={t("invite.invitedAs", {
        role: t(`team.roles.${invite.role}`, { context: invite.store.fulfillmentType }),
      })}
      trailing={
        <Button
          small
          label={t("invite.join")}
          loading={acceptInvite.isPending}
          onPress={() => acceptInvite.mutate(invite.id)}
        />
      }
    />
  );
}

/** Every role that the user can switch to. Staff can also shop in each store that they work at. */
export default function WorkspaceList({ account: { memberships, storefronts }, onSwitch }) {
  const { t } = useTranslation();
  const currentStore = useStore();
  const currentMembership = useMembership();
  const invites = useWaitingInvites().data?.filter(({ store }) => isStoreAccessible(store)) ?? [];
  const knownStores = [...memberships.map(({ store }) => store), ...storefronts, currentStore].filter(Boolean);
  const stores = [...new Map(knownStores.map((store) => [store.id, store])).values()];

  if (stores.length === 0 && invites.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("account.stores")} />
      <RowGroup>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
        {memberships.map(({ id, store, role }) => (
          <ChoiceRow
            key={id}
            leading={<StoreLogo store={store} />}
            title={store.name}
            subtitle={t(`team.roles.${role}`, { ns: "staff", context: store.fulfillmentType })}
            selected={id === currentMembership?.id}
            onPress={() => onSwitch(() => openStaffWorkspace(store.id))}
          />
        ))}
        {stores.map((store) => (
          <ChoiceRow
            key={store.id}
            leading={<StoreLogo store={store} />}
            title={store.name}
            subtitle={t("account.customer")}
            selected={!currentMembership && store.id === currentStore?.id}
            onPress={() => onSwitch(() => openStorefront(store.slug))}
          />
        ))}
      </RowGroup>
    </>
  );
}
