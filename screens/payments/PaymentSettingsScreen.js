import { useNavigation } from "@react-navigation/native";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import GatewayList from "./PaymentSettings/GatewayList";
import Card from "../../components/Card";
import FormNumberField from "../../components/form/FormNumberField";
import FormScreen from "../../components/form/FormScreen";
import Notice from "../../components/Notice";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import SectionHeader from "../../components/SectionHeader";
import { SkeletonFields, SkeletonHeading, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import SwitchRow from "../../components/SwitchRow";
import { usePaymentSettings } from "../../hooks/usePaymentSettings";
import { useFailedRefunds } from "../../hooks/useRefunds";
import { useStoreDetail, useUpdateStore } from "../../hooks/useStores";

const MAX_TAX_RATE_BPS = 10_000;

function FailedRefundsNotice() {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { data: failedRefunds = [] } = useFailedRefunds();

  if (failedRefunds.length === 0) return null;
  return (
    <Notice
      tone="danger"
      message={t("refunds.failedNotice")}
      actionLabel={t("refunds.review")}
      onPress={() => navigation.navigate("FailedRefunds")}
    />
  );
}

function PaymentSettings({ settingsQuery, store }) {
  const { t } = useTranslation("staff");
  const updateStore = useUpdateStore();
  const form = useForm({
    values: { cashEnabled: store.cashEnabled, taxRateBps: store.taxRateBps },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: cashField } = useController({ control: form.control, name: "cashEnabled" });
  const { gateways, connection } = settingsQuery.data;
  const cashEnabled = cashField.value || !connection;

  return (
    <FormScreen
      title={t("paymentSettings.title")}
      form={form}
      mutation={updateStore}
      buildVariables={({ taxRateBps }) => ({ cashEnabled, taxRateBps: taxRateBps ?? 0 })}
    >
      <FailedRefundsNotice />
      <GatewayList gateways={gateways} connection={connection} />
      <SectionHeader title={t("paymentSettings.cashAndTax")} />
      <RowGroup>
        <SwitchRow
          icon="cash-outline"
          title={t("paymentSettings.cash")}
          subtitle={t(connection ? "paymentSettings.cashHint" : "paymentSettings.cashRequiredHint")}
          value={cashEnabled}
          disabled={!connection}
          onChange={cashField.onChange}
        />
      </RowGroup>
      <Card>
        <FormNumberField
          control={form.control}
          name="taxRateBps"
          label={t("paymentSettings.taxRate")}
          hint={t("paymentSettings.taxRateHint")}
          suffix="%"
          exponent={2}
          max={MAX_TAX_RATE_BPS}
        />
      </Card>
    </FormScreen>
  );
}

export default function PaymentSettingsScreen() {
  const { t } = useTranslation("staff");
  const settingsQuery = usePaymentSettings();
  const storeQuery = useStoreDetail();
  const pendingQuery = [settingsQuery, storeQuery].find((query) => !query.data);

  if (pendingQuery) {
    return (
      <QueryScreen query={pendingQuery} title={t("paymentSettings.title")}>
        <SkeletonPicture height={108} />
        <SkeletonHeading />
        <SkeletonRows count={2} />
        <SkeletonHeading />
        <SkeletonRows count={1} />
        <SkeletonFields count={1} />
      </QueryScreen>
    );
  }
  return <PaymentSettings settingsQuery={settingsQuery} store={storeQuery.data} />;
}
