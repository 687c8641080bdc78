import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Avatar from "../../../components/Avatar";
import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import MetricRow from "../../../components/MetricRow";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { layout } from "../../../theme";
import { getLanguage } from "../../../utils/languages";

export default function CustomerProfileCard({ customer }) {
  const { t } = useTranslation("staff");
  const { formatDay, formatMoney, formatNumber } = useFormatters();
  const { name, email, phone, orderCount, spendMinor, lastOrderAt } = customer;
  const [displayName, ...contactDetails] = [name, email, phone].filter(Boolean);

  return (
    <Card>
      <View style={layout.row}>
        <Avatar name={displayName} size={56} />
        <View style={layout.fill}>
          <Text variant="title" role="heading" selectable>
            {displayName}
          </Text>
          <Text variant="caption" color="textMuted" selectable>
            {contactDetails.join("\n")}
          </Text>
        </View>
      </View>
      <View style={layout.wrappingRow}>
        {customer.marketingOptIn ? (
          <Badge tone="success" icon="checkmark" label={t("customers.optedIn")} />
        ) : (
          <Badge icon="close" label={t("customers.notOptedIn")} />
        )}
        <Badge icon="language-outline" label={getLanguage(customer.lang).englishName} />
        {lastOrderAt && <Badge icon="time-outline" label={t("customers.lastOrder", { day: formatDay(lastOrderAt) })} />}
      </View>
      <Divider />
      <MetricRow
        metrics={[
          { label: t("customers.orders"), value: formatNumber(orderCount) },
          { label: t("customers.spend"), value: formatMoney(spendMinor) },
          { label: t("customers.averageOrder"), value: orderCount ? formatMoney(spendMinor / orderCount) : undefined },
        ]}
      />
    </Card>
  );
}
