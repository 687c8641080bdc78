import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "../../../components/Badge";
import Icon from "../../../components/Icon";
import IntroCard from "../../../components/IntroCard";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import { layout } from "../../../theme";

function GatewayRow({ gateway, isConnected }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const connectedMark = (
    <View style={layout.tightRow}>
      <Badge tone="success" label={t("paymentSettings.connected")} />
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </View>
  );

  return (
    <ListRow
      icon="card-outline"
      tone={isConnected ? "success" : "primary"}
      title={gateway.label}
      subtitle={isConnected ? null : gateway.description}
      trailing={isConnected ? connectedMark : null}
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
