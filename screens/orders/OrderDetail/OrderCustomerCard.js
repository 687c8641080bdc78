import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Avatar from "../../../components/Avatar";
import CallButton from "../../../components/CallButton";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import Icon from "../../../components/Icon";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import SplitRow from "../../../components/SplitRow";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermission } from "../../../state/store";
import { layout } from "../../../theme";
import { useOrderOutletName } from "../useOrderOutletName";

export default function OrderCustomerCard({ order }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const outletName = useOrderOutletName(order);
  const canViewCustomer = usePermission("manage_orders");
  const canChat = usePermission("reply_to_chat");
  const openCustomer = () => navigation.navigate("Customer", { customerId: order.customerId });

  const contactButtons = (
    <View style={layout.tightRow}>
      <CallButton phone={order.customerPhone} />
      {canChat && (
        <IconButton
          variant="tint"
          icon="chatbubble-ellipses-outline"
          label={t("orders.chat")}
          onPress={() => navigation.navigate("Chat", { orderId: order.id })}
        />
      )}
    </View>
  );

  return (
    <Card>
      <SplitRow trailing={contactButtons}>
        <ListRow
          leading={<Avatar name={order.customerName} />}
          title={order.customerName}
          subtitle={t("orders.customerOrderCount", { count: order.customerOrderCount })}
          trailing={false}
          onPress={canViewCustomer ? openCustomer : undefined}
          unpadded
        />
      </SplitRow>
      <Divider />
      <View style={layout.tightRow}>
        <Icon name="location-outline" size={18} color="textMuted" />
        <View style={layout.fill}>
          <Text>{order.addressLine}</Text>
          {order.addressApproximate && (
            <Text variant="caption" color="textMuted">
              {t("orders.approximateAddress")}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {formatDistance(order.distanceKm)}
        </Text>
      </View>
      {outletName ? (
        <View style={layout.tightRow}>
          <Icon name="storefront-outline" size={18} color="textMuted" />
          <Text style={layout.fill}>{t("orders.fromOutlet", { outletName })}</Text>
        </View>
      ) : null}
      {order.addressInstructions ? <Notice icon="chatbox-outline" message={order.addressInstructions} /> : null}
    </Card>
  );
}
