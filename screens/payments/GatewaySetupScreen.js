import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import CredentialFields from "./GatewaySetup/CredentialFields";
import WebhookCard from "./GatewaySetup/WebhookCard";
import Button from "../../components/Button";
import FormScreen from "../../components/form/FormScreen";
import IntroCard from "../../components/IntroCard";
import Notice from "../../components/Notice";
import QueryScreen from "../../components/QueryScreen";
import { SkeletonFields, SkeletonHeading, SkeletonPicture } from "../../components/SkeletonShapes";
import { useGatewayAction, usePaymentSettings } from "../../hooks/usePaymentSettings";
import { showAlertSheet } from "../../state/alertSheet";

function buildDefaultValues(fields, savedValues) {
  return Object.fromEntries(
    fields.map(({ name, choices }) => [name, savedValues[name] ?? Object.keys(choices)[0] ?? ""]),
  );
}

function DisconnectButton({ gateway }) {
  const { t } = useTranslation("staff");
  const disconnectGateway = useGatewayAction("disconnectGateway");

  async function confirmDisconnection() {
    const isConfirmed = await showAlertSheet({
      title: t("gatewaySetup.disconnectTitle", { gateway: gateway.label }),
      message: t("gatewaySetup.disconnectMessage"),
      confirmLabel: t("gatewaySetup.disconnect"),
      destructive: true,
    });
    if (isConfirmed) disconnectGateway.mutate();
  }

  return (
    <Button
      variant="dangerLink"
      label={t("gatewaySetup.disconnectGateway", { gateway: gateway.label })}
      loading={disconnectGateway.isPending}
      onPress={confirmDisconnection}
    />
  );
}

function GatewaySetup({ gateway, connection }) {
  const { t } = useTranslation("staff");
  const connectGateway = useGatewayAction("connectGateway");
  const isConnected = connection?.gateway === gateway.name;
  const form = useForm({
    defaultValues: buildDefaultValues(gateway.credentialFields, isConnected ? connection.publicCredentials : {}),
  });
  const connectedText = t("gatewaySetup.connected", { gateway: gateway.label });

  return (
    <FormScreen
      title={gateway.label}
      form={form}
      mutation={connectGateway}
      buildVariables={(credentials) => ({ gateway: gateway.name, credentials })}
      submitLabel={isConnected ? null : t("gatewaySetup.connect", { gateway: gateway.label })}
      successMessage={isConnected ? null : connectedText}
    >
      <IntroCard
        illustration="card"
        title={isConnected ? connectedText : t("paymentSettings.cardsOffTitle")}
        message={gateway.description}
      />
      {connection && !isConnected && (
        <Notice
          tone="info"
          icon="swap-horizontal"
          message={t("gatewaySetup.replacesNotice", { gateway: connection.label })}
        />
      )}
      {gateway.webhookEvents.length > 0 && <WebhookCard gateway={gateway} />}
      <CredentialFields control={form.control} fields={gateway.credentialFields} isConnected={isConnected} />
      {isConnected && <DisconnectButton gateway={gateway} />}
    </FormScreen>
  );
}

export default function GatewaySetupScreen({ route }) {
  const { t } = useTranslation("staff");
  const query = usePaymentSettings();

  if (!query.data) {
    return (
      <QueryScreen query={query} title={t("paymentSettings.gateway")}>
        <SkeletonPicture height={108} />
        <SkeletonHeading />
        <SkeletonFields count={3} />
      </QueryScreen>
    );
  }
  const gateway = query.data.gateways.find(({ name }) => name === route.params.gatewayName);
  return <GatewaySetup gateway={gateway} connection={query.data.connection} />;
}
