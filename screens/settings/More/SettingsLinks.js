import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import { useDashboard } from "../../../hooks/useOrders";
import { useStoreDetail } from "../../../hooks/useStores";
import { useStore } from "../../../state/store";
import { getLanguage } from "../../../utils/languages";

const MAX_NAMED_LANGUAGE_COUNT = 4;

function describeLanguages(t, langs) {
  if (langs.length > MAX_NAMED_LANGUAGE_COUNT) return t("more.languageCount", { count: langs.length });
  return langs.map((lang) => getLanguage(lang).englishName).join(", ");
}

export default function SettingsLinks() {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { langs } = useStore();
  const { data: store } = useStoreDetail();
  const { data: dashboard } = useDashboard();
  const paymentDetails = [
    dashboard && t(dashboard.acceptsCards ? "more.cardsOn" : "more.cardsOff"),
    store && t(store.cashEnabled ? "more.cashOn" : "more.cashOff"),
  ];

  return (
    <>
      <SectionHeader title={t("more.settings")} />
      <RowGroup>
        <ListRow
          icon="card-outline"
          title={t("more.payments")}
          subtitle={paymentDetails.filter(Boolean).join(" · ")}
          onPress={() => navigation.navigate("PaymentSettings")}
        />
        <ListRow
          icon="language-outline"
          title={t("more.languages")}
          subtitle={describeLanguages(t, langs)}
          onPress={() => navigation.navigate("LanguageSettings")}
        />
        <ListRow
          icon="globe-outline"
          title={t("more.website")}
          subtitle={t("more.websiteHint")}
          onPress={() => navigation.navigate("WebsiteSettings")}
        />
        <ListRow
          icon="color-palette-outline"
          title={t("more.brand")}
          subtitle={t("more.brandHint")}
          onPress={() => navigation.navigate("BrandSettings")}
        />
      </RowGroup>
    </>
  );
}
