import { useTranslation } from "react-i18next";

import Button from "../../components/Button";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PageIntro from "../../components/PageIntro";
import { SectionFallback } from "../../components/QueryFallback";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import { useDeleteAccount, useDeletionBlockers } from "../../hooks/useAccount";
import { showAlertSheet } from "../../state/alertSheet";

function describeBlocker(t, { kind, storeName }) {
  if (kind === "open_orders") return t("account.deleteOpenOrders", { storeName });
  return t(`deletionBlockers.${kind}`, { ns: "staff", storeName });
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionBlockers();
  const deleteAccount = useDeleteAccount();
  const blockers = query.data;

  async function confirmDeletion() {
    const isConfirmed = await showAlertSheet({
      title: t("account.deleteTitle"),
      message: t("account.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Screen
      footer={
        <Button
          variant="danger"
          label={t("account.delete")}
          disabled={blockers?.length !== 0}
          loading={query.isLoading || deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <PageIntro illustration="wave" title={t("account.deleteTitle")} message={t("account.deleteMessage")} />
      {!blockers && <SectionFallback query={query} />}
      {blockers?.map((blocker, index) => (
        <Notice key={index} message={describeBlocker(t, blocker)} />
      ))}
      <RowGroup>
        <ListRow icon="person-remove-outline" title={t("account.deleteErases")} />
        <ListRow icon="repeat-outline" title={t("account.deleteEnds")} />
        <ListRow icon="receipt-outline" title={t("account.deleteKeeps")} />
      </RowGroup>
    </Screen>
  );
}
