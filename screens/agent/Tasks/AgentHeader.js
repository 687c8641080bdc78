import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Avatar from "../../../components/Avatar";
import GradientHeader from "../../../components/GradientHeader";
import Photo from "../../../components/Photo";
import { MAX_HEADER_FONT_SCALE } from "../../../components/ScreenHeader";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";
import { layout, sizes } from "../../../theme";
import { getDisplayName } from "../../../utils/displayName";

export default function AgentHeader({ overview, card }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const { formatMoney } = useFormatters();
  const firstName = overview?.name.split(" ")[0];
  const summaryParts = [
    overview && t("agent.doneToday", { count: overview.deliveredTodayCount }),
    overview?.cashInHandMinor ? t("agents.cashAmount", { amount: formatMoney(overview.cashInHandMinor) }) : store.name,
  ];

  return (
    <GradientHeader card={card}>
      <View style={layout.row}>
        {overview ? (
          <Avatar name={getDisplayName(overview)} fill="surface" />
        ) : (
          <Photo url={store.logoUrl} size={sizes.touchTarget} />
        )}
        <View style={layout.fill}>
          <Text
            variant="title"
            role="heading"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={1}
          >
            {firstName ? t("agent.greeting", { name: firstName }) : t("agent.anonymousGreeting")}
          </Text>
          <Text variant="caption" numberOfLines={2} color="onPrimary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {summaryParts.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
    </GradientHeader>
  );
}
