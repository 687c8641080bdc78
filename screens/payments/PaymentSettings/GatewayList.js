import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Badge from "../../../components/Badge";
import IntroCard from "../../../components/IntroCard";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";

function GatewayRow({ gateway, isConnected }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();

  return (
    <ListRow
      icon="card-outline"
      tone={isConnected ? "success" : "primary"}
      title={gateway.label}
      subtitle={isConnected ? null : gateway.description}
      trailing={isConnected ? <Badge tone="success" label={t("paymentSettings.connected")} /> : null}
      onPress={() => navigation.navigate("GatewaySetup", { gatewayName: gateway.name })}
    />
  );
}

export default function GatewayList({ gateways, connection }) {
  const { t } = useTranslation("staff");
  const state = connection ? "cardsOn" : "cardsOff";

  return (
    <>
      <IntroCard
        illustration="card"
        title={t(`paymentSettings.${state}Title`)}
        message={t(`paymentSettings.${state}Message`, { gateway: connection?.label })}
      />
      <SectionHeader title={t("paymentSettings.gateway")} />
      <RowGroup>
        {gateways.map((gateway) => (
          <GatewayRow key={gateway.name} gateway={gateway} isConnected={gateway.name === connection?.gateway} />
        ))}
      </RowGroup>
    </>
  );
}
